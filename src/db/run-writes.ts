import { eq } from 'drizzle-orm';
import type { SavedRun } from '@/running/summary/summarise';
import { UNIT_SYSTEMS } from '@/running/units';
import type { Queries } from './run-database';
import { analysisTable, paceBandTable, workoutTable } from './schema';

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
