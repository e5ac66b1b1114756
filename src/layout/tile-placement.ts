import { sum } from '@/running/statistics';
import type { Tile, TileSize } from './tile-layout';

export interface Size {
    width: number;
    height: number;
}

export interface Frame extends Size {
    left: number;
    top: number;
}

/** Tiles share the screen's area in these proportions. */
const AREA: Record<TileSize, number> = { S: 1, M: 1.6, L: 4.5 };
/** The powers to which those proportions are raised, tried in turn. */
const CONTRASTS = [1, 0.7, 0.45, 0.2];
/** With its gap. */
const LEAST_TILE: Size = { width: 84, height: 64 };
/** A typical tile, for judging how large its digits could be. */
const TYPICAL = { digitsWide: 2.5, sidePadding: 12, captions: 28, digitsShare: 0.8 };
/** Unlike neighbours, and stacks, must earn their untidiness with larger digits. */
const UNTIDY_COST = 0.7;
const STACK_COST = 0.05;
const CRAMPED_COST = 100;
/** Scores this close are equal, so that rounding never picks the plan. */
const TIE = 1e-9;

/** A row is a list of columns, and a column one tile or two stacked. Each tile is its area. */
type Row = number[][];

interface Plan {
    frames: Frame[];
    bottom: number;
    score: number;
}

/**
 * Fills an area with tiles, in reading order. Where a tile would be too small to read, the three
 * sizes move closer together until it is not.
 */
export function placeTiles(tiles: readonly Pick<Tile, 'size'>[], area: Size, gap: number): Frame[] {
    // Each tile takes a gap with it, and the last ones hang theirs over the edge.
    const whole = { width: area.width + gap, height: area.height + gap };
    let frames: Frame[] = [];
    for (const contrast of CONTRASTS) {
        frames = bestFrames(
            tiles.map(({ size }) => AREA[size] ** contrast),
            whole,
        );
        if (!frames.some(isCramped)) break;
    }
    return frames.map((frame) => onWholePoints(frame, gap));
}

/** Of all the ways to break tiles into rows, the one that gives the largest digits. */
function bestFrames(areas: number[], whole: Size): Frame[] {
    const heightPerArea = whole.height / sum(areas);
    // plans[n] is the best plan for the first n tiles. A row's shape depends on no other row.
    const plans: Plan[] = [{ frames: [], bottom: 0, score: 0 }];
    for (let end = 1; end <= areas.length; end += 1) {
        let best: Plan = { frames: [], bottom: 0, score: -Infinity };
        plans.forEach((above, start) => {
            const inRow = areas.slice(start, end);
            const height = sum(inRow) * heightPerArea;
            for (const row of rowsOf(inRow)) {
                const frames = rowFrames(row, above.bottom, whole.width / sum(inRow), height);
                const score = above.score + legibility(frames, inRow) - untidiness(row);
                if (score <= best.score + TIE) continue;
                best = {
                    frames: [...above.frames, ...frames],
                    bottom: above.bottom + height,
                    score,
                };
            }
        });
        plans.push(best);
    }
    return plans.at(-1)?.frames ?? [];
}

function isCramped({ width, height }: Size): boolean {
    return width < LEAST_TILE.width || height < LEAST_TILE.height;
}

/** Every way to set tiles side by side, with pairs of equals stacked beside a larger one. */
function rowsOf(areas: number[], largest = Math.max(...areas)): Row[] {
    const [first, second] = areas;
    if (first === undefined) return [[]];
    const alone = rowsOf(areas.slice(1), largest).map((rest) => [[first], ...rest]);
    if (first !== second || first === largest) return alone;
    return [...alone, ...rowsOf(areas.slice(2), largest).map((rest) => [[first, second], ...rest])];
}

function rowFrames(row: Row, top: number, widthPerArea: number, rowHeight: number): Frame[] {
    let right = 0;
    return row.flatMap((column) => {
        const width = widthPerArea * sum(column);
        const height = rowHeight / column.length;
        const left = right;
        right += width;
        return column.map((_, place) => ({ left, top: top + place * height, width, height }));
    });
}

/** Logarithmic, so that rescuing a cramped tile counts for more than enlarging a roomy one. */
function legibility(frames: Frame[], areas: number[]): number {
    const scores = frames.map(({ width, height }, index) => {
        const byWidth = (width - TYPICAL.sidePadding) / TYPICAL.digitsWide;
        const byHeight = (height - TYPICAL.captions) * TYPICAL.digitsShare;
        // The runner made a tile large because it matters more.
        return Math.log(Math.max(1, Math.min(byWidth, byHeight))) * (areas[index] ?? 1);
    });
    return sum(scores) - frames.filter(isCramped).length * CRAMPED_COST;
}

function untidiness(row: Row): number {
    const singles = row.filter((column) => column.length === 1).flat();
    return (new Set(singles).size - 1) * UNTIDY_COST + (row.length - singles.length) * STACK_COST;
}

/** Rounds edges and not sizes, so that every gap comes out the same. */
function onWholePoints({ left, top, width, height }: Frame, gap: number): Frame {
    const edge = (at: number) => Math.round(at + 1e-6);
    return {
        left: edge(left),
        top: edge(top),
        width: edge(left + width) - edge(left) - gap,
        height: edge(top + height) - edge(top) - gap,
    };
}
