import type { Cancel } from '@/model/clock';
import { runtime } from '@/runtime';

export type Subscribe = (onChange: () => void) => Cancel;

const { app } = runtime.stores;

/**
 * Makes a subscription rest while the app is in the background. Android queues every render made
 * behind a locked screen, and mounts them all in the frame in which the runner comes back.
 */
export function onlyInForeground(subscribe: Subscribe): Subscribe {
    return (onChange) => {
        const listen = () => (app.getState().isInForeground ? subscribe(onChange) : null);
        let stopListening = listen();
        const stopWatching = app.subscribe(({ isInForeground }, before) => {
            if (isInForeground === before.isInForeground) return;
            stopListening?.();
            stopListening = listen();
            // On leaving too, so that a screen can end its scan or let the display sleep.
            onChange();
        });
        return () => {
            stopWatching();
            stopListening?.();
        };
    };
}
