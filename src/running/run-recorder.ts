import { DistanceMeter } from './distance-meter';
import { FreshReadings } from './fresh-readings';
import { hasSpeed } from './gait';
import { POD_FRESH_MS } from './limits';
import { SampleLog } from './sample-log';
import type {
    MotionReading,
    PodProgress,
    PodReadings,
    RunEvent,
    RunTotals,
    PodSample,
    ZoneSetup,
    ZoneTimes,
} from './types';
import { SECOND_MS } from './units';
import { zoneOf } from './zones';

export const NO_TOTALS: RunTotals = {
    activeMs: 0,
    podDistanceM: 0,
    podUnmeasuredMs: 0,
    zoneMs: [0, 0, 0, 0, 0],
    movedWhilePaused: false,
};

/**
 * A run as a function of its events. Ticks only ask it to catch up, so leaving them out changes
 * nothing, and the work for an event does not grow with the run.
 */
export class RunRecorder {
    private readonly fresh = new FreshReadings();
    private readonly meter: DistanceMeter;
    private readonly log: SampleLog;
    private readonly zoneMs: ZoneTimes;
    private activeMs: number;
    private movedWhilePaused: boolean;
    private paused = false;
    // These three are in elapsed time.
    private nowMs = 0;
    private lastPodPacketMs = 0;
    private lastSampleMs = -1;

    /** `earlier` carries on a run that was interrupted. */
    constructor(
        private lastEventMs: number,
        private readonly zoneSetup: ZoneSetup,
        earlier: RunTotals = NO_TOTALS,
    ) {
        this.activeMs = earlier.activeMs;
        this.zoneMs = [...earlier.zoneMs];
        this.movedWhilePaused = earlier.movedWhilePaused;
        this.meter = new DistanceMeter(earlier.podDistanceM, earlier.podUnmeasuredMs);
        this.log = new SampleLog(this.progress());
    }

    get isPaused(): boolean {
        return this.paused;
    }

    /** Time since this recorder began, pauses included. */
    get elapsedMs(): number {
        return this.nowMs;
    }

    get isPodLost(): boolean {
        return this.nowMs - this.lastPodPacketMs >= POD_FRESH_MS;
    }

    /** How long until the clock shows a new second or a sensor counts as lost. */
    get msUntilChange(): number {
        const lossesMs = [this.lastPodPacketMs + POD_FRESH_MS, this.fresh.channels.hr.staleAtMs]
            .map((atMs) => atMs - this.nowMs)
            .filter((inMs) => inMs > 0);
        return Math.min(SECOND_MS - (this.paused ? 0 : this.activeMs % SECOND_MS), ...lossesMs);
    }

    apply(event: RunEvent): void {
        // A clock that was set back counts on from its new time.
        this.advance(Math.max(0, event.tMs - this.lastEventMs));
        this.lastEventMs = event.tMs;

        switch (event.kind) {
            case 'tick':
                return;
            case 'pause':
                this.meter.pause();
                this.paused = true;
                return;
            case 'resume':
                this.paused = false;
                return;
            case 'newPod':
                return this.meter.forgetTotal();
            case 'motion':
                this.takeMotion(event);
        }
        this.fresh.take(event, this.nowMs);
        // A packet that lands exactly on a second belongs to that second's sample.
        if (this.lastSampleMs === this.nowMs) this.takeSample();
    }

    readings(): PodReadings {
        return this.fresh.at(this.nowMs);
    }

    /** The sample that would be taken now. */
    current(): PodSample {
        return Object.assign(this.readings(), this.progress());
    }

    totals(): RunTotals {
        return {
            activeMs: this.activeMs,
            podDistanceM: this.meter.distanceM,
            podUnmeasuredMs: this.meter.unmeasuredMs,
            zoneMs: [...this.zoneMs],
            movedWhilePaused: this.movedWhilePaused,
        };
    }

    /** The samples taken or revised since the last call. */
    drainSamples(): PodSample[] {
        return this.log.drain();
    }

    private advance(byMs: number): void {
        const untilMs = this.nowMs + byMs;
        while (!this.paused && this.nowMs < untilMs) {
            const stepMs = Math.min(untilMs - this.nowMs, SECOND_MS - (this.activeMs % SECOND_MS));
            this.meter.run(this.nowMs, this.nowMs + stepMs);
            this.countZoneTime(stepMs);
            this.nowMs += stepMs;
            this.activeMs += stepMs;
            if (this.activeMs % SECOND_MS === 0) this.takeSample();
        }
        this.nowMs = untilMs;
    }

    private countZoneTime(stepMs: number): void {
        const hr = this.fresh.channels.hr.at(this.nowMs);
        if (hr === null) return;
        const index = zoneOf(hr, this.zoneSetup) - 1;
        const freshMs = Math.min(stepMs, this.fresh.channels.hr.staleAtMs - this.nowMs);
        this.zoneMs[index] = (this.zoneMs[index] ?? 0) + freshMs;
    }

    private takeMotion(reading: MotionReading): void {
        const isFinal = this.meter.take(reading, this.nowMs, this.paused);
        this.log.settle(this.progress(), isFinal);
        this.lastPodPacketMs = this.nowMs;
        this.movedWhilePaused ||=
            (this.paused && hasSpeed(reading.podSpeedMps)) || this.meter.hasCountedThroughPause;
    }

    private takeSample(): void {
        this.lastSampleMs = this.nowMs;
        this.log.put(this.current());
    }

    private progress(): PodProgress {
        const { distanceM, unmeasuredMs } = this.meter;
        return { tMs: this.activeMs, podDistanceM: distanceM, unmeasuredMs };
    }
}
