import { useSyncExternalStore } from 'react';
import { localDay } from '@/model/calendar';
import { runtime } from '@/runtime';

const MINUTE_MS = 60_000;
const { clock, stores } = runtime;

/** Checking on each minute catches midnight, and a change of clock or time zone too. */
function watchDay(onChange: () => void) {
    const wait = () => clock.after(MINUTE_MS - (clock.wallTime() % MINUTE_MS), check);
    const check = () => {
        cancel = wait();
        onChange();
    };
    let cancel = wait();
    const stopWatchingForeground = stores.app.subscribe(onChange);
    return () => {
        cancel();
        stopWatchingForeground();
    };
}

export function useToday(): string {
    return useSyncExternalStore(watchDay, () => localDay(clock.wallTime()));
}
