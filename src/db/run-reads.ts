import { and, between, desc, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import { USUAL_RUNS } from '@/running/summary/pace-bands';
import type { SavedRun } from '@/running/summary/summarise';
import type { PodSample, Workout } from '@/running/types';
import type { Units } from '@/running/units';
import type { Queries } from './run-database';
import { analysisTable, paceBandTable, sampleTable, workoutTable } from './schema';

const { isFinished, ...workoutColumns } = getTableColumns(workoutTable);
const { workoutId: sampleOwner, ...sampleColumns } = getTableColumns(sampleTable);
const { id, name, startedAt, utcOffsetMin, isDemo, distanceM, activeMs, avgSpeedMps } =
    workoutTable;
const listColumns = { id, name, startedAt, utcOffsetMin, isDemo, distanceM, activeMs, avgSpeedMps };
const finished = eq(isFinished, true);

export type ListedRun = Pick<Workout, keyof typeof listColumns>;

export async function readUnfinishedRun(db: Queries): Promise<Workout | null> {
    const rows = db.select(workoutColumns).from(workoutTable).where(eq(isFinished, false));
    return (await rows.orderBy(desc(startedAt)).limit(1))[0] ?? null;
}

export async function readSavedRun(db: Queries, runId: string): Promise<SavedRun | null> {
    const [run] = await db
        .select({ workout: workoutColumns, analysis: analysisTable.figures })
        .from(workoutTable)
        .innerJoin(analysisTable, eq(analysisTable.workoutId, id))
        .where(eq(id, runId));
    return run ?? null;
}

export async function readSamples(db: Queries, runId: string): Promise<PodSample[]> {
    const rows = db.select(sampleColumns).from(sampleTable).where(eq(sampleOwner, runId));
    return rows.orderBy(sampleTable.tMs);
}

/** Newest first. Paging on from the last run seen costs the same however deep it goes. */
export async function readRunPage(db: Queries, count: number, after: ListedRun | null) {
    const older = after
        ? sql`(${startedAt}, ${id}) < (${after.startedAt}, ${after.id})`
        : undefined;
    const rows = db.select(listColumns).from(workoutTable).where(and(finished, older));
    return rows.orderBy(desc(startedAt), desc(id)).limit(count);
}

export async function readRunsStarted(db: Queries, span: { from: number; to: number }) {
    const inSpan = between(startedAt, span.from, span.to);
    return db.select(listColumns).from(workoutTable).where(and(finished, inSpan));
}

export interface UsualQuery {
    units: Units;
    fromPace: number;
    /** Only runs that started earlier count. */
    before: number;
    withDemo: boolean;
}

/** The form of the latest runs that spent a minute in one pace band. */
export async function readFormAtPace(db: Queries, query: UsualQuery) {
    const band = paceBandTable;
    return db
        .select({ gctMs: band.gctMs, legSwingMs: band.legSwingMs })
        .from(band)
        .where(
            and(
                eq(band.units, query.units),
                eq(band.fromPace, query.fromPace),
                lt(band.startedAt, query.before),
                query.withDemo ? undefined : eq(band.isDemo, false),
            ),
        )
        .orderBy(desc(band.startedAt))
        .limit(USUAL_RUNS.max);
}

/** The next slower pace band in which any run has form. */
export async function readNextPace(db: Queries, units: Units, afterPace: number) {
    const { fromPace } = paceBandTable;
    const slower = and(eq(paceBandTable.units, units), gt(fromPace, afterPace));
    const [next] = await db
        .select({ fromPace })
        .from(paceBandTable)
        .where(slower)
        .orderBy(fromPace)
        .limit(1);
    return next?.fromPace ?? null;
}
