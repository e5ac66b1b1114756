import { averageSpeed, hasSpeed } from './gait';
import { clampTo } from './limits';
import type { RunTotals } from './types';
import { SECOND_MS } from './units';

/** A total that moves in steps is off by up to about a stride. */
const MOST_SLACK_M = 3;
/** With each packet, so that one odd step is forgotten in a minute or two. */
const SLACK_FADE = 0.98;

const measuredMsOf = (totals: RunTotals) => totals.activeMs - totals.podUnmeasuredMs;

export const averageOf = (totals: RunTotals) =>
    averageSpeed(totals.podDistanceM, totals.activeMs, totals.podUnmeasuredMs);

/**
 * The run's average speed, fit to watch. Time runs evenly but distance comes in steps, so their
 * plain ratio sags and springs back with every packet. This one is taken only as distance arrives.
 */
export class LiveAverage {
    private shown: number | null;
    private lastSpeedMps: number | null = null;
    /** Running time before the pod's first packet, for which there is no distance. */
    private leadInMs = 0;
    /** How unevenly this pod's total moves. A change within it is not shown. */
    private slackM = 0;

    constructor(private last: RunTotals) {
        this.shown = last.podDistanceM > 0 ? averageOf(last) : null;
    }

    get speedMps(): number {
        return this.shown ?? 0;
    }

    /** A pod packet's speed, and the totals with that packet counted. */
    take(speedMps: number, totals: RunTotals): void {
        const gainM = totals.podDistanceM - this.last.podDistanceM;
        const sinceMs = measuredMsOf(totals) - measuredMsOf(this.last);
        const { lastSpeedMps } = this;
        if (gainM === 0 && hasSpeed(speedMps) && hasSpeed(lastSpeedMps)) return;
        this.last = totals;
        this.lastSpeedMps = speedMps;

        if (lastSpeedMps === null) {
            if (hasSpeed(speedMps)) this.leadInMs = sinceMs;
        } else {
            const [before, now] = [lastSpeedMps * sinceMs, speedMps * sinceMs];
            const even = { min: Math.min(before, now), max: Math.max(before, now) };
            const oddM = Math.abs(gainM - clampTo(gainM * SECOND_MS, even) / SECOND_MS);
            // A total runs ahead by about as much as it falls behind.
            this.slackM = Math.max(this.slackM * SLACK_FADE, Math.min(2 * oddM, MOST_SLACK_M));
        }

        this.shown ??= speedMps;
        const seconds = (measuredMsOf(totals) - this.leadInMs) / SECOND_MS;
        if (seconds <= 0) return;
        this.shown = clampTo(this.shown, {
            min: (totals.podDistanceM - this.slackM) / seconds,
            max: (totals.podDistanceM + this.slackM) / seconds,
        });
    }
}
