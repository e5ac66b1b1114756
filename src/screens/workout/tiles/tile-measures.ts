import { clampTo } from '@/running/limits';
import type { Size } from '@/layout/tile-placement';
import { LEADING, type Script } from '@/model/scripts';

const PADDING = { min: 3, max: 20 };
const CAPTION_SIZE = { min: 12, max: 26 };
/** However large the phone's text is set, captions leave most of a tile's height to the digits. */
const CAPTION_SHARE = { alone: 0.2, withFooter: 0.16 };
/** Digits have no descenders, so their line can be tight. Thai words need room for marks. */
export const VALUE_LEADING: Record<Script, number> = { latin: 1.05, thai: 1.5 };

/** Shares a tile's room between its label, its value and its footer. */
export function measureTile(tile: Size, hasFooter: boolean, script: Script, fontScale: number) {
    const padding = clampTo(Math.min(tile.width, tile.height) * 0.05, PADDING);
    const width = tile.width - 2 * padding;
    const height = tile.height - 2 * padding;
    const wanted = clampTo(Math.sqrt(tile.width * tile.height) * 0.045 + 8, CAPTION_SIZE);
    const share = hasFooter ? CAPTION_SHARE.withFooter : CAPTION_SHARE.alone;
    const captionSize = Math.min(wanted * fontScale, height * share);
    const captionHeight = Math.ceil(captionSize * LEADING[script]);
    return {
        padding,
        captionSize,
        captionHeight,
        room: { width, height: height - captionHeight * (hasFooter ? 2 : 1) },
    };
}
