import { useDisplay } from '@/hooks/use-display';
import { useRunState } from '@/hooks/use-stores';
import { textOf, type Metric } from '@/metrics/metric-table';
import type { LiveView } from '@/running/live-run';

/** Select text or a rounded number, so that a packet renders only what it visibly changes. */
export function useLive<Value>(select: (view: LiveView) => Value): Value | null {
    return useRunState(({ view }) => (view ? select(view) : null));
}

/** A metric as text: its live value, or another value in the same units. */
export function useLiveText(metric: Metric, valueIn = metric.valueIn): string {
    const display = useDisplay();
    return useRunState(({ view }) => textOf(metric, view && valueIn(view), display));
}
