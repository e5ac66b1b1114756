import { isMoving, isRunning } from './gait';
import { LiveAverage, averageOf } from './live-average';
import { RunRecorder } from './run-recorder';
import { SteadyValue } from './steady-value';
import { StrikeVote } from './strike-vote';
import type { MotionReading, Readings, RunEvent, RunHeader, RunTotals, Zone } from './types';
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

const STEADIED = ['speedMps', 'cadenceSpm', 'strideCm', 'gctMs', 'legSwingMs'] as const;

/** A run being recorded, with the calm view of it that the runner watches. */
export class LiveRun {
    readonly recorder: RunRecorder;
    private readonly average: LiveAverage;
    private readonly strike = new StrikeVote();
    private readonly steady = {
        speedMps: new SteadyValue(),
        cadenceSpm: new SteadyValue(),
        strideCm: new SteadyValue(),
        gctMs: new SteadyValue(),
        legSwingMs: new SteadyValue(),
    };

    constructor(
        startMs: number,
        private readonly setup: Pick<RunHeader, 'zoneSetup' | 'podFactor'>,
        earlier?: RunTotals,
    ) {
        this.recorder = new RunRecorder(startMs, setup.zoneSetup, earlier);
        this.average = new LiveAverage(this.recorder.totals());
    }

    apply(event: RunEvent): void {
        if (event.kind === 'motion') return this.takeMotion(event);
        this.recorder.apply(event);
        if (event.kind === 'form') {
            const { elapsedMs } = this.recorder;
            this.steady.gctMs.add(event.gctMs, elapsedMs);
            this.steady.legSwingMs.add(event.legSwingMs, elapsedMs);
            const counts = isRunning(this.recorder.readings());
            this.strike.add(counts ? event.strike : null, elapsedMs);
        }
    }

    view(): LiveView {
        const { zoneSetup, podFactor } = this.setup;
        const readings = this.recorder.readings();
        const totals = this.recorder.totals();
        const { hr } = readings;
        const shown = (key: (typeof STEADIED)[number], factor = 1) =>
            readings[key] === null ? null : (this.steady[key].value ?? readings[key]) * factor;
        // While paused it is the figure that would be saved.
        const avgSpeedMps = this.recorder.isPaused ? averageOf(totals) : this.average.speedMps;
        return {
            activeMs: totals.activeMs,
            distanceM: totals.podDistanceM * podFactor,
            avgSpeedMps: avgSpeedMps * podFactor,
            speedMps: shown('speedMps', podFactor),
            cadenceSpm: shown('cadenceSpm'),
            strideCm: shown('strideCm', podFactor),
            gctMs: shown('gctMs'),
            legSwingMs: shown('legSwingMs'),
            strike: readings.gctMs === null ? null : this.strike.value,
            hr,
            zone: hr === null ? null : zoneOf(hr, zoneSetup),
            zonePosition: hr === null ? null : zonePosition(hr, zoneSetup),
            isWalking: isMoving(readings) && !isRunning(readings),
            isPodLost: this.recorder.isPodLost,
        };
    }

    private takeMotion(reading: MotionReading): void {
        const { tMs, speedMps } = reading;
        this.recorder.apply({ kind: 'tick', tMs });
        const { elapsedMs } = this.recorder;
        const readings = this.recorder.readings();
        for (const key of STEADIED) if (readings[key] === null) this.steady[key].forget();
        this.steady.speedMps.add(speedMps, elapsedMs);
        this.steady.cadenceSpm.add(reading.cadenceSpm, elapsedMs);
        this.steady.strideCm.add(reading.strideCm, elapsedMs);
        this.recorder.apply(reading);
        if (speedMps !== null) this.average.take(speedMps, this.recorder.totals());
    }
}
