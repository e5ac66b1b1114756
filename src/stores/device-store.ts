import { createStore } from 'zustand/vanilla';
import { DEMO_FIRMWARE, type DemoBehaviour } from '@/model/demo';
import {
    NEW_POD_SETTINGS,
    type BluetoothState,
    type DeviceKind,
    type FormerPod,
    type NearbyDevice,
    type PairedDevices,
    type PodSettings,
} from '@/model/device';

/** The one home of the paired devices. `Preferences` loads it, and saves it at each change. */
export interface DeviceState {
    bluetooth: BluetoothState;
    /** The runner's own devices, or the demo ones while Demo mode is on. */
    paired: PairedDevices;
    /** The runner's own devices, only while Demo mode is on. */
    setAside: PairedDevices | null;
    /** The settings of pods that are not paired now. */
    formerPods: FormerPod[];
    connected: Record<DeviceKind, boolean>;
    /** Connected, but with no reading for a while. */
    silent: Record<DeviceKind, boolean>;
    /** How many times the pod has connected in a way that the runner is told of. */
    podArrivals: number;
    /** The strap's last reading, in or out of a run. It is held for a while after it goes stale. */
    heartRate: number | null;
    isHeartRateHeld: boolean;
    nearby: NearbyDevice[];
    hasScanFailed: boolean;
    demoBehaviour: DemoBehaviour;
    demoFirmware: string;
}

export const createDeviceStore = () =>
    createStore<DeviceState>(() => ({
        bluetooth: 'unknown',
        paired: { pod: null, hr: null },
        setAside: null,
        formerPods: [],
        connected: { pod: false, hr: false },
        silent: { pod: false, hr: false },
        podArrivals: 0,
        heartRate: null,
        isHeartRateHeld: false,
        nearby: [],
        hasScanFailed: false,
        demoBehaviour: 'normal',
        demoFirmware: DEMO_FIRMWARE.current,
    }));

/** The runner's own devices, whether or not Demo mode is on. */
export function ownDevices({ paired, setAside }: DeviceState): PairedDevices {
    return setAside ?? paired;
}

/** A pod's settings, whether or not it is paired. */
export function podSettingsOf(state: DeviceState, id: string): PodSettings {
    const pods = [state.paired.pod, state.setAside?.pod, ...state.formerPods];
    return pods.find((pod) => pod?.id === id) ?? NEW_POD_SETTINGS;
}
