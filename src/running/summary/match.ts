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
/** A pod is rarely out by more than this. */
const LIKELY_POD_SCALE: Range = { min: 0.9, max: 1.1 };

export type Matchable = MatchBasis & Pick<RunFacts, 'podFactor' | 'podPausedM' | 'recordedMs'>;

const mostOnBeltM = (run: MatchBasis) => run.measuredM + run.gapsM + run.standingM + run.endsM;

export function matchableDistanceM(run: Matchable): Range {
    const mostM =
        run.measuredM < SHORTEST_MATCH_M
            ? metresAt(PLAUSIBLE.speedMps.max, run.recordedMs) + run.gapsM
            : mostOnBeltM(run) * MATCH_SHARE.max;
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
    const { measuredM, gapsM, podFactor } = run;
    if (measuredM < SHORTEST_MATCH_M && consoleM >= measuredM) return podFactor;
    if (consoleM < measuredM) return (podFactor * consoleM) / measuredM;
    const beltStopped = consoleM / (measuredM + gapsM);
    const beltRanOn = consoleM / mostOnBeltM(run);
    // Nobody knows what the belt did while the runner stood, so the likelier pod is believed.
    const didRunOn = beltStopped > LIKELY_POD_SCALE.max || beltStopped * beltRanOn > 1;
    return podFactor * Math.max(1, didRunOn ? beltRanOn : beltStopped);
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
    if (consoleM > run.measuredM && doubtfulM(run, consoleM) >= allowedM)
        return { reason: 'standing' };
    const factor = matchedFactor(run, consoleM);
    return isWithin(factor, POD_FACTOR_RANGE) ? { factor } : { reason: 'tooFar' };
}

/** What the console may have counted beyond the pod. Most runners stop the belt at a run's ends. */
function doubtfulM(run: MatchBasis, consoleM: number): number {
    const isEndsUncounted =
        consoleM < mostOnBeltM(run) * LIKELY_POD_SCALE.min &&
        consoleM <= run.measuredM * LIKELY_POD_SCALE.max;
    return run.gapsM + run.standingM + (isEndsUncounted ? 0 : run.endsM);
}
