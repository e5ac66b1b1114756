import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { onlyInForeground } from './in-foreground';

const ignoreChanges = () => () => undefined;

/** Follows live text on a screen that stays mounted under the workout, at no cost while it is. */
export function useWhileFocused<State>(store: StoreApi<State>, select: (state: State) => string) {
    const isFocused = useIsFocused();
    const subscribe = useMemo(
        () => (isFocused ? onlyInForeground(store.subscribe) : ignoreChanges),
        [isFocused, store],
    );
    return useSyncExternalStore(subscribe, () => select(store.getState()));
}
