import { isRunning, paceSeconds } from '../gait';
import type { Range } from '../limits';
import type { Sample } from '../types';
import type { Units } from '../units';
import { averagesOf, type Averages } from './averages';

export const PACE_BAND_SECONDS = 30;
const SHORTEST_BAND_SECONDS = 60;
/** "Usual" looks at this many of the latest runs, and needs at least the fewer. */
export const USUAL_RUNS: Range = { min: 3, max: 10 };

export interface PaceBand extends Averages {
    /** The band's fastest pace, in seconds for each km or mile. */
    fromPace: number;
    seconds: number;
}

export type FormFigures = Pick<Averages, 'gctMs' | 'legSwingMs'>;
export type UsualForm = Record<keyof FormFigures, Range | null>;

export function paceBandOf(speedMps: number | null, units: Units): number | null {
    const pace = paceSeconds(speedMps, units);
    return pace === null ? null : pace - (pace % PACE_BAND_SECONDS);
}

/** Form at each pace that was run for a minute or more, fastest first. */
export function paceBandsOf(samples: readonly Sample[], units: Units): PaceBand[] {
    const bands = new Map<number, Sample[]>();
    for (const sample of samples) {
        const fromPace = isRunning(sample) ? paceBandOf(sample.speedMps, units) : null;
        if (fromPace === null) continue;
        if (!bands.has(fromPace)) bands.set(fromPace, []);
        bands.get(fromPace)?.push(sample);
    }
    return [...bands]
        .filter(([, seconds]) => seconds.length >= SHORTEST_BAND_SECONDS)
        .map(([fromPace, seconds]) => ({
            fromPace,
            seconds: seconds.length,
            ...averagesOf(seconds),
        }))
        .sort((a, b) => a.fromPace - b.fromPace);
}

/** The band with form in which the run spent longest. */
export function mainPaceBand(bands: readonly PaceBand[]): PaceBand | null {
    const withForm = bands.filter((band) => band.gctMs !== null);
    return withForm.sort((a, b) => b.seconds - a.seconds)[0] ?? null;
}

/** The range of what earlier runs averaged in one pace band. */
export function usualForm(earlierRuns: readonly FormFigures[]): UsualForm {
    const rangeOf = (key: keyof FormFigures) => {
        const values = earlierRuns.flatMap((run) => run[key] ?? []);
        if (values.length < USUAL_RUNS.min) return null;
        return { min: Math.min(...values), max: Math.max(...values) };
    };
    return { gctMs: rangeOf('gctMs'), legSwingMs: rangeOf('legSwingMs') };
}
