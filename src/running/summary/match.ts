import { PLAUSIBLE, POD_FACTOR_RANGE, isWithin, type Range } from '../limits';
import type { MatchBasis, RunFacts } from '../types';
import { metresAt } from '../units';

/** The console's distance may be from this share of the pod's to this many times all it can hold. */
const MATCH_SHARE: Range = { min: 0.5, max: 2 };
/** Less shows as no distance, and there is nothing to scale. */
const SHORTEST_MATCH_M = 10;
const LONGEST_MATCH_M = 500_000;
/** The console's rounding weighs too much in a shorter run. */
const SHORTEST_CALIBRATION_M = 1000;
/** A factor is only as good as the run's gaps are small. */
const LARGEST_GAP_SHARE = 0.02;
/** A pod is rarely out by more. If the runner stood, the belt running on is the likelier cause. */
const LIKELY_POD_ERROR = 1.1;

export type Matchable = MatchBasis & Pick<RunFacts, 'podFactor' | 'podPausedM' | 'recordedMs'>;

export function matchableDistanceM(run: Matchable): Range {
    const mostM =
        run.measuredM < SHORTEST_MATCH_M
            ? metresAt(PLAUSIBLE.speedMps.max, run.recordedMs) + run.gapsM
            : (run.measuredM + run.gapsM + run.standingM) * MATCH_SHARE.max;
    return {
        min: Math.max(SHORTEST_MATCH_M, run.measuredM * MATCH_SHARE.min),
        max: Math.min(LONGEST_MATCH_M, Math.max(SHORTEST_MATCH_M, mostM)),
    };
}

/**
 * The factor that explains the console's distance with the least change to the pod's. It starts
 * from the pod's own values, so matches never compound.
 */
export function matchedFactor(run: Matchable, consoleM: number): number {
    const { measuredM, gapsM, standingM, podFactor } = run;
    if (measuredM < SHORTEST_MATCH_M && consoleM >= measuredM) return podFactor;
    if (consoleM < measuredM) return (podFactor * consoleM) / measuredM;
    const didBeltRunOn = consoleM > (measuredM + gapsM) * LIKELY_POD_ERROR;
    const mostM = measuredM + gapsM + (didBeltRunOn ? standingM : 0);
    return podFactor * Math.max(1, consoleM / mostM);
}

export type NoFactorReason = 'tooShort' | 'gaps' | 'standing' | 'tooFar';

/** The factor that a match offers for the pod's future runs, or why it offers none. */
export function factorOffer(
    run: Matchable,
    consoleM: number,
): { factor: number } | { reason: NoFactorReason } {
    const allowedM = run.measuredM * LARGEST_GAP_SHARE;
    if (consoleM < SHORTEST_CALIBRATION_M) return { reason: 'tooShort' };
    if (run.podPausedM === null || run.gapsM >= allowedM) return { reason: 'gaps' };
    if (consoleM > run.measuredM && run.gapsM + run.standingM >= allowedM)
        return { reason: 'standing' };
    const factor = matchedFactor(run, consoleM);
    return isWithin(factor, POD_FACTOR_RANGE) ? { factor } : { reason: 'tooFar' };
}
