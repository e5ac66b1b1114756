import { hasSpeed } from '../gait';
import type { PodSample } from '../types';
import { SECOND_MS } from '../units';

/** No belt goes between a stop and this speed in so few seconds, but a runner on its rails does. */
const JUMP = { speedMps: 2, seconds: 3 };
/** A shorter stand at either end of a run is the runner seeing to the phone. */
const SHORTEST_END_STAND_MS = 45_000;

/**
 * The measured time for which the runner stood while the belt may have been running: any in the
 * middle of a run, and a long stand at either end that has a jump beside it.
 */
export function railsMsOf(samples: readonly PodSample[]): { middleMs: number; endsMs: number } {
    const speeds = samples.map(
        (sample, index) =>
            sample.podSpeedMps ?? sample.podDistanceM - (samples[index - 1]?.podDistanceM ?? 0),
    );
    const moving = speeds.map(hasSpeed);
    const [first, last] = [moving.indexOf(true), moving.lastIndexOf(true)];
    if (first < 0) return { middleMs: 0, endsMs: 0 };

    const standingMs = (from: number, to: number) => {
        let totalMs = 0;
        for (let index = from; index < to; index += 1) {
            const unmeasuredMs =
                (samples[index]?.unmeasuredMs ?? 0) - (samples[index - 1]?.unmeasuredMs ?? 0);
            if (!moving[index]) totalMs += SECOND_MS - unmeasuredMs;
        }
        return totalMs;
    };
    const atEnd = (standMs: number, beside: number[]) =>
        standMs >= SHORTEST_END_STAND_MS && Math.max(...beside) >= JUMP.speedMps ? standMs : 0;
    const before = atEnd(standingMs(0, first), speeds.slice(first, first + JUMP.seconds));
    const after = atEnd(
        standingMs(last, speeds.length),
        speeds.slice(Math.max(0, last + 1 - JUMP.seconds), last + 1),
    );
    return { middleMs: standingMs(first, last), endsMs: before + after };
}
