import { factorOffer, type NoFactorReason } from '@/running/summary/match';
import type { Workout } from '@/running/types';
import type { RunLibrary } from './run-library';

/** Factors are shown to three decimals, and a smaller change is none. */
const LEAST_FACTOR_CHANGE = 0.0005;

/** What follows a match or its undoing: a factor for the pod's future runs, or why there is none. */
export type FactorQuestion =
    | { kind: 'offer' | 'undoFactor'; factor: number }
    | { kind: 'none'; reason: NoFactorReason | 'agrees' };

interface PodFactors {
    factorOf(podId: string): number;
    setFactor(podId: string, factor: number): void;
}

/** Matches a run to the treadmill's console, and keeps its pod's factor in step. */
export class TreadmillMatch {
    constructor(
        private readonly library: RunLibrary,
        private readonly pods: PodFactors,
    ) {}

    /** Null undoes the match. */
    async match(runId: string, consoleM: number | null): Promise<FactorQuestion | null> {
        await this.library.matchTreadmill(runId, consoleM);
        const run = (await this.library.peek(runId))?.workout;
        if (!run?.matchBasis) return null;
        if (consoleM === null) return this.undoQuestion(run);
        const offer = factorOffer({ ...run, ...run.matchBasis }, consoleM);
        // A match that is corrected may no longer support the factor that it set.
        if ('reason' in offer) return this.undoQuestion(run) ?? { kind: 'none', ...offer };
        const isNew = Math.abs(offer.factor - this.pods.factorOf(run.podId)) >= LEAST_FACTOR_CHANGE;
        return isNew ? { kind: 'offer', ...offer } : { kind: 'none', reason: 'agrees' };
    }

    /** The run remembers the factor before its own, so that undoing its match can offer that back. */
    async setFactor(runId: string, to: number): Promise<void> {
        const run = (await this.library.peek(runId))?.workout;
        if (!run) return;
        const from = this.undoQuestion(run)?.factor ?? this.pods.factorOf(run.podId);
        await this.library.noteFactorChange(runId, from === to ? null : { from, to });
        this.pods.setFactor(run.podId, to);
    }

    private undoQuestion({ podId, factorChange }: Workout) {
        if (factorChange?.to !== this.pods.factorOf(podId)) return null;
        return { kind: 'undoFactor', factor: factorChange.from } as const;
    }
}
