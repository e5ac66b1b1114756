import { useTranslation } from 'react-i18next';
import { DemoBadge } from '@/components/demo-badge';
import { ReadFailure } from '@/components/explanation';
import { Page } from '@/components/page';
import { SectionTitle } from '@/components/primitives/panel';
import { NoRunsYet, RunCard } from '@/components/run-card';
import { useRecentRuns, useWeek } from '@/hooks/use-stored-runs';
import { useRunState, useSetting } from '@/hooks/use-stores';
import { RunInProgress } from './components/run-in-progress';
import { SensorChips } from './components/sensor-chips';
import { StartControl } from './components/start-control';
import { WeekOverview } from './components/week-overview';

export function HomePage() {
    const { t } = useTranslation();
    const isDemo = useSetting((settings) => settings.demoMode);
    const isIdle = useRunState(({ phase }) => phase === 'idle');
    const week = useWeek();
    const recent = useRecentRuns();
    const error = week.error ?? recent.error;
    return (
        <Page kind="tab" title={t('common:tabs.index')} trailing={isDemo && <DemoBadge />}>
            {!week.isPending && (
                <>
                    {week.data && <WeekOverview week={week.data} />}
                    <SensorChips />
                    {isIdle ? <StartControl /> : <RunInProgress />}
                    <SectionTitle title={t('home:recent')} />
                </>
            )}
            {error && (
                <ReadFailure error={error} onRetry={() => [week.refetch(), recent.refetch()]} />
            )}
            {recent.data?.length === 0 && <NoRunsYet />}
            {recent.data?.map((run) => (
                <RunCard key={run.id} run={run} />
            ))}
        </Page>
    );
}
