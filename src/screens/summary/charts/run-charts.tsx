import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/primitives/app-text';
import { SectionTitle } from '@/components/primitives/panel';
import { METRICS } from '@/format/metric-table';
import type { RunSeries } from '@/running/summary/series';
import type { Workout } from '@/running/types';
import { SeriesChart } from './series-chart';

/** Pace is plotted by its speed, so faster is higher and a crawl cannot stretch the scale. */
const CHARTS = [
    { key: 'speedMps', metric: METRICS.pace, average: 'avgSpeedMps' },
    { key: 'cadenceSpm', metric: METRICS.cadence, average: 'avgCadenceSpm' },
    { key: 'strideCm', metric: METRICS.stride, average: 'avgStrideCm' },
    { key: 'gctMs', metric: METRICS.groundContact, average: 'avgGctMs' },
    { key: 'legSwingMs', metric: METRICS.legSwing, average: 'avgLegSwingMs' },
    { key: 'hr', metric: METRICS.heartRate, average: 'avgHr' },
] as const;

/** Touching any chart reads that moment off all of them. */
export function RunCharts({ workout, charts }: { workout: Workout; charts: RunSeries }) {
    const { t } = useTranslation();
    const [cursor, setCursor] = useState<number | null>(null);
    if (Object.keys(charts.series).length === 0) return null;
    return (
        <>
            <SectionTitle title={t('summary:charts.title')} />
            <AppText variant="note" color="muted">
                {t('summary:charts.hint')}
            </AppText>
            {CHARTS.map(({ key, metric, average }) => {
                const series = charts.series[key];
                return (
                    series && (
                        <SeriesChart
                            key={key}
                            seriesKey={key}
                            series={series}
                            metric={metric}
                            average={workout[average]}
                            activeMs={workout.activeMs}
                            stepMs={charts.stepMs}
                            cursor={cursor}
                            onCursor={setCursor}
                        />
                    )
                );
            })}
        </>
    );
}
