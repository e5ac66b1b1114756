import type { MotionReading, PodSample, Sample } from './types';

// The one place where a pod's own values become the treadmill's.

export function correctedDistance(podDistanceM: number, factor: number): number {
    return podDistanceM * factor;
}

const corrected = (value: number | null, factor: number) =>
    value && correctedDistance(value, factor);

export function applyFactor(pod: PodSample, factor: number): Sample {
    const { podSpeedMps, podStrideCm, podDistanceM, ...unchanged } = pod;
    return Object.assign(unchanged, {
        speedMps: corrected(podSpeedMps, factor),
        strideCm: corrected(podStrideCm, factor),
        distanceM: correctedDistance(podDistanceM, factor),
    });
}

/** A run has one factor, so a spare pod's reading is recorded as the first pod would have read. */
export function asFirstPod(
    spare: MotionReading,
    spareFactor: number,
    firstFactor: number,
): MotionReading {
    const ratio = spareFactor / firstFactor;
    return {
        ...spare,
        podSpeedMps: corrected(spare.podSpeedMps, ratio),
        podStrideCm: corrected(spare.podStrideCm, ratio),
        podTotalM: corrected(spare.podTotalM, ratio),
    };
}
