import { getTableColumns, sql, type Placeholder } from 'drizzle-orm';
import type { PodSample, RunFacts } from '@/running/types';
import type { Queries } from './run-database';
import { FACT_COLUMNS, TOTAL_COLUMNS, sampleTable, workoutTable } from './schema';

const SAMPLE_COLUMNS = Object.keys(getTableColumns(sampleTable)) as (
    keyof PodSample | 'workoutId'
)[];

/** Keeps a statement under the 999 values that every SQLite allows. */
const MOST_ROWS = 80;

/** A placeholder is named after its column and its row. */
const placeholdersFor = <Column extends string>(columns: readonly Column[], row: number | '') =>
    Object.fromEntries(
        columns.map((column) => [column, sql.placeholder<string>(column + row)]),
    ) as Record<Column, Placeholder>;

const replacing = (columns: readonly string[]) =>
    Object.fromEntries(columns.map((column) => [column, sql`excluded.${sql.identifier(column)}`]));

/** These run every second, and building them costs more than running them. */
function prepareWrites(db: Queries) {
    const upsertRun = db
        .insert(workoutTable)
        .values(placeholdersFor(FACT_COLUMNS, ''))
        .onConflictDoUpdate({ target: workoutTable.id, set: replacing(TOTAL_COLUMNS) })
        .prepare();
    const prepareSamples = (length: number) =>
        db
            .insert(sampleTable)
            .values(Array.from({ length }, (_, row) => placeholdersFor(SAMPLE_COLUMNS, row)))
            .onConflictDoUpdate({
                target: [sampleTable.workoutId, sampleTable.tMs],
                set: replacing(SAMPLE_COLUMNS),
            })
            .prepare();
    const byRowCount: ReturnType<typeof prepareSamples>[] = [];
    return {
        upsertRun,
        upsertSamples: (count: number) => (byRowCount[count] ??= prepareSamples(count)),
    };
}

const prepared = new WeakMap<Queries, ReturnType<typeof prepareWrites>>();

/** Creates or updates a run's row, with its new and revised samples. Repeating it is harmless. */
export async function writeProgress(db: Queries, run: RunFacts, samples: readonly PodSample[]) {
    const writes = prepared.get(db) ?? prepareWrites(db);
    prepared.set(db, writes);
    await writes.upsertRun.run({ ...run });
    for (let start = 0; start < samples.length; start += MOST_ROWS) {
        const rows = samples.slice(start, start + MOST_ROWS);
        const values: Record<string, unknown> = {};
        rows.forEach((sample, row) => {
            for (const column of SAMPLE_COLUMNS)
                values[column + row] = column === 'workoutId' ? run.id : sample[column];
        });
        await writes.upsertSamples(rows.length).run(values);
    }
}
