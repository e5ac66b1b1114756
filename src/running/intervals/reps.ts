import { ascending, quantile } from '../statistics';
import { SECOND_MS } from '../units';
import { LEAST_CHANGE_MPS, joinLevels, type Level } from './definitions';
import type { Movement } from './types';

/** An interval or a long pause, as far as telling reps goes. */
export interface Stretch extends Level {
    movement: Movement | 'paused';
}

/** Stretches `first` to `last`, at much the same effort. A rep may fade, or be nudged faster. */
export interface Effort extends Level {
    first: number;
    last: number;
}

/** An effort that is clearly faster than its sides. It has no side where the run starts or ends. */
interface Peak extends Effort {
    before: Stretch | undefined;
    after: Stretch | undefined;
}

/** One fast stretch alone is not a set of reps. */
export const FEWEST_REPS = 2;
const SHORTEST_REP_S = 10;
/** A rep is compared with the slowest of this long on either side. */
const SIDE_S = 30;
/** "Clearly faster" is this share faster, or more with a noisy pod. */
const CLEARLY = { leastShare: 0.095, mostShare: 0.22, timesNoise: 12 };
/** A slower spell that is brief, and this small a share of the running around it, ends no rep. */
const DIP = { longestS: 30, mostShare: 0.1 };
/** Lengths are alike within this share, or these seconds. */
const ALIKE = { share: 0.08, seconds: 4 };
/** A stop that is shorter than this share of the running beside it is a drink, not a recovery. */
const LEAST_REST_SHARE = 0.25;
/** Running that is no rep shows the run's easy speed if it lasts this long. */
const EASY_RUNNING_S = 60;
/** The reps' usual speed is taken high among the peaks, since some may be a warm-up. */
const REP_SPEED_QUANTILE = 0.75;
/** A run's first or last stretch is no rep if it outlasts every rep by this much. */
const LONGEST_END_REP = 1.5;

export function pausedStretch(durationMs: number): Stretch {
    return { movement: 'paused', speedMps: 0, seconds: durationMs / SECOND_MS };
}

export function isAlikeInTime(a: Level, b: Level): boolean {
    return Math.abs(a.seconds - b.seconds) <= Math.max(ALIKE.seconds, ALIKE.share * b.seconds);
}

export function isAlikeInDistance(a: Level, b: Level): boolean {
    return isAlikeInTime({ ...b, seconds: (a.seconds * a.speedMps) / b.speedMps }, b);
}

/**
 * The efforts that are reps, however few. Being faster than both sides is not enough, since any
 * easy running is faster than the stops around it.
 */
export function repsAmong(stretches: readonly Stretch[], noise: number): Effort[] {
    const share = Math.min(
        CLEARLY.mostShare,
        Math.max(CLEARLY.leastShare, noise * CLEARLY.timesNoise),
    );
    const isFaster: IsFaster = (a, b) => a - b >= Math.max(LEAST_CHANGE_MPS.large, b * share);

    const peaks = peaksOf(stretches, isFaster);
    const inner = peaks.filter(({ before, after }) => before && after);
    const easyMps = easySpeed(stretches, inner);
    const repMps = quantile(ascending(inner.map((peak) => peak.speedMps)), REP_SPEED_QUANTILE);

    const reps = peaks.filter((peak, index) => {
        if (!peak.before || !peak.after) return false;
        if (easyMps !== null && isFaster(peak.speedMps, easyMps)) return true;
        const sides = [peak.before.movement, peak.after.movement];
        const isInSet = repeats(peak, [peaks[index - 1], peaks[index + 1]]);
        if (isFaster(repMps, peak.speedMps)) return isInSet && !sides.includes('paused');
        if (sides.includes('running') || sides.every((side) => side === 'walking')) return true;
        return !sides.includes('paused') && (isInSet || hasEvenRests(peak));
    });

    // A run may start or end on a rep, which is then known by its likeness to the others.
    const isEndRep = (peak: Peak) =>
        !(peak.before && peak.after) &&
        reps.some((rep) => !isFaster(rep.speedMps, peak.speedMps)) &&
        reps.some((rep) => peak.seconds <= rep.seconds * LONGEST_END_REP) &&
        (reps.length >= FEWEST_REPS || reps.some((rep) => isAlikeInTime(peak, rep)));
    return [...reps, ...peaks.filter(isEndRep)].sort((a, b) => a.first - b.first);
}

type IsFaster = (aMps: number, bMps: number) => boolean;

function peaksOf(stretches: readonly Stretch[], isFaster: IsFaster): Peak[] {
    // Standing before the belt starts, or after it stops, is no recovery.
    const start = stretches.findIndex((stretch) => !isStop(stretch));
    let end = stretches.length;
    while (end > 0 && isStop(stretches[end - 1])) end -= 1;

    /** The slowest stretch that is near, short of any that is as fast as the effort. */
    const sideOf = (effort: Effort, from: number, step: number) => {
        let slowest: Stretch | undefined;
        for (
            let [at, seconds] = [from, 0];
            at >= start && at < end && seconds < SIDE_S;
            at += step
        ) {
            const stretch = stretches[at];
            if (!stretch) break;
            if (!slowest || stretch.speedMps < slowest.speedMps) slowest = stretch;
            if (stretch.speedMps >= effort.speedMps) break;
            seconds += stretch.seconds;
        }
        return slowest;
    };
    return bridgeDips(effortsOf(stretches, isFaster), stretches, isFaster)
        .filter((effort) => effort.seconds >= SHORTEST_REP_S && !isStop(stretches[effort.first]))
        .map((effort) => ({
            ...effort,
            before: sideOf(effort, effort.first - 1, -1),
            after: sideOf(effort, effort.last + 1, 1),
        }))
        .filter(({ speedMps, before, after }) =>
            [before, after].every((side) => !side || isFaster(speedMps, side.speedMps)),
        );
}

/** From the fastest stretch down, each takes in the neighbours that are not clearly slower. */
function effortsOf(stretches: readonly Stretch[], isFaster: IsFaster): Effort[] {
    const free = new Map(stretches.entries());
    const efforts: Effort[] = [];
    for (const [index, seed] of [...free].sort(([, a], [, b]) => b.speedMps - a.speedMps)) {
        if (!free.delete(index)) continue;
        let effort: Effort = { ...joinLevels([seed]), first: index, last: index };
        const takeIn = (at: number) => {
            const next = free.get(at);
            if (!next || isFaster(effort.speedMps, next.speedMps)) return false;
            const [first, last] = [Math.min(effort.first, at), Math.max(effort.last, at)];
            effort = { ...joinLevels([effort, next]), first, last };
            return free.delete(at);
        };
        while (takeIn(effort.first - 1) || takeIn(effort.last + 1));
        efforts.push(effort);
    }
    return efforts.sort((a, b) => a.first - b.first);
}

function bridgeDips(efforts: Effort[], stretches: readonly Stretch[], isFaster: IsFaster) {
    const bridged: Effort[] = [];
    for (const effort of efforts) {
        const [before, dip] = [bridged.at(-2), bridged.at(-1)];
        const isDip =
            before &&
            dip &&
            stretches[dip.first]?.movement === 'running' &&
            dip.seconds <
                Math.min(DIP.longestS, DIP.mostShare * (before.seconds + effort.seconds)) &&
            !isFaster(before.speedMps, effort.speedMps) &&
            !isFaster(effort.speedMps, before.speedMps);
        if (!isDip) bridged.push(effort);
        else {
            const whole = joinLevels([before, dip, effort]);
            bridged.splice(-2, 2, { ...whole, first: before.first, last: effort.last });
        }
    }
    return bridged;
}

/** The fastest that the runner kept up outside the peaks: as a rule, the warm-up. */
function easySpeed(stretches: readonly Stretch[], peaks: readonly Peak[]): number | null {
    const isInPeak = stretches.map(() => false);
    for (const { first, last } of peaks) isInPeak.fill(true, first, last + 1);
    const speeds = stretches
        .filter((s, at) => !isInPeak[at] && s.movement === 'running' && s.seconds >= EASY_RUNNING_S)
        .map((stretch) => stretch.speedMps);
    return ascending(speeds).at(-1) ?? null;
}

/** Whether the peak before or after it is as long, with a real rest in between. */
function repeats(peak: Peak, [previous, next]: (Peak | undefined)[]): boolean {
    const isTwin = (other: Peak | undefined, rest: Stretch | undefined) =>
        !!other &&
        isRestFrom(peak, rest) &&
        (isAlikeInTime(peak, other) || isAlikeInDistance(peak, other));
    return isTwin(previous, peak.before) || isTwin(next, peak.after);
}

/** The steps of a pyramid differ in length, but its rests are timed. */
function hasEvenRests(peak: Peak): boolean {
    const { before, after } = peak;
    return !!before && isRestFrom(peak, after) && isAlikeInTime(before, after);
}

function isRestFrom(peak: Peak, rest: Stretch | undefined): rest is Stretch {
    return !!rest && rest.seconds >= peak.seconds * LEAST_REST_SHARE;
}

function isStop(stretch: Stretch | undefined): boolean {
    return stretch?.movement === 'standing' || stretch?.movement === 'paused';
}
