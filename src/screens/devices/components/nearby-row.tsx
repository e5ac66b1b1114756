import Signal from 'lucide-react-native/icons/signal';
import SignalLow from 'lucide-react-native/icons/signal-low';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { useTranslation } from 'react-i18next';
import { Icon, type IconDrawing } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import type { NearbyDevice } from '@/model/device';
import type { Pairing, PairingRequest } from '../use-pairing';

const SIGNAL_ICONS = { strong: Signal, fair: SignalMedium, weak: SignalLow };
const SIGNAL_DBM = { strong: -65, fair: -80 };

function signalOf(rssi: number | null): keyof typeof SIGNAL_ICONS {
    if (rssi === null || rssi < SIGNAL_DBM.fair) return 'weak';
    return rssi < SIGNAL_DBM.strong ? 'fair' : 'strong';
}

interface NearbyRowProps extends Pick<Pairing, 'pair' | 'pending'> {
    device: NearbyDevice;
    icon: IconDrawing;
    title: string;
    detail: string;
    request: PairingRequest;
}

/** A device that the scan found, with its signal. A tap pairs it. */
export function NearbyRow({ device, icon, title, detail, request, pair, pending }: NearbyRowProps) {
    const { t } = useTranslation();
    const signal = signalOf(device.rssi);
    const reach = device.isHeld ? t('devices:held') : t(`devices:signal.${signal}`);
    const isPairing = pending?.device?.id === device.id;
    return (
        <ListRow
            icon={icon}
            title={title}
            detail={isPairing ? t('devices:pairing') : `${detail} · ${reach}`}
            trailing={
                device.isHeld ? undefined : <Icon icon={SIGNAL_ICONS[signal]} color="muted" />
            }
            disabled={pending !== null}
            onPress={() => pair(request)}
        />
    );
}
