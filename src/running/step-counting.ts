import { RUNNING_CADENCE_SPM, isMoving, stepLengthCm } from './gait';
import { PLAUSIBLE, isWithin, orMissing } from './limits';

/** Whose steps a pod's raw cadence counts. */
export const FEET = ['one', 'both'] as const;
export type Feet = (typeof FEET)[number];

const PACKETS_TO_SETTLE = 5;
/** Nobody runs this fast on so few steps, so the pod counts one foot. */
const ONE_FOOT = { cadence: { min: 1, max: 110 }, speedMps: 2 };
/** Doubling such a walker's cadence would give steps too short to be real. */
const WALKING_BOTH_FEET = { cadence: 100, speedMps: 0.5, shortestStepCm: 55 };
/** A pod's own length is believed within this share of what speed and cadence give. */
const STRIDE_TOLERANCE = 0.35;

/** Works out from a pod's packets whether its cadence counts one foot or both. */
export class FeetDetector {
    private hint: Feet | null = null;
    private streak = 0;

    /** Gives what is settled after this packet. */
    observe(settled: Feet | null, speedMps: number | null, rawCadence: number): Feet | null {
        const hint = hintFrom(speedMps ?? 0, rawCadence, settled === null);
        this.streak = hint === this.hint ? this.streak + 1 : 1;
        this.hint = hint;
        return hint !== null && this.streak >= PACKETS_TO_SETTLE ? hint : settled;
    }
}

function hintFrom(speedMps: number, rawCadence: number, isUnsettled: boolean): Feet | null {
    if (!isWithin(rawCadence, PLAUSIBLE.cadenceSpm)) return null;
    if (rawCadence >= RUNNING_CADENCE_SPM) return 'both';
    if (isWithin(rawCadence, ONE_FOOT.cadence) && speedMps >= ONE_FOOT.speedMps) return 'one';
    const isWalkingOnBothFeet =
        rawCadence >= WALKING_BOTH_FEET.cadence &&
        speedMps >= WALKING_BOTH_FEET.speedMps &&
        stepLengthCm(speedMps, 2 * rawCadence) < WALKING_BOTH_FEET.shortestStepCm;
    return isUnsettled && isWalkingOnBothFeet ? 'both' : null;
}

/** Turns a pod's raw cadence and length into steps a minute and the length of one step. */
export function countSteps(
    feet: Feet | null,
    speedMps: number | null,
    rawCadence: number,
    rawLengthCm: number | null,
): { cadenceSpm: number | null; strideCm: number | null } {
    const stepsPerCount = feet === 'both' || rawCadence >= RUNNING_CADENCE_SPM ? 1 : 2;
    const cadenceSpm = orMissing(rawCadence * stepsPerCount, PLAUSIBLE.cadenceSpm);
    if (speedMps === null || cadenceSpm === null || !isMoving({ speedMps, cadenceSpm })) {
        return { cadenceSpm, strideCm: null };
    }
    const derived = stepLengthCm(speedMps, cadenceSpm);
    const sent = rawLengthCm === null ? derived : rawLengthCm / stepsPerCount;
    const isBelievable = Math.abs(sent - derived) <= STRIDE_TOLERANCE * derived;
    return { cadenceSpm, strideCm: isBelievable ? sent : derived };
}
