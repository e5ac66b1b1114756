import { useDevices } from '@/hooks/use-stores';

/** What the lists of devices depend on. A heart rate, which changes each second, is left out. */
export function usePairingState() {
    return {
        paired: useDevices((state) => state.paired),
        connected: useDevices((state) => state.connected),
        formerPods: useDevices((state) => state.formerPods),
        nearby: useDevices((state) => state.nearby),
    };
}
