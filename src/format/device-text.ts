import type { TFunction } from 'i18next';
import { DEMO_IDS } from '@/model/demo';
import { visibleName, type DeviceKind } from '@/model/device';

interface Named {
    id: string;
    name: string | null;
    kind: DeviceKind | null;
}

/** Some devices have no name of their own, and the demo's are the app's to translate. */
export function deviceName({ id, name, kind }: Named, t: TFunction): string {
    if (kind && id === DEMO_IDS[kind]) return t(`devices:demoName.${kind}`);
    return visibleName(name) ?? t(`devices:kind.${kind ?? 'unknown'}`);
}

export function batteryText(percent: number | null, t: TFunction): string {
    return percent === null ? t('devices:batteryUnknown') : t('devices:battery', { percent });
}

export function firmwareText(version: string | null, t: TFunction): string {
    return version === null ? t('devices:firmwareUnknown') : t('devices:firmware', { version });
}

export function factorText(factor: number): string {
    return factor.toFixed(3);
}
