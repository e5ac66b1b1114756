import { DEVICE_KINDS, visibleName, type DeviceAddress, type DeviceKind } from '@/model/device';
import type { DeviceState } from '@/stores/device-store';

export type PairingState = Pick<DeviceState, 'paired' | 'connected' | 'formerPods'>;

/**
 * The roles whose paired device this one may be, back under a new address, as watches are after
 * they restart a broadcast. Only the runner can tell, since names repeat in a gym.
 */
export function returningRoles(
    { paired, connected, formerPods }: PairingState,
    device: DeviceAddress & { kinds: DeviceKind[] },
): DeviceKind[] {
    const name = visibleName(device.name);
    const isKnown = [paired.pod, paired.hr, ...formerPods].some((each) => each?.id === device.id);
    if (name === null || isKnown) return [];
    // Some devices advertise no service. Connecting settles it for them.
    const kinds = device.kinds.length > 0 ? device.kinds : DEVICE_KINDS;
    const namesake = kinds
        .map((kind) => !connected[kind] && paired[kind])
        .find((each) => each && visibleName(each.name) === name);
    return namesake ? DEVICE_KINDS.filter((kind) => paired[kind]?.id === namesake.id) : [];
}
