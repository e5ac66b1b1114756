import { sum } from '../statistics';
import { FIGURE_RULES, type FormFigure } from './form-figures';
import { STRETCH_SECONDS, type SteadyForm } from './stretches';

/** A share, or the logarithm of a value, with its standard error. */
export interface Estimate {
    value: number;
    error: number;
}

/** A scatter so wide that the data alone decides. */
export const UNKNOWN = 1;
/** How far form at one speed lies from a smooth curve, however long that speed is held. */
const SPEED_SCATTER = 0.003;
/** The place of the latest group's offset among the terms. */
const OFFSET = 3;

/** The standard error of an average over some steady running, as a share. */
export function errorOf({ seconds }: { seconds: number }, stretchScatter: number): number {
    return Math.hypot(SPEED_SCATTER, stretchScatter * Math.sqrt(STRETCH_SECONDS / seconds));
}

const dot = (a: readonly number[], b: readonly number[]) =>
    sum(a.map((value, at) => value * (b[at] ?? 0)));

/**
 * Fits log(figure) = level + slope × x + bend × x² + offset, where x is the logarithm of speed.
 * Points come in groups, such as runs, and each group has an offset of its own.
 *
 * It is Bayesian least squares, taken a point at a time. It starts from a typical runner's slope
 * and leaves it only as far as real differences of speed show, so one run at one speed is enough
 * for a curve, and every answer comes with an error that grows away from the speeds seen.
 */
export class CurveFit {
    private terms: number[];
    private covariance: number[][];

    constructor(
        private readonly figure: FormFigure,
        private readonly centreMps: number,
    ) {
        const { slope, slopeSpread, bendSpread } = FIGURE_RULES[figure];
        const spreads = [10 * UNKNOWN, slopeSpread, bendSpread, 0];
        this.terms = [0, slope, 0, 0];
        this.covariance = spreads.map((spread, row) =>
            spreads.map((_, column) => (row === column ? spread ** 2 : 0)),
        );
    }

    /** A new fit that also holds a group of points, whose offset is expected within `scatter`. */
    with(
        points: readonly SteadyForm[],
        scatter: number,
        stretchScatter = FIGURE_RULES[this.figure].stretchScatter,
    ): CurveFit {
        const fit = new CurveFit(this.figure, this.centreMps);
        fit.terms = this.terms.map((term, at) => (at === OFFSET ? 0 : term));
        fit.covariance = this.covariance.map((cells, row) =>
            cells.map((cell, column) => {
                if (row === OFFSET && column === OFFSET) return scatter ** 2;
                return row === OFFSET || column === OFFSET ? 0 : cell;
            }),
        );
        for (const point of points) {
            const value = point[this.figure];
            const variance = errorOf(point, stretchScatter) ** 2;
            if (value) fit.learn([...this.basis(point.speedMps), 1], Math.log(value), variance);
        }
        return fit;
    }

    /** The logarithm of the figure at a speed. */
    at(speedMps: number): Estimate {
        return this.estimate(this.basis(speedMps));
    }

    /** By what share the figure changes from one speed to another. */
    between(fromMps: number, toMps: number): Estimate {
        const from = this.basis(fromMps);
        return this.estimate(this.basis(toMps).map((weight, at) => weight - (from[at] ?? 0)));
    }

    /** By what share the latest group lies off the curve. */
    get offset(): Estimate {
        return this.estimate([0, 0, 0, 1]);
    }

    private basis(speedMps: number): number[] {
        const x = Math.log(speedMps / this.centreMps);
        return [1, x, x * x];
    }

    private estimate(weights: readonly number[]): Estimate {
        const spread = this.covariance.map((row) => dot(weights, row));
        return { value: dot(weights, this.terms), error: Math.sqrt(dot(weights, spread)) };
    }

    private learn(weights: readonly number[], observed: number, variance: number): void {
        const spread = this.covariance.map((row) => dot(weights, row));
        const gains = spread.map((part) => part / (dot(weights, spread) + variance));
        const surprise = observed - dot(weights, this.terms);
        this.terms = this.terms.map((term, at) => term + (gains[at] ?? 0) * surprise);
        this.covariance = this.covariance.map((cells, row) =>
            cells.map((cell, column) => cell - (gains[row] ?? 0) * (spread[column] ?? 0)),
        );
    }
}
