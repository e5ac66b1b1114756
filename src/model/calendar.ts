import dayjs, { type Dayjs } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';
import { sum } from '@/running/statistics';
import type { Workout } from '@/running/types';

dayjs.extend(utc);
dayjs.extend(isoWeek);

const DAY_FORMAT = 'YYYY-MM-DD';
/** More than any time zone lies from UTC. */
const ZONE_MARGIN_DAYS = 1;

type Started = Pick<Workout, 'startedAt' | 'utcOffsetMin'>;

/** What the phone's calendar and clock read when the run started. */
export function localStart({ startedAt, utcOffsetMin }: Started): Dayjs {
    return dayjs.utc(startedAt).add(utcOffsetMin, 'minute');
}

export function localDay(wallTime: number): string {
    return dayjs(wallTime).format(DAY_FORMAT);
}

const mondayOf = (day: string) => dayjs.utc(day).startOf('isoWeek');

/** A span of `startedAt` that holds every run of that day's week, in whatever time zone. */
export function weekSpan(day: string): { from: number; to: number } {
    const monday = mondayOf(day);
    return {
        from: monday.subtract(ZONE_MARGIN_DAYS, 'day').valueOf(),
        to: monday.add(7 + ZONE_MARGIN_DAYS, 'day').valueOf(),
    };
}

export interface Week {
    days: { date: Dayjs; isToday: boolean; runCount: number }[];
    runCount: number;
    distanceM: number;
    /** Demo runs count only while Demo mode is on. */
    demoRunsLeftOut: number;
}

/** Monday to Sunday around `today`. */
export function weekOf(
    today: string,
    runs: readonly (Started & Pick<Workout, 'distanceM' | 'isDemo'>)[],
    withDemo: boolean,
): Week {
    const monday = mondayOf(today);
    const inWeek = runs.filter((run) => localStart(run).isSame(monday, 'isoWeek'));
    const counted = inWeek.filter((run) => withDemo || !run.isDemo);
    return {
        days: Array.from({ length: 7 }, (_, index) => monday.add(index, 'day')).map((date) => ({
            date,
            isToday: date.format(DAY_FORMAT) === today,
            runCount: counted.filter((run) => localStart(run).isSame(date, 'day')).length,
        })),
        runCount: counted.length,
        distanceM: sum(counted.map((run) => run.distanceM)),
        demoRunsLeftOut: inWeek.length - counted.length,
    };
}
