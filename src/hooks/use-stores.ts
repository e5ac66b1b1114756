import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { runtime } from '@/runtime';
import { onlyInForeground } from './in-foreground';

/** A component renders again only when what it selects changes, and never in the background. */
export function storeHook<State>(store: StoreApi<State>) {
    const subscribe = onlyInForeground(store.subscribe);
    return function useSelection<Selection>(select: (state: State) => Selection): Selection {
        return useSyncExternalStore(subscribe, () => select(store.getState()));
    };
}

export const useAppStatus = storeHook(runtime.stores.app);
export const useRunState = storeHook(runtime.stores.run);
export const useDevices = storeHook(runtime.stores.devices);
export const useFirmware = storeHook(runtime.stores.firmware);
export const useSetting = storeHook(runtime.stores.settings);
export const useLayouts = storeHook(runtime.stores.layouts);
