import { Linking } from 'react-native';
import type { BluetoothTrouble } from '@/model/device';

/** The switch is on the system's Bluetooth page, and the permission on the app's own. */
export function openBluetoothSettings(trouble: BluetoothTrouble): void {
    if (trouble === 'off') void Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS');
    else void Linking.openSettings();
}
