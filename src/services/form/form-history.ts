import { readRunsWithForm, type FormQuery, type RunWithForm } from '@/db/form-reads';
import type { RunDatabase } from '@/db/run-database';
import { weeksSpan } from '@/model/calendar';
import type { VsUsual } from '@/running/form/form-figures';
import { atFactor, type FormPoints } from '@/running/form/form-points';
import type { TrendRun } from '@/running/form/trend';
import {
    USUAL_RUN_COUNT,
    compareWithUsual,
    usualFormOf,
    type UsualForm,
} from '@/running/form/usual';
import { POD_FACTOR_RANGE, isWithin } from '@/running/limits';
import type { RunHeader } from '@/running/types';
import type { RunLibrary } from '../workout/run-library';

export type ComparedRun = Pick<RunHeader, 'startedAt' | 'isDemo' | 'podId' | 'podFactor'>;
export type DatedTrendRun = TrendRun & Pick<RunHeader, 'id' | 'startedAt' | 'utcOffsetMin'>;

export interface Usual {
    curves: UsualForm;
    /** How many earlier runs the curves come from. */
    runCount: number;
    /** This pod has no earlier runs, so they are those of the pod before it. */
    isOtherPod: boolean;
}

export interface RunVsUsual extends Usual {
    vsUsual: VsUsual;
}

/** History's bars and its trend cover this many weeks, this one included. */
export const HISTORY_WEEKS = 12;
/** The runs for "your usual" are picked from this many, since walks and other pods' runs are not. */
const SEARCHED_RUNS = 4 * USUAL_RUN_COUNT;
/** Two runs a day. A chart could not show more dots. */
const MOST_TREND_RUNS = HISTORY_WEEKS * 14;

/** What the stored runs say when taken together. No read grows with the length of the history. */
export class FormHistory {
    constructor(
        private readonly database: RunDatabase,
        private readonly library: RunLibrary,
        private readonly isRunUnderWay: () => boolean,
    ) {}

    /** For a run that is starting. It rebuilds no old run, which would hold up the tiles. */
    async usualAtStart(run: ComparedRun): Promise<Usual> {
        return usualOf(await this.runsBefore(run), run, run.podFactor);
    }

    /** A saved run against the runs before it. Old ones are rebuilt first, unless a run is under way. */
    async compare(run: ComparedRun, points: FormPoints): Promise<RunVsUsual> {
        let earlier = await this.runsBefore(run);
        const stale = earlier.filter((one) => !one.points).map(({ id }) => id);
        if (!this.isRunUnderWay() && (await this.library.rebuildStale(stale)))
            earlier = await this.runsBefore(run);
        const usual = usualOf(earlier, run, points.factor);
        return { ...usual, vsUsual: compareWithUsual(points.speeds, usual.curves) };
    }

    /** The latest weeks' runs, oldest first. Demo runs and real ones never share a trend. */
    async trendRuns(today: string, withDemo: boolean): Promise<DatedTrendRun[]> {
        const span = weeksSpan(today, HISTORY_WEEKS);
        const all = await this.read({ ...span, count: MOST_TREND_RUNS, withDemo });
        const runs = all.flatMap(({ points, ...run }) =>
            points?.speeds.length ? { ...run, points } : [],
        );
        const [latest] = runs;
        const factors = new Map<string, number>();
        return runs
            .filter(({ isDemo }) => isDemo === latest?.isDemo)
            .map(({ id, startedAt, utcOffsetMin, podId, podFactor, points }) => {
                // Each pod's runs are shown as its latest one was, unless that had a wild match.
                const own = isWithin(points.factor, POD_FACTOR_RANGE) ? points.factor : podFactor;
                const factor = factors.get(podId) ?? own;
                factors.set(podId, factor);
                const speeds = atFactor(points, factor);
                return { id, startedAt, utcOffsetMin, speeds, isOtherPod: podId !== latest?.podId };
            })
            .reverse();
    }

    /** The latest earlier runs of one pod: this one if it has any, since pods differ by 2–5%. */
    private async runsBefore({ startedAt, isDemo, podId }: ComparedRun): Promise<RunWithForm[]> {
        const all = await this.read({
            from: 0,
            to: startedAt - 1,
            count: SEARCHED_RUNS,
            withDemo: isDemo,
        });
        const runs = all.filter((run) => run.isDemo === isDemo && run.points?.speeds.length !== 0);
        const chosenId = runs.some((run) => run.podId === podId) ? podId : runs[0]?.podId;
        return runs.filter((run) => run.podId === chosenId).slice(0, USUAL_RUN_COUNT);
    }

    private read(query: FormQuery): Promise<RunWithForm[]> {
        return this.database.read((db) => readRunsWithForm(db, query));
    }
}

function usualOf(earlier: readonly RunWithForm[], run: ComparedRun, factor: number): Usual {
    const [latest = run] = earlier;
    const isOtherPod = latest.podId !== run.podId;
    // Two pods agree only once each has its own treadmill factor.
    const theirFactor = isOtherPod ? (factor * latest.podFactor) / run.podFactor : factor;
    const runs = earlier.flatMap(({ points }) => (points ? [atFactor(points, theirFactor)] : []));
    return { curves: usualFormOf(runs), runCount: runs.length, isOtherPod };
}
