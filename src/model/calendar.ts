import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { sum } from '@/running/statistics';
import type { Workout } from '@/running/types';
import { MINUTE_MS } from '@/running/units';

dayjs.extend(utc);

const DAY_MS = 86_400_000;
const DAY_FORMAT = 'YYYY-MM-DD';
/** More than any time zone lies from UTC. */
const ZONE_MARGIN_DAYS = 1;

export type Started = Pick<Workout, 'startedAt' | 'utcOffsetMin'>;

/** What the phone's calendar and clock read when the run started. */
export function localStart({ startedAt, utcOffsetMin }: Started): Dayjs {
    return dayjs.utc(startedAt).add(utcOffsetMin, 'minute');
}

export function localDay(wallTime: number): string {
    return dayjs(wallTime).format(DAY_FORMAT);
}

/** Days since 1970. Whole numbers, since a history has too many runs to make a date of each. */
const dayNumberOf = (day: string) => dayjs.utc(day).valueOf() / DAY_MS;
const startDayOf = ({ startedAt, utcOffsetMin }: Started) =>
    Math.floor((startedAt + utcOffsetMin * MINUTE_MS) / DAY_MS);
const dateOf = (dayNumber: number) => dayjs.utc(dayNumber * DAY_MS);
/** 1970 began on a Thursday, three days into its week. */
const daysIntoWeek = (dayNumber: number) => (dayNumber + 3) % 7;
const mondayOf = (dayNumber: number) => dayNumber - daysIntoWeek(dayNumber);

/** A span of `startedAt` that holds every run of the weeks up to that day's, in any time zone. */
export function weeksSpan(day: string, weekCount: number): { from: number; to: number } {
    const end = mondayOf(dayNumberOf(day)) + 7;
    return {
        from: (end - 7 * weekCount - ZONE_MARGIN_DAYS) * DAY_MS,
        to: (end + ZONE_MARGIN_DAYS) * DAY_MS,
    };
}

type CountedRun = Started & Pick<Workout, 'distanceM' | 'isDemo'>;

/** Monday to Sunday. */
export interface Week {
    monday: Dayjs;
    /** How many runs each day has, from Monday on. */
    runsEachDay: number[];
    runCount: number;
    distanceM: number;
    /** Demo runs count only while Demo mode is on. */
    demoRunsLeftOut: number;
}

/** The weeks up to today's, oldest first. */
export function latestWeeks(
    today: string,
    weekCount: number,
    runs: readonly CountedRun[],
    withDemo: boolean,
): Week[] {
    const first = mondayOf(dayNumberOf(today)) - 7 * (weekCount - 1);
    return Array.from({ length: weekCount }, (_, week) =>
        weekFrom(first + 7 * week, runs, withDemo),
    );
}

/** Runs under the weeks that they belong to, in the order given. */
export function byWeek<Run extends CountedRun>(runs: readonly Run[], withDemo: boolean) {
    const groups = new Map<number, Run[]>();
    for (const run of runs) {
        const monday = mondayOf(startDayOf(run));
        groups.set(monday, [...(groups.get(monday) ?? []), run]);
    }
    return [...groups].map(([monday, own]) => ({
        week: weekFrom(monday, own, withDemo),
        runs: own,
    }));
}

/** Which day of its week a day is, from 0 for Monday. */
export function weekdayOf(day: string): number {
    return daysIntoWeek(dayNumberOf(day));
}

function weekFrom(monday: number, runs: readonly CountedRun[], withDemo: boolean): Week {
    const inWeek = runs.filter((run) => Math.floor((startDayOf(run) - monday) / 7) === 0);
    const counted = inWeek.filter((run) => withDemo || !run.isDemo);
    return {
        monday: dateOf(monday),
        runsEachDay: Array.from(
            { length: 7 },
            (_, day) => counted.filter((run) => startDayOf(run) === monday + day).length,
        ),
        runCount: counted.length,
        distanceM: sum(counted.map((run) => run.distanceM)),
        demoRunsLeftOut: inWeek.length - counted.length,
    };
}
