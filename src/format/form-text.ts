import type { TFunction } from 'i18next';
import type { Range } from '@/running/limits';
import type { FormDrift } from '@/running/summary/form-drift';
import { PACE_BAND_SECONDS } from '@/running/summary/pace-bands';
import { formatMinutes } from './durations';

/** A smaller change is within what a pod can tell apart: it counts cadence in steps of two. */
const NOTICEABLE = { gctMs: 2, cadenceSpm: 2 };

export function paceBandText(fromPace: number): string {
    return `${formatMinutes(fromPace)}–${formatMinutes(fromPace + PACE_BAND_SECONDS)}`;
}

export function usualText({ min, max }: Range, t: TFunction): string {
    return t('summary:usual.range', { min: Math.round(min), max: Math.round(max) });
}

/** What changed from start to finish, in one sentence that passes no judgement. */
export function driftSentence(drift: FormDrift | null, t: TFunction): string {
    if (!drift) return t('summary:drift.cannot');
    const ms = Math.round(Math.abs(drift.gctMs));
    const spm = Math.round(Math.abs(drift.cadenceSpm));
    const contact = ms < NOTICEABLE.gctMs ? 'same' : drift.gctMs > 0 ? 'longer' : 'shorter';
    const steps = spm < NOTICEABLE.cadenceSpm ? 'same' : drift.cadenceSpm > 0 ? 'higher' : 'lower';
    const cadence = t(`summary:drift.cadence.${steps}`, { spm });
    return t(`summary:drift.${contact}`, { ms, cadence });
}
