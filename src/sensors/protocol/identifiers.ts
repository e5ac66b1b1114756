import { DEVICE_KINDS, type DeviceKind } from '@/model/device';
import type { Characteristic, Link } from '../radio/radio';

const standardUuid = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;

const standard = (service: string, uuid: string): Characteristic => ({
    service: standardUuid(service),
    uuid: standardUuid(uuid),
});

/** Every characteristic that the app uses. */
export const GATT = {
    runningSpeed: standard('1814', '2a53'),
    heartRate: standard('180d', '2a37'),
    battery: standard('180f', '2a19'),
    firmware: standard('180a', '2a26'),
    maker: standard('180a', '2a29'),
    model: standard('180a', '2a24'),
    form: {
        service: '238fe38c-9438-4bfc-a773-0a1d58214e37',
        uuid: '238fe38d-9438-4bfc-a773-0a1d58214e37',
    },
    update: {
        service: '8d53dc1d-1db7-4cd3-868b-8a527460aa84',
        uuid: 'da2e7828-fbce-4e01-ae9e-261174997c48',
    },
} satisfies Record<string, Characteristic>;

/** The characteristic that makes a device a pod, or a heart rate monitor. */
export const MAIN_CHARACTERISTIC: Record<DeviceKind, Characteristic> = {
    pod: GATT.runningSpeed,
    hr: GATT.heartRate,
};

export const SENSOR_SERVICES = DEVICE_KINDS.map((kind) => MAIN_CHARACTERISTIC[kind].service);

/** The roles that a connected device can fill. */
export function rolesOffered(link: Link): DeviceKind[] {
    return DEVICE_KINDS.filter((kind) => link.has(MAIN_CHARACTERISTIC[kind]));
}
