import { secondsOf, median } from '../statistics';
import { FIGURE_RULES, perFigure, type FormFigure } from './form-figures';
import { meanOverTime, meanSpeedOf, type SteadyForm, type Stretch } from './stretches';

/** Intervals nearer than 0.35 km/h are one belt speed, as a pod tells it. */
const SAME_SPEED_MPS = 0.35 / 3.6;
/** A run with more speeds than this has its nearest ones joined. */
const MOST_SPEEDS = 12;
/** A stretch this many scatters from its fellows is a stumble, or a reading that stuck. */
const STRAY_SCATTERS = 5;
/** More of a speed's time than this is no stumble: the runner really ran in two ways. */
const MOST_STRAY_SHARE = 0.15;

/**
 * Joins the intervals that were run at one speed, slowest first. Whole intervals are sorted, never
 * seconds, so that a pod's noise can neither cut one speed in two nor pass for a change of speed.
 */
export function groupBySpeed(intervals: readonly (readonly Stretch[])[]): Stretch[][] {
    const groups = intervals
        .filter((stretches) => stretches.length > 0)
        .map(groupOf)
        .sort((a, b) => a.speedMps - b.speedMps);
    while (groups.length > 1) {
        const gaps = groups.slice(1).map((next, at) => next.speedMps - (groups[at]?.speedMps ?? 0));
        const nearest = Math.min(...gaps);
        if (nearest >= SAME_SPEED_MPS && groups.length <= MOST_SPEEDS) break;
        const at = gaps.indexOf(nearest);
        groups.splice(at, 2, groupOf(groups.slice(at, at + 2).flatMap((one) => one.stretches)));
    }
    return groups.map(({ stretches }) => stretches);
}

function groupOf(stretches: readonly Stretch[]) {
    return { stretches: [...stretches], speedMps: meanSpeedOf(stretches) };
}

/** The average form of stretches at one speed. */
export function averageForm(stretches: readonly Stretch[]): SteadyForm {
    const speedMps = meanSpeedOf(stretches);
    const averageOf = (figure: FormFigure) => {
        const known = valuesAt(speedMps, stretches, figure);
        const middle = median(known.map(({ value }) => value));
        const reach = middle * STRAY_SCATTERS * FIGURE_RULES[figure].stretchScatter;
        const near = known.filter(({ value }) => Math.abs(value - middle) <= reach);
        const areStraysFew = secondsOf(near) >= secondsOf(known) * (1 - MOST_STRAY_SHARE);
        return meanOverTime(areStraysFew ? near : known, ({ value }) => value);
    };
    return { ...perFigure(averageOf), speedMps, seconds: secondsOf(stretches) };
}

/** What each stretch would have read at a speed very near its own, by a typical runner's slope. */
export function valuesAt(speedMps: number, stretches: readonly Stretch[], figure: FormFigure) {
    const { slope } = FIGURE_RULES[figure];
    return stretches.flatMap(({ [figure]: value, seconds, speedMps: ownSpeedMps }) =>
        value === null ? [] : { value: value * (speedMps / ownSpeedMps) ** slope, seconds },
    );
}
