import type { CorrectedRun } from '../types';
import { METRES_PER, perUnitSystem, type Units } from '../units';
import { seriesOf, type RunSeries } from './series';
import { splitsOf, type Split } from './splits';

export interface PaceAnalysis {
    charts: RunSeries;
    splits: Record<Units, Split[]>;
}

export function analysePace({ samples, end }: CorrectedRun): PaceAnalysis {
    return {
        charts: seriesOf(samples),
        splits: perUnitSystem((units) => splitsOf(samples, end, METRES_PER[units])),
    };
}
