import { eq } from 'drizzle-orm';
import { CACHE_VERSION, type RunAnalysis } from '@/running/summary/summarise';
import type { RunEdits, RunFacts, RunFigures } from '@/running/types';
import { UNIT_SYSTEMS } from '@/running/units';
import type { Queries } from './run-database';
import { analysisTable, formPointsTable, paceBandTable, workoutTable } from './schema';

/** Lists a run with its totals. The rest of its cache is still to be built. */
export async function writeFinished(db: Queries, id: string, totals: RunFigures) {
    await db
        .update(workoutTable)
        .set({ ...totals, isFinished: true, cacheVersion: 0 })
        .where(eq(workoutTable.id, id));
}

/** Replaces all that was worked out from a run's facts. */
export async function writeCache(
    db: Queries,
    facts: RunFacts,
    figures: RunFigures,
    analysis: RunAnalysis,
) {
    const { id: workoutId, startedAt, isDemo } = facts;
    await db
        .update(workoutTable)
        .set({ ...figures, cacheVersion: CACHE_VERSION })
        .where(eq(workoutTable.id, workoutId));
    await db.delete(analysisTable).where(eq(analysisTable.workoutId, workoutId));
    await db.insert(analysisTable).values({ workoutId, figures: analysis });
    await db.delete(formPointsTable).where(eq(formPointsTable.workoutId, workoutId));
    await db.insert(formPointsTable).values({ workoutId, points: analysis.formPoints });
    await db.delete(paceBandTable).where(eq(paceBandTable.workoutId, workoutId));
    for (const units of UNIT_SYSTEMS) {
        const rows = analysis.paceBands[units]
            .filter((band) => band.gctMs !== null)
            .map((band) => ({ ...band, workoutId, units, startedAt, isDemo }));
        if (rows.length > 0) await db.insert(paceBandTable).values(rows);
    }
}

export async function writeEdits(db: Queries, id: string, edits: Partial<RunEdits>) {
    await db.update(workoutTable).set(edits).where(eq(workoutTable.id, id));
}

/** Its samples and figures go with it, through their foreign keys. */
export async function eraseRun(db: Queries, id: string) {
    await db.delete(workoutTable).where(eq(workoutTable.id, id));
}
