import { widthInEms } from '@/layout/text-fit';
import { sum } from '@/running/statistics';

export interface Column {
    title: string;
    unit: string;
    cells: string[];
    /** The first to be written under its row, where there is no room for every column. */
    isSecondary?: boolean;
}

/** Headings are this share of the cells' size. */
export const SMALL_SHARE = 0.85;
export const GAP_EMS = 0.75;
const BAR_EMS = 3;
/** Text shrinks to no less than this share of its size. After that, columns give way. */
const LEAST_SHARE = 0.78;
const FEWEST_COLUMNS = 2;

/** The columns that fit a width legibly, and the rest, which go under each row. */
export function layOutTable(all: Column[], width: number, largest: number, hasBars: boolean) {
    const sizeFor = (some: Column[]) =>
        width / (sum(some.map(emsOf)) + GAP_EMS * (some.length - 1) + (hasBars ? BAR_EMS : 0));
    const columns = all.filter((column) => !column.isSecondary || sizeFor(all) >= largest);
    while (columns.length > FEWEST_COLUMNS && sizeFor(columns) < largest * LEAST_SHARE)
        columns.pop();
    const fontSize = Math.min(largest, sizeFor(columns));
    return {
        columns,
        under: all.filter((column) => !columns.includes(column)),
        fontSize,
        widths: columns.map((column) => emsOf(column) * fontSize),
    };
}

function emsOf({ title, unit, cells }: Column): number {
    const headingEms = Math.max(widthInEms(title), widthInEms(unit)) * SMALL_SHARE;
    return Math.max(headingEms, ...cells.map(widthInEms));
}
