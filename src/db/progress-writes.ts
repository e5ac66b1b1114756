import { getTableColumns, sql, type Placeholder } from 'drizzle-orm';
import type { RecordedRun } from '@/running/summary/summarise';
import type { Sample } from '@/running/types';
import type { Queries } from './run-database';
import { sampleTable, workoutTable } from './schema';

const FIXED_AT_START = [
    'id',
    'name',
    'startedAt',
    'utcOffsetMin',
    'isDemo',
    'zoneSetup',
    'podId',
    'podFactor',
] as const;
const TOTALS = [
    'endedAt',
    'activeMs',
    'podDistanceM',
    'podUnmeasuredMs',
    'zoneMs',
    'movedWhilePaused',
] as const;
const SAMPLE_COLUMNS = Object.keys(getTableColumns(sampleTable)) as (keyof Sample | 'workoutId')[];

const placeholdersFor = <Column extends string>(columns: readonly Column[]) =>
    Object.fromEntries(columns.map((column) => [column, sql.placeholder<string>(column)])) as Record<
        Column,
        Placeholder
    >;

const replacing = (columns: readonly string[]) =>
    Object.fromEntries(columns.map((column) => [column, sql`excluded.${sql.identifier(column)}`]));

const prepare = (db: Queries) => ({
    run: db
        .insert(workoutTable)
        .values(placeholdersFor([...FIXED_AT_START, ...TOTALS]))
        .onConflictDoUpdate({ target: workoutTable.id, set: replacing(TOTALS) })
        .prepare(),
    sample: db
        .insert(sampleTable)
        .values(placeholdersFor(SAMPLE_COLUMNS))
        .onConflictDoUpdate({
            target: [sampleTable.workoutId, sampleTable.tMs],
            set: replacing(SAMPLE_COLUMNS),
        })
        .prepare(),
});

/** These run every second, and building them costs more than running them. */
const prepared = new WeakMap<Queries, ReturnType<typeof prepare>>();

/** Creates or updates a run's row, with its new and revised samples. Repeating it is harmless. */
export async function writeProgress(db: Queries, run: RecordedRun, samples: readonly Sample[]) {
    const upsert = prepared.get(db) ?? prepare(db);
    prepared.set(db, upsert);
    await upsert.run.run({ ...run });
    for (const sample of samples) await upsert.sample.run({ ...sample, workoutId: run.id });
}
