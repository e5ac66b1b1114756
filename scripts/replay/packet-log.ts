import Papa from 'papaparse';

const SOURCES = ['pod', 'form', 'hr', 'pause', 'resume', 'stop', 'trim', 'match'] as const;
const COLUMNS = ['t_ms', 'source', 'hex'];
/** Far longer than any run; it stops a slipped digit from filling the memory with samples. */
const LONGEST_LOG_HOURS = 100;

export interface LogRow {
    line: number;
    tMs: number;
    source: (typeof SOURCES)[number];
    bytes: Uint8Array;
    /** The console's distance, in a `match` row. */
    distanceM: number;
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
    const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter });
    if (errors[0]) throw new LogError((errors[0].row ?? 0) + 1, errors[0].message);

    const [names, ...rows] = data
        .map((cells, index) => ({ cells, line: index + 1 }))
        .filter(({ cells }) => cells.join('').trim() !== '');
    if (!names) throw new LogError(1, `the file is empty; expected the header ${COLUMNS.join()}`);
    const columns = findColumns(names.cells, names.line);
    if (rows.length === 0) throw new LogError(names.line, 'there are no rows after the header');
    return rows.map(({ cells, line }) => {
        if (cells.slice(names.cells.length).join('').trim() === '')
            return parseRow(cells, columns, line);
        throw new LogError(line, 'this row has more values than the header has columns');
    });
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
    if (source === 'match') {
        if (/^\d+([.,]\d{1,2}|\.\d+)?$/.test(hex))
            return {
                line,
                tMs,
                source,
                bytes: new Uint8Array(),
                distanceM: Number(hex.replace(',', '.')),
            };
        throw new LogError(line, `a match needs the console's distance in metres, not "${hex}"`);
    }
    const digits = hex.replace(/\s/g, '');
    const bytes = Buffer.from(digits, 'hex');
    if (bytes.length * 2 !== digits.length || /[^\da-f]/i.test(digits)) {
        throw new LogError(line, `hex must be pairs of hexadecimal digits, not "${hex}"`);
    }
    return { line, tMs, source, bytes, distanceM: 0 };
}
