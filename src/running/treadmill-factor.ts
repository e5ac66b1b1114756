import { CHANNELS, perChannel } from './channels';
import type { MotionReading, PodSample, Sample } from './types';

// The one place where a pod's own values become the treadmill's.

export function corrected(podValue: number, factor: number): number {
    return podValue * factor;
}

export const correctedOrNull = (value: number | null, factor: number) =>
    value && corrected(value, factor);

export function applyFactor(pod: PodSample, factor: number): Sample {
    const values = perChannel((channel) => {
        const { podName } = CHANNELS[channel];
        return podName === channel ? pod[podName] : correctedOrNull(pod[podName], factor);
    });
    return Object.assign(values, {
        strike: pod.strike,
        tMs: pod.tMs,
        distanceM: corrected(pod.podDistanceM, factor),
        unmeasuredMs: pod.unmeasuredMs,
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
        podSpeedMps: correctedOrNull(spare.podSpeedMps, ratio),
        podStrideCm: correctedOrNull(spare.podStrideCm, ratio),
        podTotalM: correctedOrNull(spare.podTotalM, ratio),
    };
}
