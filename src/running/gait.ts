import { METRES_PER, SECOND_MS, type Units } from './units';

/** Slower than this is standing. */
const MOVING_SPEED_MPS = 0.3;
/** Fewer steps a minute than this is walking. */
export const RUNNING_CADENCE_SPM = 130;

export interface Gait {
    speedMps: number | null;
    cadenceSpm: number | null;
}

export function hasSpeed(speedMps: number | null): speedMps is number {
    return speedMps !== null && speedMps >= MOVING_SPEED_MPS;
}

export function isMoving({ speedMps, cadenceSpm }: Gait): boolean {
    return hasSpeed(speedMps) && cadenceSpm !== null && cadenceSpm > 0;
}

export function isRunning({ speedMps, cadenceSpm }: Gait): boolean {
    return hasSpeed(speedMps) && cadenceSpm !== null && cadenceSpm >= RUNNING_CADENCE_SPM;
}

export function stepLengthCm(speedMps: number, cadenceSpm: number): number {
    return (speedMps * 60 * 100) / cadenceSpm;
}

/** Whole seconds for each km or mile, or null when standing. */
export function paceSeconds(speedMps: number | null, units: Units): number | null {
    return hasSpeed(speedMps) ? Math.round(METRES_PER[units] / speedMps) : null;
}

export function measuredMsOf({ tMs, unmeasuredMs }: { tMs: number; unmeasuredMs: number }): number {
    return tMs - unmeasuredMs;
}

export function averageSpeed(distanceM: number, activeMs: number, unmeasuredMs: number): number {
    const measuredMs = activeMs - unmeasuredMs;
    return measuredMs > 0 ? (distanceM * SECOND_MS) / measuredMs : 0;
}
