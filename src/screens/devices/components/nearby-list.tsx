import { useIsFocused } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Signal from 'lucide-react-native/icons/signal';
import SignalLow from 'lucide-react-native/icons/signal-low';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/primitives/app-text';
import { Icon } from '@/components/primitives/icon';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { PillButton } from '@/components/primitives/pill-button';
import { useAppStatus, useDevices } from '@/hooks/use-stores';
import { deviceName } from '@/format/device-text';
import type { DeviceKind, NearbyDevice } from '@/model/device';
import { runtime } from '@/runtime';
import { scanNearby } from '@/services/devices/nearby-scan';
import type { Pairing } from '../use-pairing';
import { KIND_ICONS } from './kind-icons';

const SIGNAL_ICONS = { strong: Signal, fair: SignalMedium, weak: SignalLow };
const SIGNAL_DBM = { strong: -65, fair: -80 };

function signalOf(rssi: number | null): keyof typeof SIGNAL_ICONS {
    if (rssi === null || rssi < SIGNAL_DBM.fair) return 'weak';
    return rssi < SIGNAL_DBM.strong ? 'fair' : 'strong';
}

/** Scans only while this list is on screen. Gives a way to start again after a failure. */
function useScan(): () => void {
    const isFocused = useIsFocused();
    const isInForeground = useAppStatus((status) => status.isInForeground);
    const [attempt, setAttempt] = useState(0);
    useEffect(() => {
        if (!isFocused || !isInForeground) return;
        return scanNearby(runtime.sensors.radio, runtime.clock, runtime.stores.devices);
    }, [isFocused, isInForeground, attempt]);
    return () => setAttempt(attempt + 1);
}

export function NearbyList({ pair, pending }: Pairing) {
    const { t } = useTranslation();
    const restart = useScan();
    const nearby = useDevices((state) => state.nearby);
    const paired = useDevices((state) => state.paired);
    const hasFailed = useDevices((state) => state.hasScanFailed);
    const [showsOthers, setShowsOthers] = useState(false);

    const unpaired = nearby.filter(({ id }) => id !== paired.pod?.id && id !== paired.hr?.id);
    const others = unpaired.filter(({ kinds }) => kinds.length === 0);
    const row = (device: NearbyDevice, kind: DeviceKind | null) => {
        const type = t(`devices:kind.${kind ?? 'unknown'}`);
        const signal = signalOf(device.rssi);
        const isPairing = pending?.device?.id === device.id && pending.kind === kind;
        return (
            <ListRow
                key={`${device.id} ${kind}`}
                icon={KIND_ICONS[kind ?? 'unknown']}
                title={deviceName({ ...device, kind }, t)}
                detail={
                    isPairing ? t('devices:pairing') : `${type} · ${t(`devices:signal.${signal}`)}`
                }
                trailing={<Icon icon={SIGNAL_ICONS[signal]} color="muted" />}
                disabled={pending !== null}
                onPress={() => pair({ device, kind })}
            />
        );
    };

    return (
        <>
            <AppText color={hasFailed ? 'danger' : 'muted'}>
                {t(hasFailed ? 'devices:scanFailed' : 'devices:searching')}
            </AppText>
            {hasFailed && <PillButton label={t('common:retry')} onPress={restart} />}
            {unpaired.length > 0 && (
                <RowGroup>
                    {/* A device that offers both services has a row for each role. */}
                    {unpaired.flatMap((device) => device.kinds.map((kind) => row(device, kind)))}
                    {others.length > 0 && (
                        <ListRow
                            title={t('devices:others', { count: others.length })}
                            detail={t('devices:othersDetail')}
                            trailing={
                                <Icon icon={showsOthers ? ChevronUp : ChevronDown} color="muted" />
                            }
                            aria-expanded={showsOthers}
                            onPress={() => setShowsOthers(!showsOthers)}
                        />
                    )}
                    {showsOthers && others.map((device) => row(device, null))}
                </RowGroup>
            )}
        </>
    );
}
