import { sum } from '../statistics';
import {
    FIGURE_RULES,
    marginOf,
    verdictOf,
    type Comparison,
    type FormFigure,
} from './form-figures';
import { meanOfAll, scatterWithin, withoutOdd } from './scatter';
import { meanSpeedOf, type SteadyForm } from './stretches';
import type { CurveFit } from './curve-fit';
import { isComparable, looseFitOf, offsetFrom, type RunForm } from './usual';

export interface TrendRun {
    /** Under one factor for all the runs of a pod. */
    speeds: RunForm;
    /** Pods differ by more than runners change, so only the latest pod's runs make a verdict. */
    isOtherPod: boolean;
}

export interface TrendDot<Run> {
    run: Run;
    /** What the figure was, or would have been, at the chosen speed. */
    value: number;
    /** The nearby speed that the run really held. */
    heldMps: number;
}

export interface TrendComparison<Run> extends Comparison {
    /** Too small to report, where a larger "usual" change is one that the scatter could hide. */
    isSmall: boolean;
    /** The middle one of the early runs, which dates them. */
    earlyRun: Run;
    latestRun: Run;
    /** The very last dot lies far from its fellows, and was left out. */
    isLastDotOdd: boolean;
}

export interface Trend<Run> {
    dots: TrendDot<Run>[];
    /** The latest third of the runs against the earliest, or null while there are too few. */
    comparison: TrendComparison<Run> | null;
    /** How many more runs a comparison needs. */
    runsNeeded: number;
}

export interface CommonSpeed {
    speedMps: number;
    runCount: number;
}

/** A run has a dot if it held a speed within this share of the chosen one. */
const NEAR_SHARE = 0.06;
/** Runs at one belt speed differ by less than this share, as a pod tells it. */
const SAME_SHARE = 0.02;
/** Each end needs this many runs, so that one odd run is outvoted. */
const FEWEST_AT_AN_END = 3;
/** A speed is common by how long it is held, up to this much a run: one long run is no habit. */
const LONGEST_COUNTED_SECONDS = 900;
const MOST_CHOICES = 6;

const isNear = ({ speedMps }: SteadyForm, otherMps: number) =>
    Math.abs(Math.log(speedMps / otherMps)) <= NEAR_SHARE;

function pointsNear(run: RunForm, speedMps: number): SteadyForm[] {
    const near = run.filter((point) => isNear(point, speedMps));
    return isComparable(near) ? near : [];
}

/** The speeds that the runner holds, with the commonest first. */
export function commonSpeedsOf(runs: readonly RunForm[]): CommonSpeed[] {
    const choices: CommonSpeed[] = [];
    let rest = runs.flat().filter((point) => isComparable([point]));
    while (rest.length > 0 && choices.length < MOST_CHOICES) {
        const speedMps = commonestOf(rest);
        const runCount = runs.filter((run) => pointsNear(run, speedMps).length > 0).length;
        choices.push({ speedMps, runCount });
        rest = rest.filter((point) => !isNear(point, speedMps));
    }
    return choices;
}

function commonestOf(points: readonly SteadyForm[]): number {
    // Each point joins two overlapping bins, so that no speed is cut in two by a bin's edge.
    const bins = new Map<number, SteadyForm[]>();
    for (const point of points) {
        const below = Math.floor(Math.log(point.speedMps) / SAME_SHARE);
        for (const bin of [below, below + 1]) bins.set(bin, [...(bins.get(bin) ?? []), point]);
    }
    const weightOf = (bin: SteadyForm[]) =>
        sum(bin.map(({ seconds }) => Math.min(seconds, LONGEST_COUNTED_SECONDS)));
    const [commonest = []] = [...bins.values()].sort((a, b) => weightOf(b) - weightOf(a));
    return meanSpeedOf(commonest);
}

/** One figure at one speed, in each of some runs, which come oldest first. */
export function trendOf<Run extends TrendRun>(
    runs: readonly Run[],
    figure: FormFigure,
    speedMps: number,
): Trend<Run> {
    const measured = runs.map((run) => ({ run, points: run.speeds.filter((p) => p[figure]) }));
    const fit = looseFitOf(
        measured.map(({ points }) => points),
        figure,
    );
    const dots = measured.flatMap(({ run, points }) => {
        const near = pointsNear(points, speedMps);
        if (near.length === 0) return [];
        const value = Math.exp(fit.at(speedMps).value + offsetFrom(fit, near, figure));
        return { run, value, heldMps: meanSpeedOf(near) };
    });
    const judged = dots.filter(({ run }) => !run.isOtherPod);
    const runsNeeded = Math.max(0, 2 * FEWEST_AT_AN_END - judged.length);
    return { dots, runsNeeded, comparison: runsNeeded ? null : compareEnds(judged, figure, fit) };
}

function compareEnds<Run>(
    dots: readonly TrendDot<Run>[],
    figure: FormFigure,
    fit: CurveFit,
): TrendComparison<Run> | null {
    const { runScatter, smallestChange } = FIGURE_RULES[figure];
    const count = Math.max(FEWEST_AT_AN_END, Math.floor(dots.length / 3));
    const logOf = ({ value }: TrendDot<Run>) => Math.log(value);
    const thirds = [dots.slice(0, count), dots.slice(count, -count), dots.slice(-count)];
    const kept = withoutOdd(thirds, logOf, runScatter);
    const [early = [], , late = []] = kept;
    const [middle, latest] = [early[Math.floor(early.length / 2)], late.at(-1)];
    if (!middle || !latest) return null;

    const scatter = scatterWithin(
        kept.map((third) => third.map(logOf)),
        runScatter,
    );
    const heldBy = (end: TrendDot<Run>[]) => meanOfAll(end.map(({ heldMps }) => heldMps));
    const error = Math.hypot(
        scatter * Math.sqrt(1 / early.length + 1 / late.length),
        fit.between(heldBy(early), heldBy(late)).error,
    );
    const [before, after] = [meanOfAll(early.map(logOf)), meanOfAll(late.map(logOf))];
    return {
        change: Math.exp(after) - Math.exp(before),
        verdict: verdictOf(after - before, marginOf(figure, error)),
        isSmall: Math.abs(after - before) < smallestChange,
        earlyRun: middle.run,
        latestRun: latest.run,
        isLastDotOdd: latest !== dots.at(-1),
    };
}
