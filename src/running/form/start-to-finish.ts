import { CurveFit, UNKNOWN, errorOf } from './curve-fit';
import {
    FIGURE_RULES,
    marginOf,
    perFigure,
    verdictOf,
    withMirroredSwing,
    type Comparison,
    type FormFigure,
} from './form-figures';
import { averageForm, groupBySpeed, valuesAt } from './held-speeds';
import { scatterWithin, withoutOdd } from './scatter';
import { meanSpeedOf, type SteadyForm, type SteadyInterval, type Stretch } from './stretches';

/** The verdict "usual" means here that the figure held. */
export interface EndsComparison extends Comparison {
    /** The value at the start. The value at the finish is this and the change. */
    first: number;
}

export interface StartToFinish {
    /** The first rep against the last, or the first third of the running against the last. */
    ends: 'reps' | 'thirds';
    /** The start's speed. The finish's values are bridged to it. */
    speedMps: number;
    /** The speed that the finish really held, if it differs enough for the bridge to show. */
    bridgedFromMps: number | null;
    figures: Record<FormFigure, EndsComparison | null>;
}

type Parts = Record<'first' | 'middle' | 'last', SteadyForm[]>;

/** The steady running that each end needs. */
const FEWEST_SECONDS = { reps: 15, thirds: 60 };
/** Going from one end's speed to the other's may add this much error: under 1 ms of contact. */
const LARGEST_BRIDGE_ERROR = 0.003;
/** However well a slope is learned, the runner's own may be this far off it between two speeds. */
const SLOPE_MISFIT = 0.04;
/** Between speeds that differ by less, a bridge moves contact by under 2 ms. */
const VISIBLE_BRIDGE_SHARE = 0.015;
/** With a larger error, a real change of 3% would too often be reported as none. */
const LARGEST_ERROR = 0.009;

/** How form changed within a run, like with like, or null if that cannot be told. */
export function startToFinishOf(intervals: readonly SteadyInterval[]): StartToFinish | null {
    const thirds = thirdsOf(intervals);
    const [first = [], middle = [], last = []] = thirds.map(pointsOf);
    // Taken within thirds, or a real change would pass for scatter and hide itself.
    const scatters = perFigure((figure) => stretchScatterOf(thirds.flat(), figure));
    const found = [
        compareParts('reps', repsOf(intervals), scatters),
        compareParts('thirds', { first, middle, last }, scatters),
    ];
    // Reps too short to tell contact by give way to thirds that can.
    return found.find((one) => one?.figures.gctMs) ?? found.find(Boolean) ?? null;
}

function pointsOf(intervals: readonly (readonly Stretch[])[]): SteadyForm[] {
    return groupBySpeed(intervals).map(averageForm);
}

function repsOf(intervals: readonly SteadyInterval[]): Parts {
    const reps = intervals.filter(({ isRep }) => isRep);
    const [first, last] = [reps[0], reps.at(-1)];
    const others = intervals.filter((interval) => interval !== first && interval !== last);
    return {
        first: pointsOf([first?.stretches ?? []]),
        middle: pointsOf(others.map(({ stretches }) => stretches)),
        last: pointsOf([last?.stretches ?? []]),
    };
}

/**
 * Each interval's stretches in each third. The thirds are of the time from the first steady running
 * to the last, so that a walk to warm up or cool down is no end.
 */
function thirdsOf(intervals: readonly SteadyInterval[]): Stretch[][][] {
    const all = intervals.flatMap(({ stretches }) => stretches);
    const [fromMs, toMs] = [all[0]?.tMs ?? 0, all.at(-1)?.tMs ?? 0];
    const thirdOf = ({ tMs }: Stretch) => Math.floor((3 * (tMs - fromMs)) / (toMs - fromMs + 1));
    return [0, 1, 2].map((third) =>
        intervals.map(({ stretches }) => stretches.filter((one) => thirdOf(one) === third)),
    );
}

/** Compares the one speed of the start and the one of the finish that tell the most. */
function compareParts(
    ends: StartToFinish['ends'],
    { first, middle, last }: Parts,
    scatters: Record<FormFigure, number>,
): StartToFinish | null {
    const held = (points: SteadyForm[]) =>
        points.filter(({ seconds }) => seconds >= FEWEST_SECONDS[ends]);
    // Each part has an offset of its own, so slopes are learned within parts and hide no drift.
    const fits = perFigure((figure) =>
        [first, middle, last].reduce(
            (fit, part) => fit.with(part, UNKNOWN, scatters[figure]),
            new CurveFit(figure, meanSpeedOf(first)),
        ),
    );
    const pairs = held(first).flatMap((early) =>
        held(last).map((late) => {
            const figures = perFigure((figure) =>
                compareEnds(early, late, figure, fits[figure], scatters[figure]),
            );
            const toldCount = Object.values(figures).filter(Boolean).length;
            const seconds = Math.min(early.seconds, late.seconds);
            return { figures, toldCount, seconds, early, late };
        }),
    );
    const [best] = pairs.sort((a, b) => b.toldCount - a.toldCount || b.seconds - a.seconds);
    if (!best?.toldCount) return null;
    const { early, late, figures } = best;
    const isBridged = Math.abs(late.speedMps / early.speedMps - 1) > VISIBLE_BRIDGE_SHARE;
    return {
        ends,
        speedMps: early.speedMps,
        bridgedFromMps: isBridged ? late.speedMps : null,
        figures: withMirroredSwing(figures),
    };
}

function compareEnds(
    early: SteadyForm,
    late: SteadyForm,
    figure: FormFigure,
    fit: CurveFit,
    scatter: number,
): EndsComparison | null {
    const [first, last] = [early[figure], late[figure]];
    const bridge = fit.between(early.speedMps, late.speedMps);
    const misfit = SLOPE_MISFIT * Math.log(late.speedMps / early.speedMps);
    const error = Math.hypot(bridge.error, misfit, errorOf(early, scatter), errorOf(late, scatter));
    if (!first || !last || bridge.error > LARGEST_BRIDGE_ERROR || error > LARGEST_ERROR)
        return null;
    const share = Math.log(last / first) - bridge.value;
    const verdict = verdictOf(share, marginOf(figure, error));
    return { first, change: first * Math.expm1(share), verdict };
}

/** How far this run's stretches lie from their intervals: little on a belt, more on a road. */
function stretchScatterOf(intervals: readonly Stretch[][], figure: FormFigure): number {
    const groups = intervals.map((stretches) =>
        valuesAt(meanSpeedOf(stretches), stretches, figure).map(({ value }) => Math.log(value)),
    );
    const typical = FIGURE_RULES[figure].stretchScatter;
    return scatterWithin(
        withoutOdd(groups, (value) => value, typical),
        typical,
    );
}
