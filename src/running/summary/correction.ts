import { POD_FACTOR_RANGE, clampTo, isWithin, type Range } from '../limits';
import { applyFactor } from '../treadmill-factor';
import type { MotionReading, PodSample, Workout } from '../types';

/** The pod's own values, and what the runner has said about them. */
export type Correctable = Pick<
    Workout,
    'activeMs' | 'podDistanceM' | 'podUnmeasuredMs' | 'podFactor' | 'treadmillDistanceM'
>;

/** The console's distance may be this share of the pod's. */
const MATCH_SHARE: Range = { min: 0.5, max: 2 };
/** Less shows as no distance, and there is nothing to scale. */
const SHORTEST_MATCH_M = 10;
/** The console's rounding weighs too much in a shorter run. */
const SHORTEST_CALIBRATION_M = 1000;

export function canMatch({ podDistanceM }: Correctable): boolean {
    return podDistanceM >= SHORTEST_MATCH_M;
}

export function matchableDistanceM({ podDistanceM }: Correctable): Range {
    return { min: podDistanceM * MATCH_SHARE.min, max: podDistanceM * MATCH_SHARE.max };
}

export function scaleMotion(motion: MotionReading, scale: number): MotionReading {
    const { podSpeedMps, podStrideCm, podTotalM } = motion;
    return {
        ...motion,
        podSpeedMps: podSpeedMps && podSpeedMps * scale,
        podStrideCm: podStrideCm && podStrideCm * scale,
        podTotalM: podTotalM && podTotalM * scale,
    };
}

/**
 * A pod that is silent from Start may be asleep on a foot that has not moved yet. The wait counts
 * as running only as far as the console's distance exceeds what the rest of the run accounts for.
 */
function waitBeforeRunningMs(run: Correctable, matchedM: number, samples: readonly PodSample[]) {
    const silentMs = samples.find((sample) => sample.podSpeedMps !== null)?.unmeasuredMs ?? 0;
    const msPerMetre = (run.activeMs - run.podUnmeasuredMs) / (run.podDistanceM * run.podFactor);
    return clampTo(run.activeMs - matchedM * msPerMetre, { min: 0, max: silentMs });
}

/**
 * Applies the treadmill's distance, or else the pod's factor. It always starts from the pod's own
 * values, so corrections never compound. The console counts through dropouts, so in a matched run
 * unmeasured time first takes its share of the distance, and then the rest is scaled.
 */
export function correct(run: Correctable, podSamples: readonly PodSample[]) {
    const { treadmillDistanceM: matchedM, podDistanceM, podUnmeasuredMs } = run;
    const isMatched = matchedM !== null;
    const waitMs = isMatched ? waitBeforeRunningMs(run, matchedM, podSamples) : 0;
    const gapMetresPerMs = isMatched ? matchedM / (run.activeMs - waitMs) : 0;
    const gapShareM = (unmeasuredMs: number) => Math.max(0, unmeasuredMs - waitMs) * gapMetresPerMs;
    const scale = isMatched
        ? (matchedM - gapShareM(podUnmeasuredMs)) / podDistanceM
        : run.podFactor;
    return {
        factor: scale,
        distanceM: matchedM ?? podDistanceM * scale,
        unmeasuredMs: isMatched ? 0 : podUnmeasuredMs,
        samples: podSamples.map((sample) => ({
            ...applyFactor(sample, scale),
            distanceM: sample.podDistanceM * scale + gapShareM(sample.unmeasuredMs),
            unmeasuredMs: isMatched ? 0 : sample.unmeasuredMs,
        })),
    };
}

/** The factor that a matched run suggests for its pod, if the run was clean enough to trust. */
export function suggestedPodFactor(
    run: Correctable & Pick<Workout, 'movedWhilePaused'>,
): number | null {
    if (run.treadmillDistanceM === null || run.treadmillDistanceM < SHORTEST_CALIBRATION_M) {
        return null;
    }
    const factor = run.treadmillDistanceM / run.podDistanceM;
    const isClean = run.podUnmeasuredMs === 0 && !run.movedWhilePaused;
    return isClean && isWithin(factor, POD_FACTOR_RANGE) ? factor : null;
}
