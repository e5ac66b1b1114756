import { averageSpeed, hasSpeed, isMoving, isRunning } from './gait';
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
    private readonly strike = new StrikeVote();
    private readonly steady = {
        speedMps: new SteadyValue(),
        cadenceSpm: new SteadyValue(),
        strideCm: new SteadyValue(),
        gctMs: new SteadyValue(),
        legSwingMs: new SteadyValue(),
    };
    /** The totals as of the last packet that brought distance up to date. */
    private measured: RunTotals;

    constructor(
        startMs: number,
        private readonly setup: Pick<RunHeader, 'zoneSetup' | 'podFactor'>,
        earlier?: RunTotals,
    ) {
        this.recorder = new RunRecorder(startMs, setup.zoneSetup, earlier);
        this.measured = this.recorder.totals();
    }

    apply(event: RunEvent): void {
        if (event.kind === 'motion') return this.takeMotion(event);
        this.recorder.apply(event);
        if (event.kind === 'form') {
            this.steady.gctMs.add(event.gctMs);
            this.steady.legSwingMs.add(event.legSwingMs);
            const counts = isRunning(this.recorder.readings());
            this.strike.add(counts ? event.strike : null, this.recorder.elapsedMs);
        }
    }

    view(): LiveView {
        const { zoneSetup, podFactor } = this.setup;
        const readings = this.recorder.readings();
        const totals = this.recorder.totals();
        const { podDistanceM, activeMs, podUnmeasuredMs } = this.isAwaitingDistance(
            readings,
            totals,
        )
            ? this.measured
            : totals;
        const { hr } = readings;
        const shown = (key: (typeof STEADIED)[number], factor = 1) =>
            readings[key] === null ? null : (this.steady[key].value ?? readings[key]) * factor;
        const distanceM = podDistanceM * podFactor;
        return {
            activeMs: totals.activeMs,
            distanceM,
            avgSpeedMps: averageSpeed(distanceM, activeMs, podUnmeasuredMs),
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
        this.recorder.apply({ kind: 'tick', tMs: reading.tMs });
        const before = this.recorder.readings();
        for (const key of STEADIED) if (before[key] === null) this.steady[key].forget();
        this.steady.speedMps.add(reading.speedMps);
        this.steady.cadenceSpm.add(reading.cadenceSpm);
        this.steady.strideCm.add(reading.strideCm);
        this.recorder.apply(reading);
        const totals = this.recorder.totals();
        if (!this.isAwaitingDistance(before, totals)) this.measured = totals;
    }

    /** Time runs on between a pod's totals, so an average taken then would sag and spring back. */
    private isAwaitingDistance({ speedMps }: Readings, { podDistanceM }: RunTotals): boolean {
        const isUnderWay = hasSpeed(speedMps) && !this.recorder.isPaused;
        return isUnderWay && podDistanceM === this.measured.podDistanceM;
    }
}
