// Replays packet logs and prints one line of JSON for each. The format is in docs/bluetooth.md.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LogError, parsePacketLog } from './packet-log';
import { replayLog } from './replay-log';

const files = process.argv.slice(2);
if (files.length === 0) {
    console.error('Usage: npm run --silent replay -- LOG.csv...');
    process.exitCode = 2;
}

for (const file of files) {
    try {
        // npm runs scripts in the project's root, and says where it was called from.
        const text = readFileSync(path.resolve(process.env.INIT_CWD ?? '', file), 'utf8');
        const result = replayLog(path.parse(file).name, parsePacketLog(text), ({ line }) =>
            console.error(`${file}:${line}: t_ms goes back; read as a clock that was set back`),
        );
        console.log(JSON.stringify(result));
    } catch (error) {
        if (!(error instanceof Error)) throw error;
        console.error(
            `${file}${error instanceof LogError ? `:${error.line}` : ''}: ${error.message}`,
        );
        process.exitCode = 1;
    }
}
