import { router, useFocusEffect } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { DemoBadge } from '@/components/demo-badge';
import { Page } from '@/components/page';
import { AppText } from '@/components/primitives/app-text';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { useDevices, useSetting } from '@/hooks/use-stores';
import { DEVICE_KINDS } from '@/model/device';
import { runtime } from '@/runtime';
import { BluetoothProblem } from './components/bluetooth-problem';
import { DeviceFinder } from './components/device-finder';
import { PairedDeviceRow } from './components/paired-device-row';

const askForBluetooth = () => void runtime.sensors.radio.requestAccess();

export function DevicesPage() {
    const { t } = useTranslation();
    const isDemo = useSetting((settings) => settings.demoMode);
    const bluetooth = useDevices((state) => state.bluetooth);
    const paired = useDevices((state) => state.paired);
    useFocusEffect(askForBluetooth);
    return (
        <Page kind="tab" title={t('common:tabs.devices')} trailing={isDemo && <DemoBadge />}>
            {isDemo && <AppText color="muted">{t('devices:demoNote')}</AppText>}
            {bluetooth !== 'on' && bluetooth !== 'unknown' && (
                <BluetoothProblem state={bluetooth} />
            )}
            <RowGroup>
                {DEVICE_KINDS.map(
                    (kind) => paired[kind] && <PairedDeviceRow key={kind} device={paired[kind]} />,
                )}
                <ListRow
                    icon={Wrench}
                    title={t('devices:podCare')}
                    detail={t('devices:podCareDetail')}
                    onPress={() => router.navigate('/pod-care')}
                />
            </RowGroup>
            {/* Demo mode has a radio of its own. */}
            {bluetooth === 'on' && <DeviceFinder key={String(isDemo)} />}
        </Page>
    );
}
