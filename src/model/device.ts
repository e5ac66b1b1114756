import { z } from 'zod';
import { POD_FACTOR_RANGE } from '@/running/limits';
import { FEET } from '@/running/step-counting';

export const DEVICE_KINDS = ['pod', 'hr'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

/** `unknown` also covers "not asked yet". `unsupported` means that there is no Bluetooth at all. */
export type BluetoothState = 'unknown' | 'on' | BluetoothTrouble;
export type BluetoothTrouble = 'off' | 'denied' | 'unsupported';

/** A device heard in a scan. Its kinds are empty if it advertises no service that the app uses. */
export interface NearbyDevice {
    id: string;
    name: string | null;
    rssi: number | null;
    kinds: DeviceKind[];
}

const feetSchema = z.enum(FEET);

export const deviceSchema = z.object({
    id: z.string().min(1),
    kind: z.enum(DEVICE_KINDS),
    name: z.string().catch(''),
    lastSeen: z.number().catch(0),
    firmware: z.string().nullable().catch(null),
    battery: z.number().min(0).max(100).nullable().catch(null),
    maker: z.string().nullable().catch(null),
    model: z.string().nullable().catch(null),
    /** Whether it had the form characteristic when last connected. */
    hasForm: z.boolean().catch(false),
    /** What its packets have settled, and what the runner chose instead. */
    feetDetected: feetSchema.nullable().catch(null),
    feetChosen: feetSchema.nullable().catch(null),
    /** Multiplies its speed, distance and stride so that they match the treadmill. */
    factor: z.number().min(POD_FACTOR_RANGE.min).max(POD_FACTOR_RANGE.max).catch(1),
});
export type Device = z.infer<typeof deviceSchema>;

const pairedDevice = deviceSchema.nullable().catch(null);
export const pairedDevicesSchema = z.object({ pod: pairedDevice, hr: pairedDevice });
export type PairedDevices = z.infer<typeof pairedDevicesSchema>;

export type Version = readonly [major: number, minor: number, patch: number];

export const FORM_FIRMWARE: Version = [1, 3, 0];

/** Finds the version in free text such as "v1.3", "FW 1.3.0-rc2" or "50.35.3.0". */
export function parseVersion(text: string | null): Version | null {
    const found = text?.match(/(\d+)\.(\d+)(?:\.(\d+))?/) ?? text?.match(/^\s*v?(\d+)\s*$/i);
    return found ? [Number(found[1]), Number(found[2] ?? 0), Number(found[3] ?? 0)] : null;
}

/** Negative if `a` is the older. */
export function compareVersions(a: Version, b: Version): number {
    return a[0] - b[0] || a[1] - b[1] || a[2] - b[2];
}

export type FormSupport = 'yes' | 'oldFirmware' | 'none';

export function formSupport(pod: Pick<Device, 'firmware' | 'hasForm'>): FormSupport {
    const version = parseVersion(pod.firmware);
    if (version && compareVersions(version, FORM_FIRMWARE) < 0) return 'oldFirmware';
    return pod.hasForm ? 'yes' : 'none';
}
