import { ascending, sum } from '../statistics';
import type { Sample } from '../types';

/** The last third minus the first, at equal speed. */
export interface FormDrift {
    gctMs: number;
    cadenceSpm: number;
}

interface Second extends FormDrift {
    speedMps: number;
}

const SAME_SPEED_MPS = 0.1;
const FEWEST_SHARED_SECONDS = 120;
/**
 * A few seconds of ramp can make two thirds "share" speeds that they hardly overlap in. Their
 * mean speeds may be this many standard deviations apart before the fit becomes a guess.
 */
const WIDEST_REACH = 6;

/** How form changed from start to finish, or null if the two ends have too little in common. */
export function formDriftOf(samples: readonly Sample[], activeMs: number): FormDrift | null {
    const early = withForm(samples.filter(({ tMs }) => tMs <= activeMs / 3));
    const late = withForm(samples.filter(({ tMs }) => tMs > (activeMs * 2) / 3));
    const first = atSpeedsOf(late, early);
    const last = atSpeedsOf(early, late);
    if (Math.min(first.length, last.length) < FEWEST_SHARED_SECONDS) return null;

    const change = (key: keyof Second) => average(last, key) - average(first, key);
    // Speed's effect is fitted within each third, so that it cannot soak up the drift itself.
    const covariance = (key: keyof Second) =>
        (withSpeed(first, key) + withSpeed(last, key)) / (first.length + last.length);
    const variance = covariance('speedMps');
    const speedChange = change('speedMps');
    if (Math.abs(speedChange) > SAME_SPEED_MPS + WIDEST_REACH * Math.sqrt(variance)) return null;

    const drift = (key: keyof FormDrift) =>
        change(key) - (variance > 1e-9 ? (covariance(key) / variance) * speedChange : 0);
    return { gctMs: drift('gctMs'), cadenceSpm: drift('cadenceSpm') };
}

function withForm(samples: readonly Sample[]): Second[] {
    return samples.flatMap(({ speedMps, gctMs, cadenceSpm }) =>
        speedMps === null || gctMs === null || cadenceSpm === null
            ? []
            : { speedMps, gctMs, cadenceSpm },
    );
}

function atSpeedsOf(other: readonly Second[], seconds: readonly Second[]): Second[] {
    const distinct = (third: readonly Second[]) =>
        ascending(new Set(third.map(({ speedMps }) => speedMps)));
    const otherSpeeds = distinct(other);
    let nearest = 0;
    const shared = new Set(
        distinct(seconds).filter((speed) => {
            while ((otherSpeeds[nearest] ?? Infinity) < speed - SAME_SPEED_MPS) nearest += 1;
            return (otherSpeeds[nearest] ?? Infinity) <= speed + SAME_SPEED_MPS;
        }),
    );
    return seconds.filter(({ speedMps }) => shared.has(speedMps));
}

function average(seconds: readonly Second[], key: keyof Second): number {
    return sum(seconds.map((second) => second[key])) / seconds.length;
}

/** The sum of products of a value's and speed's distances from their means. */
function withSpeed(seconds: readonly Second[], key: keyof Second): number {
    const meanSpeed = average(seconds, 'speedMps');
    const mean = average(seconds, key);
    return sum(seconds.map((second) => (second.speedMps - meanSpeed) * (second[key] - mean)));
}
