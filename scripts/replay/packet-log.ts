import Papa from 'papaparse';

export const PACKET_SOURCES = ['pod', 'form', 'hr'] as const;
const COMMANDS = ['pause', 'resume', 'stop'] as const;
const SOURCES = [...PACKET_SOURCES, ...COMMANDS];
const COLUMNS = ['t_ms', 'source', 'hex'];
/** Far longer than any run; it stops a slipped digit from filling the memory with samples. */
const LONGEST_LOG_HOURS = 100;

export interface LogRow {
    line: number;
    tMs: number;
    source: (typeof SOURCES)[number];
    bytes: Uint8Array;
}

export class LogError extends Error {
    constructor(
        readonly line: number,
        message: string,
    ) {
        super(message);
    }
}

/** Reads a CSV with the columns t_ms, source and hex, in any order. Empty rows are skipped. */
export function parsePacketLog(text: string): LogRow[] {
    const header = /^.*t_ms.*$/im.exec(text)?.[0] ?? '';
    const { delimiter } = Papa.parse(header).meta;
    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    if (errors[0]) throw new LogError((errors[0].row ?? 0) + 1, errors[0].message);

    const rows: LogRow[] = [];
    let columns: number[] | null = null;
    data.forEach((cells, index) => {
        if (cells.join('').trim() === '') return;
        if (columns) rows.push(parseRow(cells, columns, index + 1));
        else columns = findColumns(cells, index + 1);
    });
    if (!columns) throw new LogError(1, `the file is empty; expected the header ${COLUMNS.join()}`);
    return rows;
}

function findColumns(cells: string[], line: number): number[] {
    const names = cells.map((cell) => cell.trim().toLowerCase());
    const columns = COLUMNS.map((name) => names.indexOf(name));
    if (columns.includes(-1)) throw new LogError(line, `expected the header ${COLUMNS.join()}`);
    return columns;
}

function parseRow(cells: string[], columns: number[], line: number): LogRow {
    const [time = '', name = '', hex = ''] = columns.map((at) => cells[at]?.trim() ?? '');
    const tMs = Number(time);
    if (!/^\d+(\.0{1,2})?$/.test(time)) {
        throw new LogError(line, `t_ms must be whole milliseconds, not "${time}"`);
    }
    if (tMs > LONGEST_LOG_HOURS * 3_600_000) {
        throw new LogError(line, `t_ms ${time} is past the limit of ${LONGEST_LOG_HOURS} hours`);
    }
    const source = SOURCES.find((known) => known === name.toLowerCase());
    if (!source) throw new LogError(line, `source must be ${SOURCES.join(', ')}, not "${name}"`);
    const digits = hex.replace(/\s/g, '');
    const bytes = Buffer.from(digits, 'hex');
    if (bytes.length * 2 !== digits.length || /[^\da-f]/i.test(digits)) {
        throw new LogError(line, `hex must be pairs of hexadecimal digits, not "${hex}"`);
    }
    return { line, tMs, source, bytes };
}
