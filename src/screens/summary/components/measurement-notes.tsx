import { AppText } from '@/components/primitives/app-text';
import { useDisplay } from '@/hooks/use-display';
import { factorText } from '@/format/device-text';
import { formatDuration } from '@/format/durations';
import { METRICS, textOf, textWithUnit } from '@/format/metric-table';
import type { Workout } from '@/running/types';

const STATED_FROM_MS = 10_000;

/** What the headline's figures leave out, or were corrected by. */
export function MeasurementNotes({ workout }: { workout: Workout }) {
    const display = useDisplay();
    const { t } = display;
    const { unmeasuredMs, unmeasuredM, podFactor, treadmillDistanceM } = workout;
    const notes = [
        unmeasuredMs >= STATED_FROM_MS &&
            t('summary:notes.time', { time: formatDuration(unmeasuredMs) }),
        Number(textOf(METRICS.distance, unmeasuredM, display)) > 0 &&
            t('summary:notes.distance', {
                distance: textWithUnit(METRICS.distance, unmeasuredM, display),
            }),
        podFactor !== 1 &&
            treadmillDistanceM === null &&
            t('summary:notes.factor', { factor: factorText(podFactor) }),
    ].filter(Boolean);
    if (notes.length === 0) return null;
    return (
        <AppText variant="note" color="muted">
            {notes.join(' ')}
        </AppText>
    );
}
