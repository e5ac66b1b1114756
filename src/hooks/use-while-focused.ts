import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

const ignoreChanges = () => () => undefined;

/** Follows live text on a screen that stays mounted under the workout, at no cost while it is. */
export function useWhileFocused<State>(store: StoreApi<State>, select: (state: State) => string) {
    const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
    return useSyncExternalStore(subscribe, () => select(store.getState()));
}
