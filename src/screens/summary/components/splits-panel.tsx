import { useState } from 'react';
import { AppText } from '@/components/primitives/app-text';
import { Panel, SectionTitle } from '@/components/primitives/panel';
import { PillButton } from '@/components/primitives/pill-button';
import { useDisplay } from '@/hooks/use-display';
import { METRICS, textOf, unitOf } from '@/format/metric-table';
import type { Split } from '@/running/summary/splits';
import type { RunAnalysis } from '@/running/summary/summarise';
import { SECOND_MS } from '@/running/units';
import { FigureTable, metricColumn } from './figure-table';

/** Past the limit, all but the first wait behind a button, so that any run opens as fast. */
const SPLITS = { first: 12, limit: 16 };
const UNMEASURED_MARK = '*';

const isMarked = (split: Split) => split.unmeasuredMs >= SECOND_MS;

export function SplitsPanel({ splits: byUnits }: Pick<RunAnalysis, 'splits'>) {
    const display = useDisplay();
    const { t, units } = display;
    const [showsAll, setShowsAll] = useState(false);
    const lengthOf = (split: Split) => textOf(METRICS.distance, split.distanceM, display);
    // A last part that rounds to nothing has no pace worth reading.
    const all = byUnits[units].filter((split) => Number(lengthOf(split)) > 0);
    if (all.length === 0) return null;

    const splits = showsAll || all.length <= SPLITS.limit ? all : all.slice(0, SPLITS.first);
    const fastest = Math.max(...all.map((split) => split.speedMps));
    const names = splits.map(
        (split, index) =>
            (split.isWhole ? String(index + 1) : lengthOf(split)) +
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
        <>
            <SectionTitle title={t('summary:splits.title')} />
            <Panel testID="splits">
                <FigureTable columns={columns} bars={splits.map((s) => s.speedMps / fastest)} />
                {splits.some(isMarked) && (
                    <AppText variant="note" color="muted">
                        {t('summary:splits.unmeasured')}
                    </AppText>
                )}
                {splits.length < all.length && (
                    <PillButton
                        size="small"
                        label={t('summary:splits.showAll', { total: all.length })}
                        onPress={() => setShowsAll(true)}
                    />
                )}
            </Panel>
        </>
    );
}
