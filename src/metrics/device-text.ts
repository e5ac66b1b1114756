import type { TFunction } from 'i18next';
import type { Device } from '@/running/device';

/** Some devices have no name of their own. */
export function deviceName({ name, kind }: Pick<Device, 'name' | 'kind'>, t: TFunction): string {
    return name || t(`devices:kind.${kind}`);
}

export function batteryText(percent: number | null, t: TFunction): string {
    return percent === null ? t('devices:batteryUnknown') : t('devices:battery', { percent });
}

export function firmwareText(version: string | null, t: TFunction): string {
    return version === null ? t('devices:firmwareUnknown') : t('devices:firmware', { version });
}
