import { eq, sql } from 'drizzle-orm';
import type { RecordedRun, SavedRun } from '@/running/summary/summarise';
import type { Sample } from '@/running/types';
import { UNIT_SYSTEMS } from '@/running/units';
import type { Queries } from './run-database';
import { analysisTable, paceBandTable, sampleTable, workoutTable } from './schema';

/** Keeps a statement under the 999 values that every SQLite allows. */
const ROWS_PER_INSERT = 80;

/** Creates or updates a run's row, with its new and revised samples. Repeating it is harmless. */
export async function writeProgress(db: Queries, run: RecordedRun, samples: readonly Sample[]) {
    const { id, endedAt, activeMs, podDistanceM, podUnmeasuredMs, zoneMs, movedWhilePaused } = run;
    await db.insert(workoutTable).values(run).onConflictDoUpdate({
        target: workoutTable.id,
        set: { endedAt, activeMs, podDistanceM, podUnmeasuredMs, zoneMs, movedWhilePaused },
    });
    for (let start = 0; start < samples.length; start += ROWS_PER_INSERT) {
        const rows = samples.slice(start, start + ROWS_PER_INSERT);
        await db
            .insert(sampleTable)
            .values(rows.map((sample) => ({ ...sample, workoutId: id })))
            .onConflictDoUpdate({ target: [sampleTable.workoutId, sampleTable.tMs], set: REVISED });
    }
}

const REVISED = Object.fromEntries(
    (
        [
            'distanceM',
            'unmeasuredMs',
            'speedMps',
            'cadenceSpm',
            'hr',
            'strideCm',
            'gctMs',
            'strike',
            'legSwingMs',
        ] satisfies (keyof Sample)[]
    ).map((column) => [column, sql`excluded.${sql.identifier(column)}`]),
);

/** Marks a run as finished and stores what was worked out from it, replacing any earlier figures. */
export async function writeSummary(db: Queries, { workout, analysis }: SavedRun) {
    const { id: workoutId, ...figures } = workout;
    const { startedAt, isDemo } = workout;
    await db
        .update(workoutTable)
        .set({ ...figures, isFinished: true })
        .where(eq(workoutTable.id, workoutId));
    await db.delete(analysisTable).where(eq(analysisTable.workoutId, workoutId));
    await db.insert(analysisTable).values({ workoutId, figures: analysis });
    await db.delete(paceBandTable).where(eq(paceBandTable.workoutId, workoutId));
    for (const units of UNIT_SYSTEMS) {
        const rows = analysis.paceBands[units]
            .filter((band) => band.gctMs !== null)
            .map((band) => ({ ...band, workoutId, units, startedAt, isDemo }));
        if (rows.length > 0) await db.insert(paceBandTable).values(rows);
    }
}

export async function writeName(db: Queries, id: string, name: string) {
    await db.update(workoutTable).set({ name }).where(eq(workoutTable.id, id));
}

/** Its samples and figures go with it, through their foreign keys. */
export async function eraseRun(db: Queries, id: string) {
    await db.delete(workoutTable).where(eq(workoutTable.id, id));
}
