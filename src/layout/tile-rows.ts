import { sum } from '@/running/statistics';
import type { Frame, Size } from './size';

/** The least room that a tile needs, and its share of any room that is left over. */
export interface Block extends Size {
    weight: number;
}

/** One tile, or two stacked. */
type Column = Block[];
export type Row = Column[];

/** Of two plans that are equally tall, this picks the one whose rows are more even. */
const CROWDING_COST = 1e-6;

const widthOf = (column: Column) => Math.max(...column.map(({ width }) => width));
const heightOf = (column: Column) => sum(column.map(({ height }) => height));
const rowHeight = (row: Row) => Math.max(...row.map(heightOf));

/** Breaks blocks into rows in reading order, as short in all as can be. Null if they do not fit. */
export function packRows(blocks: Block[], area: Size, allows: (row: Row) => boolean): Row[] | null {
    // plans[n] is the best plan for the first n blocks.
    const plans = [{ rows: [] as Row[], height: 0 }];
    for (let end = 1; end <= blocks.length; end += 1) {
        let best = { rows: [] as Row[], height: Infinity };
        plans.forEach((above, start) => {
            const crowding = (end - start) ** 2 * CROWDING_COST;
            for (const row of rowsOf(blocks.slice(start, end), area.width)) {
                const height = above.height + rowHeight(row) + crowding;
                if (height < best.height && allows(row))
                    best = { rows: [...above.rows, row], height };
            }
        });
        plans.push(best);
    }
    const plan = plans.at(-1);
    return plan && plan.height <= area.height ? plan.rows : null;
}

/** Every way to set blocks side by side within a width, singly or stacked in pairs. */
function rowsOf(blocks: Block[], width: number): Row[] {
    if (blocks.length === 0) return [[]];
    return [1, 2].flatMap((count) => {
        const column = blocks.slice(0, count);
        const widthLeft = width - widthOf(column);
        if (column.length < count || widthLeft < 0) return [];
        return rowsOf(blocks.slice(count), widthLeft).map((rest) => [column, ...rest]);
    });
}

/** A row of nothing but stacks would be read across, and so out of order. */
export function isInOrder(row: Row): boolean {
    return row.some((column) => column.length === 1);
}

/** Tiles of one size side by side, with any smaller ones stacked in like pairs. */
export function isTidy(row: Row): boolean {
    const largest = Math.max(...row.flat().map(({ weight }) => weight));
    return row.every(([first, second]) =>
        second
            ? second.weight === first?.weight && second.weight < largest
            : first?.weight === largest,
    );
}

/** Stretches rows to fill the area. */
export function stretchRows(rows: Row[], area: Size): Frame[] {
    const stretch = area.height / sum(rows.map(rowHeight));
    let rowTop = 0;
    return rows.flatMap((row) => {
        const fullHeight = rowHeight(row) * stretch;
        const widths = shareWidth(row, area.width);
        const frames = row.flatMap((column, index) => {
            const [left, width = 0] = [sum(widths.slice(0, index)), widths[index]];
            const heights = column.map(({ height }) => (height * fullHeight) / heightOf(column));
            return heights.map((height, place) => {
                return { left, width, height, top: rowTop + sum(heights.slice(0, place)) };
            });
        });
        rowTop += fullHeight;
        return frames;
    });
}

/** By weight, so that like tiles line up from row to row, except where a column needs more. */
function shareWidth(row: Row, width: number): number[] {
    const weightOf = (column: Column) => Math.max(...column.map(({ weight }) => weight));
    let sharing = row;
    for (;;) {
        const taken = sum(row.filter((column) => !sharing.includes(column)).map(widthOf));
        const perWeight = (width - taken) / sum(sharing.map(weightOf));
        const content = sharing.filter((column) => weightOf(column) * perWeight >= widthOf(column));
        if (content.length === sharing.length || content.length === 0)
            return row.map((column) => Math.max(widthOf(column), weightOf(column) * perWeight));
        sharing = content;
    }
}
