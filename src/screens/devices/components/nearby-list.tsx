import { useIsFocused } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/primitives/app-text';
import { Icon } from '@/components/primitives/icon';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { PillButton } from '@/components/primitives/pill-button';
import { useAppStatus, useDevices } from '@/hooks/use-stores';
import { deviceName } from '@/format/device-text';
import { DEVICE_KINDS, type NearbyDevice } from '@/model/device';
import { runtime } from '@/runtime';
import { returningRoles } from '@/services/devices/returning-devices';
import type { Pairing } from '../use-pairing';
import { usePairingState } from '../use-pairing-state';
import { KIND_ICONS } from './kind-icons';
import { NearbyRow } from './nearby-row';

/** Scans only while this list is on screen. Gives a way to start again after a failure. */
function useScan(): () => void {
    const isFocused = useIsFocused();
    const isInForeground = useAppStatus((status) => status.isInForeground);
    const [attempt, setAttempt] = useState(0);
    useEffect(() => {
        if (!isFocused || !isInForeground) return;
        return runtime.sensors.scan();
    }, [isFocused, isInForeground, attempt]);
    return () => setAttempt(attempt + 1);
}

export function NearbyList(pairing: Pairing) {
    const { t } = useTranslation();
    const restart = useScan();
    const devices = usePairingState();
    const { nearby, paired } = devices;
    const hasFailed = useDevices((state) => state.hasScanFailed);
    const [showsOthers, setShowsOthers] = useState(false);

    // A returning monitor has its own row above. A pod of the same name may also be a second pod.
    const unpaired = nearby.filter(
        (device) =>
            DEVICE_KINDS.every((kind) => paired[kind]?.id !== device.id) &&
            returningRoles(devices, device).join() !== 'hr',
    );
    const isKnownType = ({ kinds, isHeld }: NearbyDevice) => kinds.length > 0 || isHeld;
    const others = unpaired.filter((device) => !isKnownType(device));
    const row = (device: NearbyDevice) => {
        const [kind = null] = device.kinds;
        const type = t(`devices:kind.${device.kinds.length > 1 ? 'both' : (kind ?? 'unknown')}`);
        return (
            <NearbyRow
                key={device.id}
                device={device}
                icon={KIND_ICONS[kind ?? 'unknown']}
                title={deviceName({ ...device, kind }, t)}
                detail={type}
                request={{ device, kind }}
                {...pairing}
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
                    {unpaired.filter(isKnownType).map(row)}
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
                    {showsOthers && others.map(row)}
                </RowGroup>
            )}
        </>
    );
}
