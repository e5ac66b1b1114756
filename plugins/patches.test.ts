import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.join(__dirname, '..');
const LIBRARY = 'node_modules/react-native-notify-kit';
const CORE = `${LIBRARY}/android/src/main/java/app/notifee/core`;

// No Java runs here, so this shows only that the patch still fits the installed source.
test('the notification library is patched to reuse its pending intents', () => {
    const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'patches-'));
    const read = (name) => fs.readFileSync(path.join(scratch, CORE, name), 'utf8');
    try {
        for (const file of ['package.json', 'patches', `${LIBRARY}/package.json`, CORE])
            fs.cpSync(path.join(ROOT, file), path.join(scratch, file), { recursive: true });
        const patchPackage = require.resolve('patch-package/index.js');
        execFileSync(process.execPath, [patchPackage, '--error-on-fail', '--error-on-warn'], {
            cwd: scratch,
        });
        expect(read('NotificationPendingIntent.java')).toContain('Objects.hash(notificationId');
        // The other class makes the intents of the Pause button and of a swipe.
        for (const name of ['NotificationPendingIntent.java', 'ReceiverService.java'])
            expect(read(name)).not.toContain('randomUUID');
    } finally {
        fs.rmSync(scratch, { recursive: true });
    }
});
