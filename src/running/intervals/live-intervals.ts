import { hasSpeed } from '../gait';
import { median } from '../statistics';
import type { Progress, Sample } from '../types';
import { SECOND_MS } from '../units';
import {
    LEAST_CHANGE_MPS,
    SMALL_CHANGE_HELD_S,
    endsInterval,
    isChange,
    leastChangeMps,
    meanSpeed,
    movementOf,
    noiseOf,
    shortestIntervalS,
    type Level,
} from './definitions';
import { pausedStretch, repsAmong, type Stretch } from './reps';
import type { LiveInterval, Movement } from './types';

type Mark = Pick<Progress, 'tMs' | 'distanceM'>;

interface OpenInterval {
    from: Mark;
    /** 1 while the belt is still speeding up, -1 while it slows, and 0 once it has settled. */
    ramp: number;
    /** The latest speeds: of the ramp, and then only of what has been held since. */
    speeds: number[];
    /** All that has been held, for a rep's pace. */
    heldM: number;
    heldS: number;
}

/** A large change shows once it has lasted this long, which a stray reading does not. */
const LARGE_CHANGE_S = 4;
/** A small one is looked for over these spans. A noisy pod needs the longer. */
const SMALL_CHANGE_S = [SMALL_CHANGE_HELD_S, 2 * SMALL_CHANGE_HELD_S];
/** A ramp is over when one span of seconds gains less than this on the span before. */
const SETTLING = { spanS: 5, gainMps: 0.03 };
/** Walking, running and standing are named by the most of this many seconds. */
const MOVEMENT_S = 5;
/** Only this much is remembered, so that a second's work stays flat. */
const KEPT = { intervalS: 150, noiseS: 300, stretches: 30 };

/**
 * Follows the interval that the runner is in. A new one starts as soon as the speed has clearly
 * left the old one, and is counted from when it began to.
 */
export class LiveIntervals {
    private open: OpenInterval;
    /** The interval before, which carries on if this one proves to be a stumble. */
    private previous: OpenInterval | null = null;
    private readonly closed: Stretch[] = [];
    private readonly marks: Mark[] = [];
    private readonly speeds: number[] = [];
    private readonly movements: Movement[] = [];
    private movement: Movement | null = null;
    private lastRep: LiveInterval['lastRep'] = null;
    private noise = noiseOf([]);

    /** A run that was interrupted starts from where it had come to. */
    constructor(private now: Mark = { tMs: 0, distanceM: 0 }) {
        this.open = opened(now);
    }

    get current(): LiveInterval {
        const { tMs, distanceM } = this.open.from;
        const { movement, lastRep } = this;
        return { fromMs: tMs, fromDistanceM: distanceM, movement, lastRep };
    }

    /** Takes each active second once, in order. */
    add(sample: Sample): void {
        const before = this.now;
        this.now = { tMs: sample.tMs, distanceM: sample.distanceM };
        if (sample.speedMps === null) return;
        keep(this.marks, before, KEPT.intervalS);
        keep(this.speeds, sample.speedMps, KEPT.noiseS);
        keep(this.open.speeds, sample.speedMps, KEPT.intervalS);
        this.noise = noiseOf(this.speeds);
        this.follow(sample.speedMps);
        this.nameMovement(movementOf(sample));
        if (this.open.heldS < SMALL_CHANGE_HELD_S) this.findLastRep();
    }

    /** Call when the run carries on, with how long it was paused. */
    resume(durationMs: number): void {
        if (!endsInterval({ durationMs })) return;
        this.close(this.now);
        keep(this.closed, pausedStretch(durationMs), KEPT.stretches);
        this.open = opened(this.now);
        this.previous = null;
    }

    private follow(speedMps: number): void {
        const { open } = this;
        if (open.ramp === 0) {
            open.heldM += speedMps;
            open.heldS += 1;
        }
        if (this.undoStumble()) return;
        const change = this.largeChange() ?? (open.ramp === 0 ? this.smallChange() : null);
        if (change) this.begin(change.fromMps, change.toMps);
        else if (open.ramp !== 0) this.settle();
    }

    private largeChange() {
        const { speeds, ramp } = this.open;
        const earlier = speeds.slice(0, -LARGE_CHANGE_S);
        if (earlier.length < LARGE_CHANGE_S) return null;
        // On a ramp only a turn back is a change, so it is measured from the furthest point.
        const fromMps = ramp === 0 ? median(earlier) : furthest(earlier, ramp);
        const latest = speeds.slice(-LARGE_CHANGE_S);
        const direction = ramp === 0 ? Math.sign(meanSpeed(latest) - fromMps) : -ramp;
        const toMps = direction > 0 ? Math.min(...latest) : Math.max(...latest);
        const leastMps = leastChangeMps(
            { speedMps: fromMps, seconds: earlier.length },
            { speedMps: toMps, seconds: LARGE_CHANGE_S },
            this.noise,
        );
        return (toMps - fromMps) * direction >= leastMps ? { fromMps, toMps } : null;
    }

    private smallChange() {
        const { speeds } = this.open;
        for (const seconds of SMALL_CHANGE_S) {
            if (speeds.length < seconds + SMALL_CHANGE_HELD_S) break;
            const from = typical(speeds.slice(0, -seconds));
            const to = { speedMps: meanSpeed(speeds.slice(-seconds)), seconds };
            // The mean alone would be moved by a spike, and the median alone by a brief wander.
            if ([to, typical(speeds.slice(-seconds))].every((l) => isChange(from, l, this.noise)))
                return { fromMps: from.speedMps, toMps: to.speedMps };
        }
        return null;
    }

    private begin(fromMps: number, toMps: number): void {
        const { open } = this;
        const changed = open.speeds.slice(-secondsSinceLeaving(open.speeds, fromMps, toMps));
        const from = this.marks.at(-changed.length) ?? this.now;
        open.speeds = open.speeds.slice(0, -changed.length);
        if (open.ramp === 0) {
            open.heldM -= meanSpeed(changed) * changed.length;
            open.heldS -= changed.length;
        }
        const isLasting = from.tMs - open.from.tMs >= shortestIntervalS(fromMps) * SECOND_MS;
        this.previous = isLasting ? open : null;
        if (isLasting) this.close(from);
        // What was too brief to be an interval is the start of this one.
        this.open = opened(isLasting ? from : open.from, Math.sign(toMps - fromMps), changed);
    }

    private settle(): void {
        const { open } = this;
        const { spanS, gainMps } = SETTLING;
        if (open.speeds.length < 2 * spanS) return;
        const latest = open.speeds.slice(-spanS);
        const gainedMps = meanSpeed(latest) - meanSpeed(open.speeds.slice(-2 * spanS, -spanS));
        // Well short of the furthest point, the belt has turned back and not settled.
        if (gainedMps * open.ramp > gainMps || Math.abs(gainedMps) > LEAST_CHANGE_MPS.small) return;
        const heldM = meanSpeed(latest) * spanS;
        this.open = { from: open.from, ramp: 0, speeds: latest, heldM, heldS: spanS };
    }

    private undoStumble(): boolean {
        const { previous, open } = this;
        const speedMps = open.speeds.at(-1) ?? 0;
        const away = open.speeds.slice(0, -1);
        if (!previous || open.ramp === 0 || away.length >= shortestIntervalS(median(away)))
            return false;
        const isBack = Math.abs(speedMps - heldSpeed(previous)) < LEAST_CHANGE_MPS.large / 2;
        if (!isBack || !isChange(typical(away), typical(previous.speeds), this.noise)) return false;
        this.closed.pop();
        this.open = previous;
        this.previous = null;
        return true;
    }

    private close(at: Mark): void {
        const stretch = this.stretchUntil(at);
        if (stretch) keep(this.closed, stretch, KEPT.stretches);
    }

    private stretchUntil({ tMs }: Mark): Stretch | null {
        const { open } = this;
        if (open.speeds.length === 0 || tMs <= open.from.tMs) return null;
        const speedMps = heldSpeed(open);
        const movement = movementOf({ speedMps, cadenceSpm: null });
        return { speedMps, movement, seconds: (tMs - open.from.tMs) / SECOND_MS };
    }

    private nameMovement(movement: Movement): void {
        keep(this.movements, movement, MOVEMENT_S);
        const votes = this.movements.filter((other) => other === movement).length;
        if (votes > this.movements.length / 2) this.movement = movement;
    }

    private findLastRep(): void {
        const now = this.stretchUntil(this.now);
        if (!now || this.closed.length === 0) return;
        // Standing now is a recovery, not the run's end, so some running is taken to follow it.
        const sequel = hasSpeed(now.speedMps) ? [] : [{ ...now, movement: 'walking' as const }];
        const rep = repsAmong([...this.closed, now, ...sequel], this.noise)
            .filter(({ last }) => last < this.closed.length)
            .at(-1);
        if (rep) this.lastRep = { durationMs: rep.seconds * SECOND_MS, speedMps: rep.speedMps };
    }
}

/** A run starts, and carries on after a pause, with the belt coming up to speed. */
function opened(from: Mark, ramp = 1, speeds: number[] = []): OpenInterval {
    return { from, ramp, speeds, heldM: 0, heldS: 0 };
}

function heldSpeed({ heldM, heldS, speeds, ramp }: OpenInterval): number {
    if (heldS > 0) return heldM / heldS;
    return ramp === 0 ? median(speeds) : furthest(speeds, ramp);
}

function typical(speeds: readonly number[]): Level {
    return { speedMps: median(speeds), seconds: speeds.length };
}

/** The fastest or slowest of the speeds but one, since one may be a stray. */
function furthest(speeds: readonly number[], direction: number): number {
    const sorted = [...speeds].sort((a, b) => (b - a) * direction);
    return sorted[1] ?? sorted[0] ?? 0;
}

/** How many of the latest speeds, taken together, are best explained as off the old level. */
function secondsSinceLeaving(speeds: readonly number[], fromMps: number, toMps: number): number {
    const marginMps = Math.min(Math.abs(toMps - fromMps), LEAST_CHANGE_MPS.large) / 2;
    const direction = Math.sign(toMps - fromMps);
    let [best, highest, total] = [1, 0, 0];
    for (let seconds = 1; seconds < speeds.length; seconds += 1) {
        total += ((speeds.at(-seconds) ?? 0) - fromMps) * direction - marginMps;
        if (total > highest) [best, highest] = [seconds, total];
    }
    return best;
}

function keep<Item>(items: Item[], item: Item, most: number): void {
    items.push(item);
    if (items.length > most) items.shift();
}
