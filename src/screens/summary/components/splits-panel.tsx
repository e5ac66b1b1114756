import { AppText } from '@/components/primitives/app-text';
import { Panel } from '@/components/primitives/panel';
import { useDisplay } from '@/hooks/use-display';
import { METRICS, textOf, unitOf } from '@/format/metric-table';
import { splitBars, type Split } from '@/running/summary/splits';
import type { RunAnalysis } from '@/running/summary/summarise';
import { FigureTable, metricColumn } from './figure-table';

const UNMEASURED_MARK = '*';
/** Every run has a second or two unmeasured at its ends. */
const MARKED_FROM_MS = 5000;
/** Less than this after the last whole split is the belt running out. */
const SHORTEST_SPLIT_M = 50;

const isMarked = (split: Split) => split.unmeasuredMs >= MARKED_FROM_MS;

export function SplitsPanel({ splits: byUnits }: Pick<RunAnalysis, 'splits'>) {
    const display = useDisplay();
    const { t, units } = display;
    const splits = byUnits[units].filter((split) => split.distanceM >= SHORTEST_SPLIT_M);
    if (splits.length === 0) return null;

    const names = splits.map(
        (split, index) =>
            (split.isWhole
                ? String(index + 1)
                : textOf(METRICS.distance, split.distanceM, display)) +
            (isMarked(split) ? UNMEASURED_MARK : ''),
    );
    const valuesOf = (key: 'speedMps' | 'cadenceSpm' | 'hr' | 'gctMs') => splits.map((s) => s[key]);
    const columns = [
        { title: unitOf(METRICS.distance, display), unit: '', cells: names },
        ...metricColumn(METRICS.pace, valuesOf('speedMps'), display),
        ...metricColumn(METRICS.cadence, valuesOf('cadenceSpm'), display),
        ...metricColumn(METRICS.heartRate, valuesOf('hr'), display),
        ...metricColumn(METRICS.groundContact, valuesOf('gctMs'), display),
    ];
    return (
        <Panel testID="splits" title={t('summary:splits.title')}>
            <FigureTable columns={columns} bars={splitBars(splits)} strongColumn={1} />
            {splits.some(isMarked) && (
                <AppText variant="note" color="muted">
                    {t('summary:splits.unmeasured')}
                </AppText>
            )}
        </Panel>
    );
}
