import { AppText } from '@/components/primitives/app-text';
import { Panel, SectionTitle } from '@/components/primitives/panel';
import { useDisplay } from '@/hooks/use-display';
import { formatDuration } from '@/format/durations';
import { driftSentence, paceBandText } from '@/format/form-text';
import { METRICS, labelOf, unitOf } from '@/format/metric-table';
import { mainPaceBand, type PaceBand } from '@/running/summary/pace-bands';
import type { SavedRun } from '@/running/summary/summarise';
import { SECOND_MS } from '@/running/units';
import { FigureTable, metricColumn } from '../components/figure-table';
import { FormAverages } from './form-averages';
import { UsualPanel } from './usual-panel';

/** Compares the runner only with themselves, at the same pace. Nothing here is graded. */
export function FormSection({ workout, analysis }: SavedRun) {
    const { t, units } = useDisplay();
    if (workout.avgGctMs === null) return null;
    const bands = analysis.paceBands[units];
    const mainBand = mainPaceBand(bands);
    return (
        <>
            <SectionTitle title={t('summary:form.title')} />
            <FormAverages workout={workout} />
            {mainBand && <UsualPanel band={mainBand} startedAt={workout.startedAt} />}
            {bands.length > 0 && <FormByPace bands={bands} />}
            <Panel testID="drift" title={t('summary:drift.title')}>
                <AppText color="muted">{driftSentence(analysis.drift, t)}</AppText>
            </Panel>
        </>
    );
}

function FormByPace({ bands }: { bands: PaceBand[] }) {
    const display = useDisplay();
    const { t } = display;
    const valuesOf = (key: keyof PaceBand) => bands.map((band) => band[key]);
    const columns = [
        {
            title: labelOf(METRICS.pace, t),
            unit: unitOf(METRICS.pace, display),
            cells: bands.map((band) => paceBandText(band.fromPace)),
        },
        {
            title: labelOf(METRICS.time, t),
            unit: '',
            cells: bands.map((band) => formatDuration(band.seconds * SECOND_MS)),
        },
        ...metricColumn(METRICS.cadence, valuesOf('cadenceSpm'), display),
        ...metricColumn(METRICS.stride, valuesOf('strideCm'), display),
        ...metricColumn(METRICS.groundContact, valuesOf('gctMs'), display),
        ...metricColumn(METRICS.legSwing, valuesOf('legSwingMs'), display),
    ];
    return (
        <Panel testID="form-by-pace" title={t('summary:byPace')}>
            <FigureTable columns={columns} />
        </Panel>
    );
}
