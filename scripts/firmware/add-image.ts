import { readFileSync } from 'node:fs';
import { addToManifest } from './manifest-file';

// The app trims what a pod reports, so a name with spaces around it would never match.
const [file, maker, model, ...extra] = process.argv.slice(2).map((word) => word.trim());
try {
    if (!file || !maker || !model || extra.length > 0)
        throw new Error('Usage: add-image.ts <image.bin> "<maker>" "<model>"');
    const version = addToManifest(maker, model, readFileSync(file));
    console.log(`Bundled firmware ${version} for maker "${maker}", model "${model}".`);
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
}
