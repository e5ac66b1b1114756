import type { PodProgress, PodSample } from './types';

const measuredMs = ({ tMs, unmeasuredMs }: PodProgress) => tMs - unmeasuredMs;

/**
 * Holds only the samples that may still change, so memory stays flat. A sample is handed out when
 * it is taken, and again if a later packet revises it; the one with the same `tMs` is replaced.
 */
export class SampleLog {
    private open: PodSample[] = [];
    private changed = new Map<number, PodSample>();

    constructor(private settled: PodProgress) {}

    put(sample: PodSample): void {
        if (this.open.at(-1)?.tMs === sample.tMs) this.open.pop();
        if (sample.tMs > this.settled.tMs) this.open.push(sample);
        this.changed.set(sample.tMs, sample);
    }

    /** Spreads the distance since the last settlement evenly over the measured time in between. */
    settle(now: PodProgress, isFinal: boolean): void {
        if (!isFinal && (this.open.at(-1)?.unmeasuredMs ?? 0) <= now.unmeasuredMs) return;
        const from = this.settled;
        const spanMs = measuredMs(now) - measuredMs(from);
        this.open = this.open.map((sample) => {
            const unmeasuredMs = Math.min(sample.unmeasuredMs, now.unmeasuredMs);
            const share = spanMs > 0 ? (sample.tMs - unmeasuredMs - measuredMs(from)) / spanMs : 1;
            const spreadM = from.podDistanceM + (now.podDistanceM - from.podDistanceM) * share;
            const podDistanceM = isFinal
                ? Math.min(spreadM, now.podDistanceM)
                : sample.podDistanceM;
            if (podDistanceM === sample.podDistanceM && unmeasuredMs === sample.unmeasuredMs)
                return sample;
            const revised = { ...sample, podDistanceM, unmeasuredMs };
            this.changed.set(sample.tMs, revised);
            return revised;
        });
        if (!isFinal) return;
        this.open = [];
        this.settled = now;
    }

    /** The samples taken or revised since the last call. */
    drain(): PodSample[] {
        const samples = [...this.changed.values()];
        this.changed = new Map();
        return samples;
    }
}
