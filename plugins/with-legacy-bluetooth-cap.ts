import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const LEGACY = ['android.permission.BLUETOOTH', 'android.permission.BLUETOOTH_ADMIN'];
const ANDROID_11 = '30';

/** Android 12 replaced these two, but the Bluetooth library's plugin asks for them everywhere. */
const withLegacyBluetoothCap: ConfigPlugin = (config) =>
    withAndroidManifest(config, (mod) => {
        for (const { $: attributes } of mod.modResults.manifest['uses-permission'] ?? []) {
            if (!LEGACY.includes(attributes['android:name'])) continue;
            Object.assign(attributes, { 'android:maxSdkVersion': ANDROID_11 });
        }
        return mod;
    });

export default withLegacyBluetoothCap;
