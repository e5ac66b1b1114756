import { isMoving } from '../gait';
import { meanOf, sum } from '../statistics';
import type { Sample, StrikeShares } from '../types';

export interface Averages {
    cadenceSpm: number | null;
    strideCm: number | null;
    hr: number | null;
    gctMs: number | null;
    legSwingMs: number | null;
}

/** Samples hold stride only while moving and form only while running, so those need no filter. */
export function averagesOf(samples: readonly Sample[]): Averages {
    return {
        cadenceSpm: meanOf(samples, (sample) => (isMoving(sample) ? sample.cadenceSpm : null)),
        strideCm: meanOf(samples, (sample) => sample.strideCm),
        hr: meanOf(samples, (sample) => sample.hr),
        gctMs: meanOf(samples, (sample) => sample.gctMs),
        legSwingMs: meanOf(samples, (sample) => sample.legSwingMs),
    };
}

export function highestHr(samples: readonly Sample[]): number | null {
    return samples.reduce((highest, { hr }) => Math.max(highest, hr ?? 0), 0) || null;
}

export function strikeShares(samples: readonly Sample[]): StrikeShares | null {
    const counts = { heel: 0, mid: 0, fore: 0 };
    for (const { strike } of samples) if (strike) counts[strike] += 1;
    const known = sum(Object.values(counts));
    if (known === 0) return null;
    return { heel: counts.heel / known, mid: counts.mid / known, fore: counts.fore / known };
}
