import { PermissionsAndroid, Platform } from 'react-native';
import type { Permission } from './permission';

const ANDROID_12 = 31;

function neededPermissions() {
    const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
        PermissionsAndroid.PERMISSIONS;
    // Older versions treat a scan as a way to locate the phone.
    return Number(Platform.Version) >= ANDROID_12
        ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
        : [ACCESS_FINE_LOCATION];
}

export async function checkPermission(): Promise<Permission> {
    const held = await Promise.all(neededPermissions().map(PermissionsAndroid.check));
    return held.every(Boolean) ? 'held' : 'missing';
}

export async function askPermission(): Promise<Permission> {
    // Asking fails with no activity on screen. The check then gives what is already held.
    await PermissionsAndroid.requestMultiple(neededPermissions()).catch(() => {});
    return checkPermission();
}
