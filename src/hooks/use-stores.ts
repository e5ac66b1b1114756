import { useStore, type StoreApi } from 'zustand';
import { runtime } from '@/runtime';

/** A component renders again only when what it selects changes. */
function storeHook<State>(store: StoreApi<State>) {
    return function useSelection<Selection>(select: (state: State) => Selection): Selection {
        return useStore(store, select);
    };
}

export const useAppStatus = storeHook(runtime.stores.app);
export const useRunState = storeHook(runtime.stores.run);
export const useDevices = storeHook(runtime.stores.devices);
export const useFirmware = storeHook(runtime.stores.firmware);
export const useSetting = storeHook(runtime.stores.settings);
export const useLayouts = storeHook(runtime.stores.layouts);
