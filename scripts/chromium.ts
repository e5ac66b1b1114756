import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The installed browser for Playwright to drive, so that none has to be downloaded. */
export function findChromium(): string {
    if (process.env.CHROMIUM) return process.env.CHROMIUM;
    const folders = (process.env.PATH ?? '').split(path.delimiter).filter(Boolean);
    const found = COMMANDS.flatMap((command) =>
        folders.map((folder) => path.join(folder, command)),
    ).find((file) => existsSync(file));
    if (!found) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM to its file.');
    return found;
}
