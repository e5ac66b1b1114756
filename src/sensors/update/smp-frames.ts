import { concatBytes } from '@noble/hashes/utils.js';
import { decode, encode } from 'cborg';
import { fieldsOf } from '../protocol/decoders';

// MCUmgr's Simple Management Protocol: a big-endian header, then a CBOR map.

const HEADER_BYTES = 8;
/** The bits above these hold the protocol's version, which changes only the form of errors. */
const OP_MASK = 0b111;
const SEQUENCE_COUNT = 256;

export const OP = { read: 0, readReply: 1, write: 2, writeReply: 3 } as const;

export interface Command {
    op: number;
    group: number;
    command: number;
}

export interface Frame extends Command {
    sequence: number;
    body: unknown;
}

export const nextSequence = (sequence: number) => (sequence + 1) % SEQUENCE_COUNT;

export const isSameCommand = (a: Command, b: Command) =>
    a.op === b.op && a.group === b.group && a.command === b.command;

export const replyTo = (request: Frame, body: unknown): Frame => ({
    ...request,
    op: request.op === OP.read ? OP.readReply : OP.writeReply,
    body,
});

export function encodeFrame({ op, group, command, sequence, body }: Frame): Uint8Array {
    const content = encode(body);
    const header = new Uint8Array(HEADER_BYTES);
    const fields = fieldsOf(header);
    fields.setUint8(0, op);
    fields.setUint16(2, content.length);
    fields.setUint16(4, group);
    fields.setUint8(6, sequence);
    fields.setUint8(7, command);
    return concatBytes(header, content);
}

/** Joins the pieces that frames arrive in. A frame whose body is not CBOR is left out. */
export class FrameReader {
    private held: Uint8Array = new Uint8Array();

    take(piece: Uint8Array): Frame[] {
        this.held = concatBytes(this.held, piece);
        const frames: Frame[] = [];
        while (this.held.length >= HEADER_BYTES) {
            const fields = fieldsOf(this.held);
            const end = HEADER_BYTES + fields.getUint16(2);
            if (this.held.length < end) break;
            const body = decodeBody(this.held.subarray(HEADER_BYTES, end));
            this.held = this.held.subarray(end);
            if (body === undefined) continue;
            frames.push({
                op: fields.getUint8(0) & OP_MASK,
                group: fields.getUint16(4),
                sequence: fields.getUint8(6),
                command: fields.getUint8(7),
                body,
            });
        }
        return frames;
    }
}

function decodeBody(bytes: Uint8Array): unknown {
    try {
        return bytes.length === 0 ? {} : decode(bytes);
    } catch {
        return undefined;
    }
}
