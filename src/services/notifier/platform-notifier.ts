import type { Clock } from '@/model/clock';
import type { WorkoutNotifier } from './workout-notifier';

const nothing = () => undefined;

/** The browser has no ongoing notification, so a run goes on without one, as when it is denied. */
export function createPlatformNotifier(_clock: Clock): WorkoutNotifier {
    return {
        show: nothing,
        update: nothing,
        dismiss: nothing,
        onAction: () => nothing,
        onOpen: () => nothing,
    };
}
