import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RunAnalysis } from '../running/summary/summarise';
import type { Strike, StrikeShares, ZoneSetup, ZoneTimes } from '../running/types';
import type { Units } from '../running/units';

const flag = () => integer({ mode: 'boolean' }).notNull();
const json = <Value>() => text({ mode: 'json' }).$type<Value>();
const workoutId = () =>
    text()
        .notNull()
        .references(() => workoutTable.id, { onDelete: 'cascade' });

/** A row exists from Start. Its figures are filled in when the run is saved. */
export const workoutTable = sqliteTable(
    'workout',
    {
        id: text().primaryKey(),
        name: text().notNull(),
        startedAt: integer().notNull(),
        utcOffsetMin: integer().notNull(),
        endedAt: integer().notNull(),
        isFinished: flag().default(false),
        isDemo: flag(),
        zoneSetup: json<ZoneSetup>().notNull(),
        podId: text().notNull(),
        podFactor: real().notNull(),
        activeMs: integer().notNull(),
        podDistanceM: real().notNull(),
        podUnmeasuredMs: integer().notNull(),
        zoneMs: json<ZoneTimes>().notNull(),
        movedWhilePaused: flag(),
        treadmillDistanceM: real(),
        distanceM: real().notNull().default(0),
        unmeasuredMs: integer().notNull().default(0),
        avgSpeedMps: real().notNull().default(0),
        avgCadenceSpm: real(),
        avgHr: real(),
        peakHr: integer('maxHr'),
        avgStrideCm: real(),
        avgGctMs: real(),
        footStrike: json<StrikeShares>(),
        avgLegSwingMs: real(),
    },
    (table) => [index('workout_by_start').on(table.isFinished, table.startedAt, table.id)],
);

/**
 * The pod's own values, which no correction changes. The migration makes this table and
 * `pace_band` WITHOUT ROWID, which Drizzle cannot express, so that their keys are stored once.
 */
export const sampleTable = sqliteTable(
    'sample',
    {
        workoutId: workoutId(),
        tMs: integer().notNull(),
        podDistanceM: real('distanceM').notNull(),
        unmeasuredMs: integer().notNull(),
        podSpeedMps: real('speedMps'),
        cadenceSpm: integer(),
        hr: integer(),
        podStrideCm: real('strideCm'),
        gctMs: integer(),
        strike: text().$type<Strike>(),
        legSwingMs: integer(),
    },
    (table) => [primaryKey({ columns: [table.workoutId, table.tMs] })],
);

/** Apart from `workout`, so that lists never load it. */
export const analysisTable = sqliteTable('analysis', {
    workoutId: workoutId().primaryKey(),
    figures: json<RunAnalysis>().notNull(),
});

/** A run's form at one pace. It repeats the run's start, so that "your usual" is one index walk. */
export const paceBandTable = sqliteTable(
    'pace_band',
    {
        workoutId: workoutId(),
        units: text().$type<Units>().notNull(),
        fromPace: integer().notNull(),
        startedAt: integer().notNull(),
        isDemo: flag(),
        gctMs: real(),
        legSwingMs: real(),
    },
    (table) => [
        primaryKey({ columns: [table.workoutId, table.units, table.fromPace] }),
        index('pace_band_by_start').on(table.units, table.fromPace, table.startedAt),
    ],
);
