import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/primitives/app-text';
import { Panel, SectionTitle } from '@/components/primitives/panel';
import { METRICS } from '@/format/metric-table';
import type { SavedRun } from '@/running/summary/summarise';
import { SeriesChart, type ChartedMetric } from './series-chart';

/** Every chart but pace, which leads the summary. */
export function RunCharts(run: SavedRun) {
    const { t } = useTranslation();
    const { workout, analysis } = run;
    const all: ChartedMetric[] = [
        { channel: 'cadenceSpm', metric: METRICS.cadence, average: workout.avgCadenceSpm },
        { channel: 'strideCm', metric: METRICS.stride, average: workout.avgStrideCm },
        { channel: 'gctMs', metric: METRICS.groundContact, average: workout.avgGctMs },
        { channel: 'legSwingMs', metric: METRICS.legSwing, average: workout.avgLegSwingMs },
        { channel: 'hr', metric: METRICS.heartRate, average: workout.avgHr },
    ];
    const charts = all.flatMap((chart) => {
        const series = analysis.charts.series[chart.channel];
        return series ? { ...chart, series } : [];
    });
    if (charts.length === 0) return null;
    return (
        <>
            <SectionTitle title={t('summary:charts.title')} />
            <AppText variant="note" color="muted">
                {t('summary:charts.hint')}
            </AppText>
            {charts.map((chart) => (
                <Panel key={chart.channel}>
                    <SeriesChart {...run} {...chart} />
                </Panel>
            ))}
        </>
    );
}
