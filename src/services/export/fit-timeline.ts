import type { CorrectedRun } from '@/running/types';
import { SECOND_MS } from '@/running/units';

/** Active time between two pauses. */
export interface TimedSpan {
    fromMs: number;
    toMs: number;
    /** All the time that was paused before it. */
    pausedMs: number;
}

/** Cuts a run at its pauses. A pause at the very end leaves no span after it. */
export function spansOf({ pauses, end }: CorrectedRun): TimedSpan[] {
    let span: TimedSpan = { fromMs: 0, toMs: end.tMs, pausedMs: 0 };
    const spans = [span];
    for (const { atMs, durationMs } of pauses) {
        if (atMs >= end.tMs) break;
        // A paused run that the app died in has two pauses at one moment.
        if (atMs > span.fromMs || spans.length === 1) {
            span.toMs = atMs;
            span = { fromMs: atMs, toMs: end.tMs, pausedMs: span.pausedMs };
            spans.push(span);
        }
        span.pausedMs += durationMs;
    }
    return spans;
}

/** The time paused before a moment of active time. A pause at that very moment comes after it. */
export function pausedBefore(spans: readonly TimedSpan[], tMs: number): number {
    return spans.find((span) => tMs <= span.toMs)?.pausedMs ?? 0;
}

/**
 * Whole seconds since Start, as FIT's timestamps are. The two parts are rounded apart, so that no
 * two records share a second and the timer events add up to the active time.
 */
export function secondsSinceStart(tMs: number, pausedMs: number): number {
    return Math.round(tMs / SECOND_MS) + Math.round(pausedMs / SECOND_MS);
}
