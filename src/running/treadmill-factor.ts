import type { PodSample, Sample } from './types';

/** The one place where a pod's own values become the treadmill's. */
export function applyFactor(pod: PodSample, factor: number): Sample {
    const { podSpeedMps, podStrideCm, podDistanceM, ...unchanged } = pod;
    return {
        ...unchanged,
        speedMps: podSpeedMps && podSpeedMps * factor,
        strideCm: podStrideCm && podStrideCm * factor,
        distanceM: podDistanceM * factor,
    };
}
