import { formDriftOf, type FormDrift } from '../summary/form-drift';
import { paceBandsOf, type PaceBand } from '../summary/pace-bands';
import type { CorrectedRun } from '../types';
import { perUnitSystem, type Units } from '../units';

export interface FormAnalysis {
    paceBands: Record<Units, PaceBand[]>;
    drift: FormDrift | null;
}

export function analyseForm({ samples, end }: CorrectedRun): FormAnalysis {
    return {
        paceBands: perUnitSystem((units) => paceBandsOf(samples, units)),
        drift: formDriftOf(samples, end.tMs),
    };
}
