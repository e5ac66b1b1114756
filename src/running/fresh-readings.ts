import { isMoving, isRunning } from './gait';
import { HR_FRESH_MS, POD_FRESH_MS } from './limits';
import type { FormReading, HrReading, PodReading, Readings } from './types';

class Fresh<Value> {
    staleAtMs = -Infinity;
    private value: Value | null = null;

    constructor(private readonly lifeMs: number) {}

    /** A missing value is no reading, so the one before it lives out its time. */
    offer(value: Value | null, tMs: number): void {
        if (value === null) return;
        this.value = value;
        this.staleAtMs = tMs + this.lifeMs;
    }

    at(tMs: number): Value | null {
        return tMs < this.staleAtMs ? this.value : null;
    }
}

/** Remembers each sensor value until it goes stale. */
export class FreshReadings {
    readonly hr = new Fresh<number>(HR_FRESH_MS);
    private readonly speed = new Fresh<number>(POD_FRESH_MS);
    private readonly cadence = new Fresh<number>(POD_FRESH_MS);
    private readonly stride = new Fresh<number>(POD_FRESH_MS);
    private readonly form = new Fresh<FormReading>(POD_FRESH_MS);

    take(reading: PodReading | HrReading, tMs: number): void {
        if (reading.kind === 'hr') return this.hr.offer(reading.hr, tMs);
        if (reading.kind === 'form') return this.form.offer(reading, tMs);
        this.speed.offer(reading.speedMps, tMs);
        this.cadence.offer(reading.cadenceSpm, tMs);
        this.stride.offer(reading.strideCm, tMs);
    }

    at(tMs: number): Readings {
        const gait = { speedMps: this.speed.at(tMs), cadenceSpm: this.cadence.at(tMs) };
        const form = isRunning(gait) ? this.form.at(tMs) : null;
        return {
            speedMps: gait.speedMps,
            cadenceSpm: gait.cadenceSpm,
            hr: this.hr.at(tMs),
            strideCm: isMoving(gait) ? this.stride.at(tMs) : null,
            gctMs: form?.gctMs ?? null,
            strike: form?.strike ?? null,
            legSwingMs: form?.legSwingMs ?? null,
        };
    }
}
