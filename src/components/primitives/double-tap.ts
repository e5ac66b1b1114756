import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { DOUBLE_TAP } from './double-tap-limits';

let lastTap: Pick<NativeTouchEvent, 'timestamp' | 'pageX' | 'pageY'> | undefined;

/**
 * False for the second tap of a double tap, which would press whatever the first one put under the
 * finger. It goes by the touch's own time, so a slow render in between changes nothing.
 */
export function acceptTap(event?: GestureResponderEvent, mayRepeat = false): boolean {
    // A screen reader's or a keyboard's press has no place on the screen.
    if (event?.nativeEvent.pageX === undefined) return true;
    const { timestamp, pageX, pageY } = event.nativeEvent;
    if (
        lastTap &&
        timestamp - lastTap.timestamp < DOUBLE_TAP.withinMs &&
        Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP.reach
    ) {
        return false;
    }
    if (!mayRepeat) lastTap = { timestamp, pageX, pageY };
    return true;
}
