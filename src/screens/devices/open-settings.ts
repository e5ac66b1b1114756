import { Linking } from 'react-native';
import type { BluetoothTrouble } from '@/model/device';

/** iOS lets an app open only its own page of Settings. */
export function openBluetoothSettings(_trouble: BluetoothTrouble): void {
    void Linking.openSettings();
}
