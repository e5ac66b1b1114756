import { Figure } from '@/components/figure';
import { Panel } from '@/components/primitives/panel';
import { useDisplay } from '@/hooks/use-display';
import { METRICS, textOf, unitOf } from '@/format/metric-table';
import type { MetricId } from '@/model/metric-ids';
import type { Workout } from '@/running/types';
import { FigureGrid } from './figure-grid';

export function RunTotalsPanel({ workout }: { workout: Workout }) {
    const display = useDisplay();
    const { t } = display;
    const { avgSpeedMps } = workout;
    const totals = [
        ['speed', 'speed', avgSpeedMps > 0 ? avgSpeedMps : null],
        ['cadence', 'cadence', workout.avgCadenceSpm],
        ['avgHr', 'heartRate', workout.avgHr],
        ['maxHr', 'heartRate', workout.peakHr],
        ['stride', 'stride', workout.avgStrideCm],
    ] as const satisfies [string, MetricId, number | null][];
    if (totals.every(([, , value]) => value === null)) return null;
    return (
        <Panel>
            <FigureGrid>
                {totals.map(
                    ([name, id, value]) =>
                        value !== null && (
                            <Figure
                                key={name}
                                testID={`total-${name}`}
                                value={textOf(METRICS[id], value, display)}
                                unit={unitOf(METRICS[id], display)}
                                caption={t(`summary:totals.${name}`)}
                            />
                        ),
                )}
            </FigureGrid>
        </Panel>
    );
}
