import { Figure } from '@/components/figure';
import { AppText } from '@/components/primitives/app-text';
import { Panel } from '@/components/primitives/panel';
import { useDisplay } from '@/hooks/use-display';
import { factorText } from '@/format/device-text';
import { formatDuration } from '@/format/durations';
import { METRICS, textOf, unitOf } from '@/format/metric-table';
import { hasSpeed } from '@/running/gait';
import type { MetricId } from '@/model/metric-ids';
import type { Workout } from '@/running/types';
import { SECOND_MS } from '@/running/units';
import { FigureGrid } from './figure-grid';

export function RunTotalsPanel({ workout }: { workout: Workout }) {
    const display = useDisplay();
    const { t } = display;
    const { avgSpeedMps, unmeasuredMs, podFactor } = workout;
    const totals = [
        ['duration', 'time', workout.activeMs],
        ['pace', 'pace', hasSpeed(avgSpeedMps) ? avgSpeedMps : null],
        ['speed', 'speed', avgSpeedMps > 0 ? avgSpeedMps : null],
        ['cadence', 'cadence', workout.avgCadenceSpm],
        ['avgHr', 'heartRate', workout.avgHr],
        ['maxHr', 'heartRate', workout.peakHr],
        // A run with form shows its stride there.
        ['stride', 'stride', workout.avgGctMs === null ? workout.avgStrideCm : null],
    ] as const satisfies [string, MetricId, number | null][];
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
            {unmeasuredMs >= SECOND_MS && (
                <AppText variant="note" color="muted">
                    {t('summary:unmeasured', { time: formatDuration(unmeasuredMs) })}
                </AppText>
            )}
            {podFactor !== 1 && workout.treadmillDistanceM === null && (
                <AppText variant="note" color="muted">
                    {t('summary:match.factorNote', { factor: factorText(podFactor) })}
                </AppText>
            )}
        </Panel>
    );
}
