import { router } from 'expo-router';

/** A page cannot open the system's settings, so it opens the app's, where Demo mode is. */
export function openBluetoothSettings(): void {
    router.navigate('/settings');
}
