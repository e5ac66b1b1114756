import { hasSpeed, isMoving } from '../gait';
import type { Range } from '../limits';
import { ascending, median, quantile } from '../statistics';
import type { Sample } from '../types';
import { SECOND_MS } from '../units';

interface SeriesRule {
    /** Null makes a gap: a dropout or a stop is never drawn as zero. */
    valueOf(sample: Sample): number | null;
    /** The scale is at least this tall, so that a steady run looks steady. */
    smallestSpan: number;
}

const SERIES_RULES = {
    speedMps: { valueOf: (s) => (hasSpeed(s.speedMps) ? s.speedMps : null), smallestSpan: 0.6 },
    cadenceSpm: { valueOf: (s) => (isMoving(s) ? s.cadenceSpm : null), smallestSpan: 20 },
    hr: { valueOf: (s) => s.hr, smallestSpan: 20 },
    strideCm: { valueOf: (s) => s.strideCm, smallestSpan: 20 },
    gctMs: { valueOf: (s) => s.gctMs, smallestSpan: 40 },
    legSwingMs: { valueOf: (s) => s.legSwingMs, smallestSpan: 40 },
} satisfies Record<string, SeriesRule>;

export type SeriesKey = keyof typeof SERIES_RULES;

export interface Series {
    /** One for each step of the run. */
    points: (number | null)[];
    scale: Range;
    /** The lowest and highest values, strays aside. */
    extent: Range;
}

/** Every series has the same steps, so one index reads one moment off all of them. */
export interface RunSeries {
    stepMs: number;
    series: Partial<Record<SeriesKey, Series>>;
}

/** About one for each point of a phone's width. */
const MOST_POINTS = 300;
/** A value that lasts for no more than this many seconds is a stray. */
const STRAY_SECONDS = 2;
/** A gap this long shows however thin the series is. */
const VISIBLE_GAP_SECONDS = 10;
/** The scale covers all but this share at each end, and those too if they are near. */
const OUTER_SHARE = 0.02;
const NEAR_SPANS = 1;

/** The active time that a point stands for: the middle of its step. */
export function momentOf(index: number, stepMs: number): number {
    return index * stepMs + (stepMs + SECOND_MS) / 2;
}

export function seriesOf(samples: readonly Sample[]): RunSeries {
    const step = Math.max(1, Math.ceil(samples.length / MOST_POINTS));
    const series: RunSeries['series'] = {};
    for (const key of Object.keys(SERIES_RULES) as SeriesKey[]) {
        const { valueOf, smallestSpan } = SERIES_RULES[key];
        const values = withoutStrays(samples.map(valueOf));
        const points = thin(values, step);
        if (points.every((point) => point === null)) continue;
        const sorted = ascending(values.filter((value) => value !== null));
        const extent = { min: quantile(sorted, 0), max: quantile(sorted, 1) };
        series[key] = { points, extent, scale: scaleOf(sorted, extent, smallestSpan) };
    }
    return { stepMs: step * SECOND_MS, series };
}

/** A running median: it removes spikes and leaves the edges of an interval where they are. */
function withoutStrays(values: readonly (number | null)[]): (number | null)[] {
    return values.map((value, index) => {
        if (value === null) return null;
        const near = values.slice(Math.max(0, index - STRAY_SECONDS), index + STRAY_SECONDS + 1);
        return median(near.filter((other) => other !== null));
    });
}

/** Each pair of points keeps its stretch's low and high, in order, so that intervals survive. */
function thin(values: readonly (number | null)[], step: number): (number | null)[] {
    const points: (number | null)[] = [];
    const presentFrom = (start: number) =>
        values.slice(start, start + step).filter((value) => value !== null);
    const isMostlyThere = (present: number[], start: number) =>
        present.length * 2 > Math.min(step, values.length - start);

    for (let start = 0; start < values.length; start += 2 * step) {
        const [left, right] = [presentFrom(start), presentFrom(start + step)];
        const both = [...left, ...right];
        const [low, high] = [Math.min(...both), Math.max(...both)];
        const [first, second] = both.indexOf(low) < both.indexOf(high) ? [low, high] : [high, low];
        points.push(isMostlyThere(left, start) ? rounded(first) : null);
        if (start + step >= values.length) break;
        points.push(isMostlyThere(right, start + step) ? rounded(second) : null);
    }

    let gapLength = 0;
    values.forEach((value, index) => {
        gapLength = value === null ? gapLength + 1 : 0;
        if (gapLength !== VISIBLE_GAP_SECONDS) return;
        points[Math.floor((index - VISIBLE_GAP_SECONDS / 2) / step)] = null;
    });
    return points;
}

/** Finer than any display, and a third of the size when stored. */
function rounded(value: number): number {
    return Number(value.toPrecision(5));
}

function scaleOf(sorted: readonly number[], extent: Range, smallestSpan: number): Range {
    const [low, high] = [quantile(sorted, OUTER_SHARE), quantile(sorted, 1 - OUTER_SHARE)];
    const reach = Math.max(high - low, smallestSpan) * NEAR_SPANS;
    const min = extent.min >= low - reach / 2 ? extent.min : low;
    const max = extent.max <= high + reach ? extent.max : high + reach;
    const padding = Math.max(0, smallestSpan - (max - min)) / 2;
    return { min: Math.max(0, min - padding), max: max + padding };
}
