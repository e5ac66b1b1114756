import type { TFunction } from 'i18next';
import { METRICS, readMetrics, textOf, type Display } from '@/metrics/metric-table';
import type { LiveView } from '@/running/live-run';
import type { MetricId } from '@/running/tile-layout';
import type { Stores } from '@/stores';
import type { RunState } from '@/stores/run-store';
import type { WorkoutSession } from '../workout/workout-session';
import type { NotifierState, WorkoutNotifier } from './workout-notifier';

const TITLE: MetricId[] = ['time', 'distance'];
const BODY: MetricId[] = ['pace', 'heartRate'];

function describe(run: RunState, view: LiveView, display: Display): NotifierState {
    const { t } = display;
    const isPaused = run.phase !== 'running';
    const title = [
        run.header?.isDemo && t('common:demo'),
        isPaused && t('workout:paused'),
        readMetrics(TITLE, view, display),
    ];
    return {
        isPaused,
        title: title.filter(Boolean).join(' · '),
        body: readMetrics(BODY, view, display),
        labels: {
            pause: t('workout:pause'),
            resume: t('workout:resume'),
            channel: t('workout:notificationChannel'),
        },
    };
}

/** Keeps the notification in step with the run, and the run with the notification's button. */
export function mirrorRun(
    notifier: WorkoutNotifier,
    session: Pick<WorkoutSession, 'pause' | 'resume'>,
    stores: Stores,
    t: TFunction,
): void {
    /** What the notification was last made from. Most packets change none of it. */
    let shown: string | null = null;

    notifier.dismiss();
    notifier.onAction((action) => session[action]());
    stores.run.subscribe((run) => {
        const { phase, view } = run;
        if (phase === 'idle' && shown) {
            shown = null;
            notifier.dismiss();
        }
        if (phase === 'idle' || !view) return;

        const { units, language } = stores.settings.getState();
        const display = { units, t };
        const values = [...TITLE, ...BODY].map((id) =>
            textOf(METRICS[id], METRICS[id].valueIn(view), display),
        );
        const wanted = [phase, units, language, ...values].join();
        if (wanted === shown) return;
        notifier[shown ? 'update' : 'show'](describe(run, view, display));
        shown = wanted;
    });
}
