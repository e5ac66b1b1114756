import type { TFunction } from 'i18next';
import { readMetrics, type Display } from '@/metrics/metric-table';
import type { LiveView } from '@/running/live-run';
import type { Stores } from '@/stores';
import type { RunState } from '@/stores/run-store';
import type { WorkoutSession } from '../workout/workout-session';
import type { NotifierState, WorkoutNotifier } from './workout-notifier';

function describe(run: RunState, view: LiveView, display: Display): NotifierState {
    const { t } = display;
    const isPaused = run.phase !== 'running';
    const title = [
        run.header?.isDemo && t('common:demo'),
        isPaused && t('workout:paused'),
        readMetrics(['time', 'distance'], view, display),
    ];
    return {
        isPaused,
        title: title.filter(Boolean).join(' · '),
        body: readMetrics(['pace', 'heartRate'], view, display),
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
    let shown: NotifierState | null = null;

    notifier.dismiss();
    notifier.onAction((action) => session[action]());
    stores.run.subscribe((run) => {
        const { phase, view } = run;
        if (phase === 'idle' && shown) {
            shown = null;
            notifier.dismiss();
        }
        if (phase === 'idle' || !view) return;

        const state = describe(run, view, { units: stores.settings.getState().units, t });
        if (state.title === shown?.title && state.body === shown.body) return;
        if (shown) notifier.update(state);
        else notifier.show(state);
        shown = state;
    });
}
