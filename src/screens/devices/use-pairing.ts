import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deviceName } from '@/format/device-text';
import type { DeviceKind, NearbyDevice } from '@/model/device';
import { runtime } from '@/runtime';

export interface PairingRequest {
    /** Null opens the browser's chooser for that kind. */
    device: NearbyDevice | null;
    kind: DeviceKind | null;
}

/** Pairs one device at a time. Its data is the message for a pairing that failed. */
export function usePairing() {
    const { t } = useTranslation();
    const { sensors } = runtime;
    const pairing = useMutation({
        async mutationFn({ device: tapped, kind }: PairingRequest) {
            const device = tapped ?? (kind && (await sensors.radio.choose?.(kind)));
            if (!device) return null;
            const result = await sensors.pair(device, kind);
            const name = deviceName({ ...device, kind }, t);
            return result === 'paired' ? null : t(`devices:failed.${result}`, { name });
        },
    });
    return {
        pair: pairing.mutate,
        pending: pairing.isPending ? pairing.variables : null,
        failure: pairing.isError ? t('devices:failed.chooser') : pairing.data,
    };
}

export type Pairing = ReturnType<typeof usePairing>;
