import { createStore } from 'zustand/vanilla';
import { DEMO_FIRMWARE, type DemoBehaviour } from '@/model/demo';
import type { BluetoothState, DeviceKind, NearbyDevice, PairedDevices } from '@/model/device';

export interface DeviceState {
    bluetooth: BluetoothState;
    /** The runner's own devices, or the demo ones while Demo mode is on. */
    paired: PairedDevices;
    connected: Record<DeviceKind, boolean>;
    /** The strap's fresh reading, in or out of a run. */
    heartRate: number | null;
    nearby: NearbyDevice[];
    hasScanFailed: boolean;
    demoBehaviour: DemoBehaviour;
    demoFirmware: string;
}

export const createDeviceStore = () =>
    createStore<DeviceState>(() => ({
        bluetooth: 'unknown',
        paired: { pod: null, hr: null },
        connected: { pod: false, hr: false },
        heartRate: null,
        nearby: [],
        hasScanFailed: false,
        demoBehaviour: 'normal',
        demoFirmware: DEMO_FIRMWARE.current,
    }));
