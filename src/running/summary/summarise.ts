import { averageSpeed } from '../gait';
import type { RunFigures, RunHeader, RunTotals, Sample, Workout } from '../types';
import { METRES_PER, perUnitSystem, type Units } from '../units';
import { averagesOf, highestHr, strikeShares } from './averages';
import { correct } from './correction';
import { formDriftOf, type FormDrift } from './form-drift';
import { paceBandsOf, type PaceBand } from './pace-bands';
import { seriesOf, type RunSeries } from './series';
import { splitsOf, type Split } from './splits';

/** All that a summary shows beyond the totals. It is stored, so opening a run reads no samples. */
export interface RunAnalysis {
    charts: RunSeries;
    splits: Record<Units, Split[]>;
    paceBands: Record<Units, PaceBand[]>;
    drift: FormDrift | null;
}

export interface SavedRun {
    workout: Workout;
    analysis: RunAnalysis;
}

export type RecordedRun = RunHeader & RunTotals & Pick<Workout, 'endedAt' | 'treadmillDistanceM'>;

/** Works out a run's figures from the pod's own totals and samples. */
export function summarise(run: RecordedRun, podSamples: readonly Sample[]): SavedRun {
    const { samples, distanceM, unmeasuredMs } = correct(run, podSamples);
    const averages = averagesOf(samples);
    const figures: RunFigures = {
        distanceM,
        unmeasuredMs,
        avgSpeedMps: averageSpeed(distanceM, run.activeMs, unmeasuredMs),
        avgCadenceSpm: averages.cadenceSpm,
        avgHr: averages.hr,
        maxHr: highestHr(samples),
        avgStrideCm: averages.strideCm,
        avgGctMs: averages.gctMs,
        footStrike: strikeShares(samples),
        avgLegSwingMs: averages.legSwingMs,
    };
    const end = { tMs: run.activeMs, distanceM, unmeasuredMs };
    return {
        workout: { ...run, ...figures },
        analysis: {
            charts: seriesOf(samples),
            splits: perUnitSystem((units) => splitsOf(samples, end, METRES_PER[units])),
            paceBands: perUnitSystem((units) => paceBandsOf(samples, units)),
            drift: formDriftOf(samples, run.activeMs),
        },
    };
}
