import { CHANNELS, CHANNEL_NAMES, perChannel } from './channels';
import { isMoving, isRunning } from './gait';
import { LiveAverage, averageOf } from './live-average';
import { RunRecorder } from './run-recorder';
import { SteadyValue } from './steady-value';
import { StrikeVote } from './strike-vote';
import { applyFactor } from './treadmill-factor';
import type { Readings, RunEvent, RunHeader, RunTotals, Sample, Zone } from './types';
import { zoneOf, zonePosition } from './zones';

/** What the tiles and the notification show: steadied, and with the pod's factor applied. */
export interface LiveView extends Readings {
    activeMs: number;
    distanceM: number;
    avgSpeedMps: number;
    zone: Zone | null;
    /** From 0 to 1 across the five zones. */
    zonePosition: number | null;
    isWalking: boolean;
    isPodLost: boolean;
}

const STEADIED = CHANNEL_NAMES.filter((channel) => CHANNELS[channel].isSteadied);

/** A run being recorded, with the calm view of it that the runner watches. */
export class LiveRun {
    readonly recorder: RunRecorder;
    private readonly average: LiveAverage;
    private readonly strike = new StrikeVote();
    private readonly steady = perChannel(() => new SteadyValue());

    constructor(
        startMs: number,
        private readonly setup: Pick<RunHeader, 'zoneSetup' | 'podFactor'>,
        earlier?: RunTotals,
    ) {
        this.recorder = new RunRecorder(startMs, setup.zoneSetup, earlier);
        this.average = new LiveAverage(this.recorder.totals());
    }

    apply(event: RunEvent): void {
        if (event.kind !== 'motion' && event.kind !== 'form') return this.recorder.apply(event);
        this.recorder.apply({ kind: 'tick', tMs: event.tMs });
        const before = this.now();
        this.recorder.apply(event);
        const now = this.now();
        const { elapsedMs } = this.recorder;
        for (const channel of STEADIED) {
            if (before[channel] === null) this.steady[channel].forget();
            if (CHANNELS[channel].from === event.kind)
                this.steady[channel].add(now[channel], elapsedMs);
        }
        if (event.kind === 'form') this.strike.add(now.strike, elapsedMs);
        else if (event.podSpeedMps !== null)
            this.average.take(event.podSpeedMps, this.recorder.totals());
    }

    view(): LiveView {
        const { zoneSetup, podFactor } = this.setup;
        const now = this.now();
        const { hr } = now;
        // While paused it is the figure that would be saved.
        const avgSpeedMps = this.recorder.isPaused
            ? averageOf(this.recorder.totals())
            : this.average.speedMps;
        return {
            ...perChannel((channel) =>
                now[channel] === null ? null : (this.steady[channel].value ?? now[channel]),
            ),
            activeMs: now.tMs,
            distanceM: now.distanceM,
            avgSpeedMps: avgSpeedMps * podFactor,
            strike: now.gctMs === null ? null : this.strike.value,
            zone: hr === null ? null : zoneOf(hr, zoneSetup),
            zonePosition: hr === null ? null : zonePosition(hr, zoneSetup),
            isWalking: isMoving(now) && !isRunning(now),
            isPodLost: this.recorder.isPodLost,
        };
    }

    private now(): Sample {
        return applyFactor(this.recorder.current(), this.setup.podFactor);
    }
}
