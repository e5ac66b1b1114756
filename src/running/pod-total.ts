import { PLAUSIBLE } from './limits';
import { SECOND_MS } from './units';

/** Allowed on top of the fastest plausible speed, since totals move in coarse steps. */
const JUMP_SLACK_M = 10;
/** A total that stays put for this long under a moving runner is stuck. */
const STUCK_AFTER_MS = 10_000;

export function isPlausibleDistance(distanceM: number, inMs: number): boolean {
    return distanceM <= (PLAUSIBLE.speedMps.max * inMs) / SECOND_MS + JUMP_SLACK_M;
}

export type TotalChange =
    | { kind: 'grew'; byM: number }
    | { kind: 'same' }
    /** The first total, a reset, a jump, or a stuck total: distance must come from speed. */
    | { kind: 'unusable' };

/** Follows the total distance that a pod sends, and judges whether it can be believed. */
export class PodTotal {
    private last: { totalM: number; changedAtMs: number } | null = null;
    private stillMs = 0;
    private isStuck = false;

    /** `movingMs` is how long the runner has moved since the packet before, or null if standing. */
    read(totalM: number, tMs: number, movingMs: number | null): TotalChange {
        const { last, isStuck } = this;
        if (last?.totalM === totalM) {
            this.stillMs = movingMs === null ? 0 : this.stillMs + movingMs;
            this.isStuck ||= this.stillMs >= STUCK_AFTER_MS;
            return { kind: this.isStuck ? 'unusable' : 'same' };
        }
        this.last = { totalM, changedAtMs: tMs };
        this.stillMs = 0;
        this.isStuck = false;
        if (last === null || isStuck) return { kind: 'unusable' };
        const byM = totalM - last.totalM;
        const isPlausible = byM > 0 && isPlausibleDistance(byM, tMs - last.changedAtMs);
        return isPlausible ? { kind: 'grew', byM } : { kind: 'unusable' };
    }
}
