import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { identifyImage } from '@/sensors/update/mcuboot-image';
import { isMadeFor, type BundledImage } from '@/services/firmware/bundled-images';

const MANIFEST = path.join(__dirname, '../../assets/firmware/manifest.json');

/** Takes the place of any image that this maker and model had. */
export function addToManifest(maker: string, model: string, bytes: Uint8Array, file = MANIFEST) {
    const version = identifyImage(bytes)?.version;
    if (!version)
        throw new Error(
            'This is not a whole MCUboot image, or its SHA-256 does not match its contents.',
        );
    const added = { maker, model, version, base64: Buffer.from(bytes).toString('base64') };
    const images: BundledImage[] = JSON.parse(readFileSync(file, 'utf8'));
    const others = images.filter((image) => !isMadeFor(image, added));
    writeFileSync(file, `${JSON.stringify([...others, added], null, 4)}\n`);
    return version;
}
