import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from './double-tap-limits';

/**
 * Covers the place of a tap for a moment, so that the second tap of a double tap reaches nothing:
 * no button, and no field or slider either. The cover lasts as long as an animation and not a
 * timer, because an animation starts with the frame that shows what the first tap opened.
 */
export function acceptTap(event?: GestureResponderEvent, mayRepeat = false): boolean {
    if (mayRepeat) return true;
    const click = event?.nativeEvent;
    // A screen reader's or a keyboard's press has no place on the screen.
    if (!(click instanceof MouseEvent) || click.detail === 0) return true;
    const { reach, withinMs } = DOUBLE_TAP;
    const cover = document.createElement('div');
    Object.assign(cover.style, {
        position: 'fixed',
        zIndex: 10_000, // Above a modal.
        left: `${click.clientX - reach}px`,
        top: `${click.clientY - reach}px`,
        padding: `${reach}px`,
        borderRadius: '50%',
        touchAction: 'manipulation',
    });
    // Or the second tap would take the focus from a field that the first one opened.
    cover.onmousedown = (press) => press.preventDefault();
    document.body.append(cover);
    cover.animate(null, withinMs).onfinish = () => cover.remove();
    return true;
}
