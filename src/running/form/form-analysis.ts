import type { Interval } from '../intervals/types';
import { formDriftOf, type FormDrift } from '../summary/form-drift';
import { paceBandsOf, type PaceBand } from '../summary/pace-bands';
import type { CorrectedRun, StrikeShares } from '../types';
import { perUnitSystem, type Units } from '../units';
import { formPointsOf, type FormPoints } from './form-points';
import { startToFinishOf, type StartToFinish } from './start-to-finish';
import { steadyIntervalsOf } from './stretches';
import { strikeOverTime } from './strike-over-time';

export interface FormAnalysis {
    paceBands: Record<Units, PaceBand[]>;
    drift: FormDrift | null;
    formPoints: FormPoints;
    startToFinish: StartToFinish | null;
    strikeOverTime: (StrikeShares | null)[];
}

/** What a run says about form by itself. How it compares with other runs is worked out on reading. */
export function analyseForm(run: CorrectedRun, intervals: readonly Interval[]): FormAnalysis {
    const steady = steadyIntervalsOf(run, intervals);
    return {
        paceBands: perUnitSystem((units) => paceBandsOf(run.samples, units)),
        drift: formDriftOf(run.samples, run.end.tMs),
        formPoints: formPointsOf(steady, run.factor),
        startToFinish: startToFinishOf(steady),
        strikeOverTime: strikeOverTime(run.samples),
    };
}
