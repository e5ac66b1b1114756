import { hasSpeed } from './gait';
import { POD_FRESH_MS } from './limits';
import { PodTotal, isPlausibleDistance } from './pod-total';
import type { MotionReading } from './types';
import { SECOND_MS } from './units';

/** A gap between packets up to this long is a slow pod, not a dropout. */
const BRIDGED_GAP_MS = 10_000;
/** At this speed a working total has to move. */
const TOTAL_MUST_MOVE_MPS = 0.5;

/** The time since the last packet. Its durations count active time only. */
interface Gap {
    fromMs: number;
    /** The last speed, which is null before the first packet. */
    speedMps: number | null;
    isFromSpeed: boolean;
    mustTotalMove: boolean;
    freshMs: number;
    silentMs: number;
    hasPause: boolean;
}

/** Turns a pod's packets into distance and unmeasured time. */
export class DistanceMeter {
    /** The pod's total grew by more than the run did, across a pause that it was silent for. */
    hasCountedThroughPause = false;
    private total = new PodTotal();
    private gap: Gap = {
        fromMs: 0,
        speedMps: null,
        isFromSpeed: false,
        mustTotalMove: false,
        freshMs: 0,
        silentMs: 0,
        hasPause: false,
    };
    /** What speed would have given, and the time lost, while the total has stayed put. */
    private held = { distanceM: 0, lostMs: 0 };
    /** Credit from packets with no total, which the next total will count again. */
    private advancedM = 0;

    constructor(
        private creditedM: number,
        private lostMs: number,
    ) {}

    get distanceM(): number {
        return this.creditedM + (this.gap.isFromSpeed ? this.atLastSpeed(this.gap.freshMs) : 0);
    }

    get unmeasuredMs(): number {
        const wasStanding = this.gap.speedMps !== null && !hasSpeed(this.gap.speedMps);
        return this.lostMs + (wasStanding ? 0 : this.gap.silentMs);
    }

    /** Counts a stretch of active time. Whole milliseconds keep the result free of tick timing. */
    run(fromMs: number, toMs: number): void {
        const freshMs = Math.max(0, Math.min(toMs, this.gap.fromMs + POD_FRESH_MS) - fromMs);
        this.gap.freshMs += freshMs;
        this.gap.silentMs += toMs - fromMs - freshMs;
    }

    forgetTotal(): void {
        this.total = new PodTotal();
    }

    pause(): void {
        this.gap.hasPause = true;
    }

    /**
     * Returns whether distance is now settled up to this packet. It is not while a total that
     * ought to move stays put, since credit for that time may still come.
     */
    take(reading: MotionReading, tMs: number, isPaused: boolean): boolean {
        const { gap } = this;
        const { podTotalM: totalM } = reading;
        if (reading.podSpeedMps === null && totalM === null) return false;

        const speedMps = reading.podSpeedMps ?? gap.speedMps;
        const mustTotalMove = (speedMps ?? 0) >= TOTAL_MUST_MOVE_MPS && !!reading.cadenceSpm;
        const gapMs = tMs - gap.fromMs;
        const isBridged = gapMs <= BRIDGED_GAP_MS && gap.speedMps !== null;
        const coveredMs = gap.freshMs + (isBridged ? gap.silentMs : 0);
        const fromSpeedM = this.atLastSpeed(coveredMs);
        const gapLostMs = isBridged ? 0 : this.unmeasuredMs - this.lostMs;
        const shownM = this.distanceM;
        const movingMs = mustTotalMove ? (gap.mustTotalMove ? coveredMs : 0) : null;
        const change = totalM === null ? null : this.total.read(totalM, tMs, movingMs);
        const isFinal = !(change?.kind === 'same' && mustTotalMove);

        this.lostMs += gapLostMs;
        if (change === null || change.kind === 'unusable') {
            this.creditedM += this.held.distanceM + fromSpeedM;
            this.advancedM =
                change === null ? this.advancedM + this.held.distanceM + fromSpeedM : 0;
        } else if (change.kind === 'grew' && (!isPaused || gap.silentMs > 0)) {
            // A pause only moves the baseline, unless this packet also ends a dropout before it.
            this.creditIncrease(change.byM, gapMs);
            // A total that catches up a packet late still covers the dropout before it.
            const coversHeld = !isPlausibleDistance(change.byM, gapMs);
            this.lostMs -= gapLostMs + (coversHeld ? this.held.lostMs : 0);
        }
        if (this.creditedM < shownM) {
            this.advancedM += shownM - this.creditedM;
            this.creditedM = shownM;
        }

        const heldM = gap.isFromSpeed ? 0 : fromSpeedM;
        this.held = isFinal
            ? { distanceM: 0, lostMs: 0 }
            : { distanceM: this.held.distanceM + heldM, lostMs: this.held.lostMs + gapLostMs };
        this.gap = {
            fromMs: tMs,
            speedMps,
            isFromSpeed: totalM === null,
            mustTotalMove,
            freshMs: 0,
            silentMs: 0,
            hasPause: isPaused,
        };
        return isFinal;
    }

    private creditIncrease(increaseM: number, gapMs: number): void {
        const { freshMs, silentMs, hasPause } = this.gap;
        const repaidM = Math.min(increaseM, this.advancedM);
        this.advancedM -= repaidM;
        const mostM =
            hasPause && gapMs >= POD_FRESH_MS ? this.atLastSpeed(freshMs + silentMs) : Infinity;
        this.hasCountedThroughPause ||= !isPlausibleDistance(increaseM - mostM, 0);
        this.creditedM += Math.min(increaseM - repaidM, mostM);
    }

    private atLastSpeed(durationMs: number): number {
        return ((this.gap.speedMps ?? 0) * durationMs) / SECOND_MS;
    }
}
