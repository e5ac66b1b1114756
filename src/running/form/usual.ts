import { isWithin, type Range } from '../limits';
import { CurveFit, UNKNOWN, type Estimate } from './curve-fit';
import {
    FIGURE_RULES,
    marginOf,
    perFigure,
    verdictOf,
    withMirroredSwing,
    type Comparison,
    type FormFigure,
    type VsUsual,
} from './form-figures';
import { ODD_SCATTERS, scatterWithin, withoutOdd } from './scatter';
import { meanOverTime, meanSpeedOf, type SteadyForm } from './stretches';
import { secondsOf } from '../statistics';

/** One run's form at each speed that it held. */
export type RunForm = readonly SteadyForm[];

/** One figure against speed, as this runner usually has it. */
export interface Curve {
    fit: CurveFit;
    /** How far this runner's whole runs lie from it, as a share. */
    runScatter: number;
    /** Outside these speeds it says nothing. */
    speeds: Range;
}

export type UsualForm = Record<FormFigure, Curve | null>;

/** "Your usual" is fitted to this many of the latest runs. */
export const USUAL_RUN_COUNT = 10;
/** A curve reaches this many times above its fastest speed, and as far below its slowest. */
const REACH = 1.12;
/** About what is left of a minute at one speed, once its ends are left out. */
const SHORTEST_COMPARED_SECONDS = 40;

/** The runs must all be under one factor. */
export function usualFormOf(earlierRuns: readonly RunForm[]): UsualForm {
    return perFigure((figure) => curveOf(earlierRuns, figure));
}

function curveOf(allRuns: readonly RunForm[], figure: FormFigure): Curve | null {
    const known = allRuns.map((run) => run.filter((point) => point[figure] !== null));
    const { runs, runScatter } = withoutOddRuns(
        known.filter((run) => run.length > 0),
        figure,
    );
    if (runs.length === 0) return null;
    const speeds = runs.flat().map(({ speedMps }) => speedMps);
    return {
        fit: fitOf(runs, figure, runScatter),
        runScatter,
        speeds: { min: Math.min(...speeds) / REACH, max: Math.max(...speeds) * REACH },
    };
}

function fitOf(runs: readonly RunForm[], figure: FormFigure, runScatter: number): CurveFit {
    const start = new CurveFit(figure, meanSpeedOf(runs.flat()));
    return runs.reduce((fit, run) => fit.with(run, runScatter), start);
}

/** Lets runs differ widely, so that its slope comes mostly from within them and none can tilt it. */
export function looseFitOf(runs: readonly RunForm[], figure: FormFigure): CurveFit {
    return fitOf(runs, figure, ODD_SCATTERS * FIGURE_RULES[figure].runScatter);
}

/** The runs that agree with each other, and how closely they do. */
function withoutOddRuns(runs: readonly RunForm[], figure: FormFigure) {
    const typical = FIGURE_RULES[figure].runScatter;
    const loose = looseFitOf(runs, figure);
    const all = runs.map((run) => ({ run, offset: offsetFrom(loose, run, figure) }));
    const [kept = []] = withoutOdd([all], ({ offset }) => offset, typical);
    return {
        runs: kept.map(({ run }) => run),
        runScatter: scatterWithin([kept.map(({ offset }) => offset)], typical),
    };
}

/** By what share some running lies off a curve, on average over its time. */
export function offsetFrom(fit: CurveFit, points: RunForm, figure: FormFigure): number {
    const offsetOf = ({ [figure]: value, speedMps }: SteadyForm) =>
        value && Math.log(value) - fit.at(speedMps).value;
    return meanOverTime(points, offsetOf) ?? 0;
}

/** The logarithm of the usual value at a speed, with a run's own scatter in its error. */
export function usualAt(curve: Curve, speedMps: number): Estimate | null {
    if (!isWithin(speedMps, curve.speeds)) return null;
    const { value, error } = curve.fit.at(speedMps);
    return { value, error: Math.hypot(error, curve.runScatter) };
}

/** The usual value at one speed, and the range around it that would still be called usual. */
export function usualRangeAt(curve: Curve, figure: FormFigure, speedMps: number) {
    const usual = usualAt(curve, speedMps);
    if (!usual) return null;
    const value = Math.exp(usual.value);
    const ratio = Math.exp(marginOf(figure, usual.error));
    return { value, min: value / ratio, max: value * ratio };
}

export function isComparable(run: RunForm): boolean {
    return secondsOf(run) >= SHORTEST_COMPARED_SECONDS;
}

/** A whole run against the curves, at the speeds that it was run at. */
export function compareWithUsual(run: RunForm, usual: UsualForm): VsUsual {
    const each = perFigure((figure) => {
        const curve = usual[figure];
        return curve && compareWithCurve(run, curve, figure);
    });
    return withMirroredSwing(each);
}

function compareWithCurve(run: RunForm, curve: Curve, figure: FormFigure): Comparison | null {
    const points = run.filter((point) => point[figure] && isWithin(point.speedMps, curve.speeds));
    if (!isComparable(points)) return null;
    const { value: share, error } = curve.fit.with(points, UNKNOWN).offset;
    const mean = meanOverTime(points, (point) => point[figure]) ?? 0;
    return {
        change: mean - mean / Math.exp(share),
        verdict: verdictOf(share, marginOf(figure, Math.hypot(error, curve.runScatter))),
    };
}
