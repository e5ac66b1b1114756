import type { TFunction } from 'i18next';
import { formatDuration } from '@/format/durations';
import { textOf, type Display, type Metric } from '@/format/metric-table';
import { isWithin, type Range } from '@/running/limits';
import { MINUTE_MS, METRES_PER, SECOND_MS } from '@/running/units';

export interface Tick {
    value: number;
    text: string;
}

/** The range and the ticks' values are in stored units. */
export interface Axis {
    range: Range;
    ticks: Tick[];
}

const MOST_TICKS = 4;
/** A pace below a stroll's means nothing to a runner, and is marked only if little else is. */
const STROLL_MPS = 0.9;
const PACE_STEPS_S = [1, 2, 5, 10, 15, 30];
const TIME_STEPS_S = [10, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 14_400, 43_200];
/** Paces crowd together as they slow. Ticks start this share of the axis apart, and stay that far. */
const PACE_TICK_GAP = { first: 0.22, least: 0.17 };

/** Multiples of 1, 2 or 5 times a power of ten. */
function roundValues(range: Range, most = MOST_TICKS): number[] {
    if (!(range.max > range.min)) return [range.min];
    const power = 10 ** Math.floor(Math.log10((range.max - range.min) / most));
    const steps = [1, 2, 5, 10, 20].map((times) => times * power);
    return fewEnough(steps, range, most);
}

/** Ticks at values that are round as the runner reads them: in feet, or as a pace, if need be. */
export function metricAxis(
    metric: Metric,
    range: Range,
    display: Display,
    most = MOST_TICKS,
): Axis {
    const values =
        metric.id === 'pace'
            ? roundPaces(range, METRES_PER[display.units])
            : roundAsShown(metric, range, display, most);
    const texts = values.map((value) => textOf(metric, value, display));
    const isWhole = texts.every((text) => /\.0+$/.test(text));
    const ticks = values.map((value, index) => {
        const text = texts[index] ?? '';
        return { value, text: isWhole ? String(Number(text)) : text };
    });
    return { range, ticks };
}

export function timeAxis(durationMs: number, most: number, t: TFunction): Axis {
    const range = { min: 0, max: durationMs };
    const steps = TIME_STEPS_S.map((seconds) => seconds * SECOND_MS);
    const values = fewEnough(steps, range, most);
    // Whole minutes are plain numbers, so that they cannot be taken for paces.
    const isInMinutes = values.every((value) => value % MINUTE_MS === 0);
    const textOfTime = (value: number) => {
        if (!isInMinutes) return formatDuration(value);
        const minutes = String(value / MINUTE_MS);
        return value === values.at(-1) ? t('summary:charts.minutes', { minutes }) : minutes;
    };
    return { range, ticks: values.map((value) => ({ value, text: textOfTime(value) })) };
}

/** A range with room at both ends, so that no line or dot touches the chart's edge. */
export function padded({ min, max }: Range, share: number): Range {
    return { min: min - (max - min) * share, max: max + (max - min) * share };
}

function roundAsShown(metric: Metric, range: Range, display: Display, most: number): number[] {
    // A large value is shown with enough digits to give the metric's scale.
    const probe = 1e9;
    const scale = Number(metric.format(probe, display)) / probe;
    const shown = roundValues({ min: range.min * scale, max: range.max * scale }, most);
    return shown.map((value) => value / scale);
}

/** Pace is plotted by its speed, so that faster is higher and a crawl cannot stretch the scale. */
function roundPaces(range: Range, metres: number): number[] {
    const spanMps = range.max - range.min;
    const speedsAt = (stepS: number) => {
        const first = Math.ceil(metres / range.max / stepS);
        return Array.from({ length: 30 }, (_, index) => metres / ((first + index) * stepS));
    };
    const speeds = PACE_STEPS_S.map(speedsAt).find(
        ([first = 0, second = 0]) => first - second >= spanMps * PACE_TICK_GAP.first,
    );
    const ticks: number[] = [];
    for (const speedMps of speeds ?? speedsAt(MINUTE_MS / SECOND_MS)) {
        const gapMps = (ticks.at(-1) ?? Infinity) - speedMps;
        if (speedMps < STROLL_MPS && ticks.length > 1) break;
        if (isWithin(speedMps, range) && gapMps >= spanMps * PACE_TICK_GAP.least)
            ticks.push(speedMps);
    }
    return ticks;
}

/** The multiples, within a range, of the smallest step that gives no more than `most`. */
function fewEnough(steps: number[], range: Range, most: number): number[] {
    const countOf = (step: number) =>
        Math.floor(range.max / step) - Math.ceil(range.min / step) + 1;
    const step = steps.find((each) => countOf(each) <= most) ?? range.max - range.min;
    const first = Math.ceil(range.min / step);
    return Array.from({ length: countOf(step) }, (_, index) => (first + index) * step);
}
