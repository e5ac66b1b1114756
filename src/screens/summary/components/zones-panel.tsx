import { Panel } from '@/components/primitives/panel';
import { useDisplay } from '@/hooks/use-display';
import { METRICS, unitOf } from '@/format/metric-table';
import { sum, wholePercentages } from '@/running/statistics';
import { ZONES, type Workout } from '@/running/types';
import { zoneStarts } from '@/running/zones';
import { ZONE_COLORS } from '@/theme/tokens';
import { FigureTable, metricColumn } from './figure-table';

export function ZonesPanel({ zoneMs, zoneSetup }: Pick<Workout, 'zoneMs' | 'zoneSetup'>) {
    const display = useDisplay();
    const { t } = display;
    const totalMs = sum(zoneMs);
    if (totalMs === 0) return null;

    const starts = zoneStarts(zoneSetup);
    const ranges = ZONES.map((_, index) => {
        const [from, next] = [starts[index - 1], starts[index]];
        if (from === undefined) return `< ${next}`;
        return next === undefined ? `${from}+` : `${from}–${Math.max(from, next - 1)}`;
    });
    const shares = wholePercentages(zoneMs.map((durationMs) => durationMs / totalMs));
    const highestFirst = <Item,>(items: readonly Item[]) => [...items].reverse();
    const columns = [
        { title: '', unit: '', cells: ZONES.map((zone) => t('metrics:zoneShort', { zone })) },
        { title: unitOf(METRICS.heartRate, display), unit: '', cells: ranges },
        ...metricColumn(METRICS.time, zoneMs, display),
        { title: t('summary:zones.share'), unit: '', cells: shares.map((share) => `${share}%`) },
    ];
    return (
        <Panel testID="zones" title={t('summary:zones.title')}>
            <FigureTable
                columns={columns.map((column) => ({
                    ...column,
                    cells: highestFirst(column.cells),
                }))}
                bars={highestFirst(zoneMs).map((durationMs) => durationMs / Math.max(...zoneMs))}
                barColors={highestFirst(ZONE_COLORS)}
            />
        </Panel>
    );
}
