import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Dialog } from '@/components/overlays/dialog';
import { AppText } from '@/components/primitives/app-text';
import { ListRow } from '@/components/primitives/list-row';
import { PillButton } from '@/components/primitives/pill-button';
import { useIsSilent } from '@/hooks/use-is-silent';
import { useDevices } from '@/hooks/use-stores';
import { batteryText, deviceName } from '@/format/device-text';
import type { Device } from '@/model/device';
import { runtime } from '@/runtime';
import { KIND_ICONS } from './kind-icons';

export function PairedDeviceRow({ device }: { device: Device }) {
    const { t } = useTranslation();
    const { kind, battery } = device;
    const isConnected = useDevices(({ connected }) => connected[kind]);
    const isSilent = useIsSilent(kind);
    const [isAsking, setIsAsking] = useState(false);
    const name = deviceName(device, t);
    const details = [
        t(`devices:kind.${kind}`),
        t(`devices:${isSilent ? 'silent' : isConnected ? 'connected' : 'waiting'}`),
        ...(isConnected && battery !== null ? [batteryText(battery, t)] : []),
    ];
    const forget = () => runtime.sensors.forget(kind);
    return (
        <>
            <ListRow
                testID={`paired-${kind}`}
                icon={KIND_ICONS[kind]}
                title={name}
                detail={details.join(' · ')}
                trailing={
                    <PillButton
                        size="small"
                        label={t('devices:forget')}
                        aria-label={t('devices:forgetNamed', { name })}
                        onPress={() => setIsAsking(true)}
                    />
                }
            />
            {isSilent && (
                <View style={styles.advice}>
                    <AppText variant="note">{t(`devices:silentAdvice.${kind}`)}</AppText>
                </View>
            )}
            {isAsking && (
                <Dialog
                    title={t('devices:forgetTitle', { name })}
                    body={t(`devices:forgetBody.${kind}`)}
                    answers={[{ label: t('devices:forget'), look: 'danger', onPress: forget }]}
                    onCancel={() => setIsAsking(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create((theme) => ({ advice: { paddingBottom: theme.gap(3) } }));
