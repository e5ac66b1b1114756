import type { DeviceKind } from '@/model/device';
import { useDevices, useFirmware } from './use-stores';

/** Whether a device is connected but sends nothing. A pod that is being updated is meant to. */
export function useIsSilent(kind: DeviceKind): boolean {
    const isUpdating = useFirmware(({ progress }) => kind === 'pod' && progress !== null);
    return useDevices(({ silent }) => silent[kind]) && !isUpdating;
}
