import { and, count, eq, inArray } from 'drizzle-orm';
import type { Queries } from './run-database';
import { workoutTable } from './schema';

const { id, isFinished, isBackedUp, isDemo, startedAt } = workoutTable;

/** Keeps a statement under the 999 values that every SQLite allows. */
const MOST_IDS = 900;

/** Oldest first. */
export async function readRunIds(db: Queries): Promise<string[]> {
    const rows = db.select({ id }).from(workoutTable).where(eq(isFinished, true));
    return (await rows.orderBy(startedAt, id)).map((row) => row.id);
}

/** Demo runs are not worth a reminder. */
export async function countRunsInNoBackup(db: Queries): Promise<number> {
    const [row] = await db
        .select({ runs: count() })
        .from(workoutTable)
        .where(and(eq(isBackedUp, false), eq(isDemo, false), eq(isFinished, true)));
    return row?.runs ?? 0;
}

export async function writeBackedUp(db: Queries, ids: readonly string[]): Promise<void> {
    for (let start = 0; start < ids.length; start += MOST_IDS) {
        const some = inArray(id, ids.slice(start, start + MOST_IDS));
        await db.update(workoutTable).set({ isBackedUp: true }).where(some);
    }
}
