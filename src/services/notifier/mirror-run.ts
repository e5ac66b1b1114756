import type { TFunction } from 'i18next';
import { readMetrics } from '@/metrics/metric-table';
import type { LiveView } from '@/running/live-run';
import type { Units } from '@/running/units';
import type { Stores } from '@/stores';
import type { WorkoutSession } from '../workout/workout-session';
import type { NotifierState, WorkoutNotifier } from './workout-notifier';

function describe(view: LiveView, isPaused: boolean, units: Units, t: TFunction): NotifierState {
    const progress = readMetrics(['time', 'distance'], view, { units, t });
    return {
        isPaused,
        title: isPaused ? `${t('workout:paused')} · ${progress}` : progress,
        body: readMetrics(['pace', 'heartRate'], view, { units, t }),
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
    stores.run.subscribe(({ phase, view }) => {
        if (phase === 'idle' && shown) {
            shown = null;
            notifier.dismiss();
        }
        if (phase === 'idle' || !view) return;

        const state = describe(view, phase !== 'running', stores.settings.getState().units, t);
        if (state.title === shown?.title && state.body === shown.body) return;
        if (shown) notifier.update(state);
        else notifier.show(state);
        shown = state;
    });
}
