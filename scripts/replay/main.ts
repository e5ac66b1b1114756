// Replays packet logs and prints one line of JSON for each. The format is in docs/replay.md.
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { sendErrorsTo } from '@/model/log-error';
import { LogError, parsePacketLog } from './packet-log';
import { replayLog } from './replay-log';
import { ReplayPhone } from './replay-phone';

const USAGE = 'Usage: npm run --silent replay -- [--history] [--fit DIR] LOG.csv...';
const DAY_MS = 86_400_000;

/** npm runs scripts in the project's root, and says where it was called from. */
const fromCaller = (file: string) => path.resolve(process.env.INIT_CWD ?? '', file);

async function main(): Promise<void> {
    const { values: flags, positionals: files } = parseArgs({
        options: { history: { type: 'boolean' }, fit: { type: 'string' } },
        allowPositionals: true,
    });
    if (files.length === 0) throw new Error('Name at least one log.');
    const fitFolder = flags.fit === undefined ? null : fromCaller(flags.fit);
    if (fitFolder) mkdirSync(fitFolder, { recursive: true });

    const sharedPhone = flags.history ? await ReplayPhone.paired() : null;
    for (const file of files) {
        const warn = (message: string, line?: number) =>
            console.error(`${file}${line === undefined ? '' : `:${line}`}: ${message}`);
        try {
            const rows = parsePacketLog(readFileSync(fromCaller(file), 'utf8'));
            const phone = sharedPhone ?? (await ReplayPhone.paired());
            sendErrorsTo((during, error) => warn(`${during}: ${String(error)}`));
            const { name } = path.parse(file);
            const result = await replayLog(phone, name, rows, warn);
            if (fitFolder) {
                phone.files.path = path.join(fitFolder, `${name}.fit`);
                await phone.app.fitExport.share(result.workout.id);
            }
            console.log(JSON.stringify(result));
            phone.clock.skip(DAY_MS - (phone.clock.now() % DAY_MS));
        } catch (error) {
            if (!(error instanceof Error)) throw error;
            warn(error.message, error instanceof LogError ? error.line : undefined);
            process.exitCode = 1;
        }
    }
}

main().catch((error: Error) => {
    console.error(`${error.message}\n${USAGE}`);
    process.exitCode = 2;
});
