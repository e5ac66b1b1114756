import { clampTo, type Range } from '../limits';
import { agreesWithSpeed } from './gap';

/** A total is judged over this distance: the least, or more once it has shown coarser steps. */
const FAIR_STRETCH_M: Range = { min: 30, max: 200 };
const STEPS_IN_A_STRETCH = 1.5;

/** Follows a pod's distance counter. One found wrong is ignored until it agrees with speed again. */
export class PodTotal {
    fairStretchM = FAIR_STRETCH_M.min;
    private lastM: number | null = null;
    /** While it is ignored: what it and speed have each counted. */
    private trial: { increaseM: number; fromSpeedM: number } | null = null;

    get isBelieved(): boolean {
        return this.lastM !== null && this.trial === null;
    }

    /** How much it has grown, or null if it is not believed. A packet may leave it out. */
    increaseTo(totalM: number | null): number | null {
        return this.lastM === null || this.trial ? null : (totalM ?? this.lastM) - this.lastM;
    }

    /** `fromSpeedM` is what speed gives since the packet before. */
    take(totalM: number | null, fromSpeedM: number): void {
        const stepM = totalM === null ? 0 : totalM - (this.lastM ?? totalM);
        this.lastM = totalM ?? this.lastM;
        const { trial } = this;
        if (!trial) return;
        trial.increaseM += stepM;
        trial.fromSpeedM += fromSpeedM;
        if (stepM === 0 || trial.fromSpeedM < FAIR_STRETCH_M.min) return;
        if (!agreesWithSpeed(trial.increaseM, trial.fromSpeedM)) return this.distrust();
        this.trial = null;
        this.fairStretchM = clampTo(stepM * STEPS_IN_A_STRETCH, FAIR_STRETCH_M);
    }

    distrust(): void {
        this.trial = { increaseM: 0, fromSpeedM: 0 };
    }
}
