import { useTranslation } from 'react-i18next';
import { ReadFailure } from '@/components/explanation';
import { SectionTitle } from '@/components/primitives/panel';
import { useRunVsUsual } from '@/hooks/use-form-history';
import { useSetting } from '@/hooks/use-stores';
import type { SavedRun } from '@/running/summary/summarise';
import { SpeedsPanel } from './speeds-panel';
import { StartToFinishPanel } from './start-to-finish-panel';
import { StrikePanel } from './strike-panel';
import { UsualPanel } from './usual-panel';

/**
 * Compares the runner only with themselves, at the same speed. Nothing here is graded. A pod that
 * sends no form gets the same for cadence and stride, under a title of their own.
 */
export function FormSection(run: SavedRun) {
    const { workout, analysis } = run;
    const { t } = useTranslation();
    const { data, error, refetch, isPending } = useRunVsUsual(run);
    const isDemoOff = useSetting(({ demoMode }) => workout.isDemo && !demoMode);
    const { speeds } = analysis.formPoints;
    const hasForm = workout.avgGctMs !== null;
    if (isPending || (!hasForm && speeds.length === 0)) return null;
    const usual = isDemoOff ? undefined : data;
    return (
        <>
            <SectionTitle title={t(hasForm ? 'form:title' : 'form:stepsTitle')} />
            {error && <ReadFailure error={error} onRetry={refetch} />}
            <UsualPanel {...{ workout, speeds, usual, isDemoOff }} />
            <SpeedsPanel speeds={speeds} usual={usual} />
            {analysis.startToFinish && <StartToFinishPanel {...analysis.startToFinish} />}
            {workout.footStrike && (
                <StrikePanel
                    shares={workout.footStrike}
                    speeds={speeds}
                    overTime={analysis.strikeOverTime}
                    activeMs={workout.activeMs}
                />
            )}
        </>
    );
}
