import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { identifyImage } from '@/sensors/update/mcuboot-image';
import { BUNDLED_IMAGES } from '@/services/firmware/bundled-images';
import { addToManifest } from './manifest-file';

test.each(BUNDLED_IMAGES)('the image for $model has the version listed', ({ base64, version }) => {
    expect(identifyImage(Buffer.from(base64, 'base64'))?.version).toBe(version);
});

test('an image replaces the one for its model alone, and other files are refused', () => {
    const folder = mkdtempSync(path.join(tmpdir(), 'manifest-'));
    const file = path.join(folder, 'manifest.json');
    const { base64, version } = BUNDLED_IMAGES[0];
    const older = ['One', 'Two'].map((model) => ({ maker: 'Acme', model, version: '0.1.0' }));
    writeFileSync(file, JSON.stringify(older));
    try {
        addToManifest('Acme', 'Two', Buffer.from(base64, 'base64'), file);
        expect(() => addToManifest('Acme', 'One', Buffer.from('text'), file)).toThrow('MCUboot');
        const damaged = Buffer.from(base64, 'base64').fill(0, 1000, 1001);
        expect(() => addToManifest('Acme', 'One', damaged, file)).toThrow('SHA-256');
        expect(JSON.parse(readFileSync(file, 'utf8'))).toEqual([
            older[0],
            { ...older[1], version, base64 },
        ]);
    } finally {
        rmSync(folder, { recursive: true });
    }
});
