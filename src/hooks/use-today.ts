import { useSyncExternalStore } from 'react';
import { localDay } from '@/model/calendar';
import { runtime } from '@/runtime';
import { onlyInForeground } from './in-foreground';
import { MINUTE_MS } from '@/running/units';

const { clock } = runtime;

/** Checking on each minute catches midnight, and a change of clock or time zone too. */
const watchDay = onlyInForeground((onChange) => {
    const wait = () => clock.after(MINUTE_MS - (clock.wallTime() % MINUTE_MS), check);
    const check = () => {
        cancel = wait();
        onChange();
    };
    let cancel = wait();
    return () => cancel();
});

export function useToday(): string {
    return useSyncExternalStore(watchDay, () => localDay(clock.wallTime()));
}
