import { useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DemoBadge } from '@/components/demo-badge';
import { Page } from '@/components/page';
import { AppText } from '@/components/primitives/app-text';
import { useDevices, useSetting } from '@/hooks/use-stores';
import { runtime } from '@/runtime';
import { BluetoothProblem } from './components/bluetooth-problem';
import { DeviceFinder } from './components/device-finder';
import { PairedList } from './components/paired-list';
import { PairingDialog } from './components/pairing-dialog';
import { usePairing } from './use-pairing';

const askForBluetooth = () => runtime.sensors.requestAccess();

export function DevicesPage() {
    const { t } = useTranslation();
    const isDemo = useSetting((settings) => settings.demoMode);
    const bluetooth = useDevices((state) => state.bluetooth);
    const pairing = usePairing();
    useFocusEffect(askForBluetooth);
    return (
        <Page kind="tab" title={t('common:tabs.devices')} trailing={isDemo && <DemoBadge />}>
            {isDemo && <AppText color="muted">{t('devices:demoNote')}</AppText>}
            {bluetooth !== 'on' && bluetooth !== 'unknown' && (
                <BluetoothProblem state={bluetooth} />
            )}
            <PairedList {...pairing} />
            {pairing.failure && (
                <AppText color="danger" role="alert">
                    {pairing.failure}
                </AppText>
            )}
            {/* Demo mode has a radio of its own. */}
            {bluetooth === 'on' && <DeviceFinder key={String(isDemo)} {...pairing} />}
            {pairing.question && <PairingDialog question={pairing.question} />}
        </Page>
    );
}
