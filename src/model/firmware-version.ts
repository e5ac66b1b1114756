import type { Device } from './device';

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
