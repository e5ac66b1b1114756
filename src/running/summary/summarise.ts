import { averageSpeed } from '../gait';
import { analyseForm, type FormAnalysis } from '../form/form-analysis';
import type { PodSample, RunFigures, RunHeader, RunTotals, Workout } from '../types';
import { averagesOf, peakHrOf, strikeShares } from './averages';
import { correct } from './correction';
import { analysePace, type PaceAnalysis } from './pace-analysis';

/** All that a summary shows beyond the totals. It is stored, so opening a run reads no samples. */
export type RunAnalysis = PaceAnalysis & FormAnalysis;

export interface SavedRun {
    workout: Workout;
    analysis: RunAnalysis;
}

export type RecordedRun = RunHeader & RunTotals & Pick<Workout, 'endedAt' | 'treadmillDistanceM'>;

/** Works out a run's figures from the pod's own totals and samples. */
export function summarise(run: RecordedRun, podSamples: readonly PodSample[]): SavedRun {
    const { samples, factor, distanceM, unmeasuredMs } = correct(run, podSamples);
    const averages = averagesOf(samples);
    const figures: RunFigures = {
        distanceM,
        unmeasuredMs,
        avgSpeedMps: averageSpeed(distanceM, run.activeMs, unmeasuredMs),
        avgCadenceSpm: averages.cadenceSpm,
        avgHr: averages.hr,
        peakHr: peakHrOf(samples),
        avgStrideCm: averages.strideCm,
        avgGctMs: averages.gctMs,
        footStrike: strikeShares(samples),
        avgLegSwingMs: averages.legSwingMs,
    };
    const end = { tMs: run.activeMs, distanceM, unmeasuredMs };
    const corrected = { samples, end, pauses: [], factor };
    return {
        workout: { ...run, ...figures },
        analysis: { ...analysePace(corrected), ...analyseForm(corrected) },
    };
}
