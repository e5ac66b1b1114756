import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/explanation';
import { PillButton } from '@/components/primitives/pill-button';
import type { BluetoothTrouble } from '@/model/device';
import { openBluetoothSettings } from '../open-settings';

export function BluetoothProblem({ state }: { state: BluetoothTrouble }) {
    const { t } = useTranslation();
    return (
        <Explanation
            icon={BluetoothOff}
            title={t(`devices:bluetooth.${state}.title`)}
            body={t(`devices:bluetooth.${state}.body`)}
        >
            <PillButton
                label={t('devices:openSettings')}
                look="accent"
                onPress={() => openBluetoothSettings(state)}
            />
        </Explanation>
    );
}
