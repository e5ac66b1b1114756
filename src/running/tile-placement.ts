import { sum } from './statistics';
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
/** A typical tile, for judging how large its digits could be. */
const TYPICAL = { digitsWide: 2.5, sidePadding: 12, captions: 28, digitsShare: 0.8 };
/** Unlike neighbours, and stacks, must earn their untidiness with larger digits. */
const UNTIDY_COST = 0.7;
const STACK_COST = 0.05;

/** A row is a list of columns, and a column one tile or two stacked. Each tile is its area. */
type Row = number[][];

interface Plan {
    rows: Row[];
    score: number;
}

/**
 * Fills an area with tiles, in reading order. Of all the ways to break them into rows, it picks
 * the one that gives the largest digits.
 */
export function placeTiles(tiles: readonly Pick<Tile, 'size'>[], area: Size, gap: number): Frame[] {
    const areas = tiles.map(({ size }) => AREA[size]);
    // Each tile takes a gap with it, and the last ones hang theirs over the edge.
    const whole = { width: area.width + gap, height: area.height + gap };
    const framesOf = (row: Row, top: number) =>
        rowFrames(row, top, whole.width, (whole.height * sum(row.flat())) / sum(areas));

    // plans[n] is the best plan for the first n tiles. A row's shape depends on no other row.
    const plans: Plan[] = [{ rows: [], score: 0 }];
    for (let end = 1; end <= areas.length; end += 1) {
        const options = plans.flatMap((plan, start) =>
            rowsOf(areas.slice(start, end)).map((row) => ({
                rows: [...plan.rows, row],
                score: plan.score + legibility(framesOf(row, 0), row.flat()) - untidiness(row),
            })),
        );
        plans.push(options.reduce((best, option) => (option.score > best.score ? option : best)));
    }

    const frames: Frame[] = [];
    for (const row of plans.at(-1)?.rows ?? []) {
        const above = frames.at(-1);
        frames.push(...framesOf(row, above ? above.top + above.height : 0));
    }
    return frames.map((frame) => onWholePoints(frame, gap));
}

/** Every way to set tiles side by side, with pairs of equals stacked beside a larger one. */
function rowsOf(areas: number[], largest = Math.max(...areas)): Row[] {
    const [first, second] = areas;
    if (first === undefined) return [[]];
    const alone = rowsOf(areas.slice(1), largest).map((rest) => [[first], ...rest]);
    if (first !== second || first === largest) return alone;
    return [...alone, ...rowsOf(areas.slice(2), largest).map((rest) => [[first, second], ...rest])];
}

function rowFrames(row: Row, top: number, rowWidth: number, rowHeight: number): Frame[] {
    let right = 0;
    return row.flatMap((column) => {
        const width = (rowWidth * sum(column)) / sum(row.flat());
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
    return sum(scores);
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
