import { Buffer } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';

const FILE = '../shared/recordings/packets.json';

/** Real devices' packets are other people's data, so their tests run only where a copy is at hand. */
export const describeRecorded = existsSync(FILE) ? describe : describe.skip;

export const recordedPackets = (characteristics: string[]) =>
    JSON.parse(readFileSync(FILE, 'utf8')).filter(({ characteristic }) =>
        characteristics.includes(characteristic),
    );

export const hexBytes = (hex: string) =>
    Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
