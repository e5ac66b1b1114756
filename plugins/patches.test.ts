import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.join(__dirname, '..');
const NOTIFY_KIT = 'node_modules/react-native-notify-kit';
const CORE = `${NOTIFY_KIT}/android/src/main/java/app/notifee/core`;
const BLE_PLX = 'node_modules/react-native-ble-plx';
const BLE_MODULE = `${BLE_PLX}/android/src/main/java/com/bleplx/adapter/BleModule.java`;

// No Java runs here, so these show only that the patches still fit the installed source.
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'patches-'));
const patched = (file) => fs.readFileSync(path.join(scratch, file), 'utf8');

beforeAll(() => {
    const manifests = ['.', NOTIFY_KIT, BLE_PLX].map((folder) => `${folder}/package.json`);
    for (const file of [...manifests, 'patches', CORE, BLE_MODULE])
        fs.cpSync(path.join(ROOT, file), path.join(scratch, file), { recursive: true });
    const patchPackage = require.resolve('patch-package/index.js');
    execFileSync(process.execPath, [patchPackage, '--error-on-fail', '--error-on-warn'], {
        cwd: scratch,
    });
});
afterAll(() => fs.rmSync(scratch, { recursive: true }));

test('the notification library is patched to reuse its pending intents', () => {
    const read = (name) => patched(`${CORE}/${name}`);
    expect(read('NotificationPendingIntent.java')).toContain('Objects.hash(notificationId');
    // The other class makes the intents of the Pause button and of a swipe.
    for (const name of ['NotificationPendingIntent.java', 'ReceiverService.java'])
        expect(read(name)).not.toContain('randomUUID');
});

test('the Bluetooth library is patched to list other apps’ links on Android', () => {
    expect(patched(BLE_MODULE)).toContain('getConnectedDevices(BluetoothProfile.GATT)');
});
