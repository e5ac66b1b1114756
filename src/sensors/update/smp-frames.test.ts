import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { describeRecorded, hexBytes, recordedPackets } from '@test/recorded-packets';
import { GATT } from '../protocol/identifiers';
import { COMMANDS, stateSchema, uploadedSchema } from './smp-commands';
import { FrameReader, encodeFrame, isSameCommand, nextSequence, replyTo } from './smp-frames';

const hexOf = (bytes) => Buffer.from(bytes).toString('hex');
const withHex = (value) =>
    JSON.parse(JSON.stringify(value, (_, part) => (ArrayBuffer.isView(part) ? hexOf(part) : part)));

function readInPieces(bytes, size) {
    const reader = new FrameReader();
    const frames = [];
    for (let at = 0; at < bytes.length; at += size)
        frames.push(...reader.take(bytes.subarray(at, at + size)));
    return frames;
}

test('the header is big-endian', () => {
    const frame = { op: 2, group: 0x0102, command: 5, sequence: 9, body: { off: 1 } };
    expect(hexOf(encodeFrame(frame))).toBe('0200000601020905' + 'a1636f666601');
});

test('the sequence wraps within its byte', () => {
    expect([0, 254, 255].map(nextSequence)).toEqual([1, 255, 0]);
});

test('frames come back whole, however they are cut up', () => {
    const frame = fc.record({
        op: fc.nat(3),
        group: fc.nat(0xffff),
        command: fc.nat(255),
        sequence: fc.nat(255),
        body: fc.record({ off: fc.nat(), data: fc.uint8Array({ maxLength: 400, size: 'max' }) }),
    });
    fc.assert(
        fc.property(fc.array(frame), fc.integer({ min: 1, max: 300 }), (frames, size) => {
            const stream = Uint8Array.from(frames.flatMap((each) => [...encodeFrame(each)]));
            expect(withHex(readInPieces(stream, size))).toEqual(withHex(frames));
        }),
    );
});

test('no bytes make the reader throw', () => {
    // Loose bytes seldom have a length that they fill, so most get a header that fits them.
    const framed = fc
        .uint8Array({ maxLength: 255 })
        .map((body) => Uint8Array.of(1, 0, 0, body.length, 0, 1, 0, 0, ...body));
    fc.assert(
        fc.property(fc.array(fc.oneof(framed, framed, fc.uint8Array())), (pieces) => {
            const reader = new FrameReader();
            expect(() => pieces.forEach((piece) => reader.take(piece))).not.toThrow();
        }),
        { numRuns: 3000 },
    );
});

test('a body nested too deep to decode is skipped, and the next frame is read', () => {
    const next = { ...COMMANDS.reset, sequence: 1, body: {} };
    const reader = new FrameReader();
    expect(reader.take(hexBytes(`0100ffff00010000${'81'.repeat(0xffff)}`))).toEqual([]);
    expect(reader.take(encodeFrame(next))).toEqual([next]);
});

describeRecorded('frames recorded from real devices', () => {
    const recorded = () => recordedPackets([GATT.update.uuid.toUpperCase()]);
    const find = (command) => recorded().find(({ decoded }) => isSameCommand(decoded, command));
    const bodyOf = ({ hex }) => new FrameReader().take(hexBytes(hex))[0].body;

    test.each([1, 20, 244])('decode from pieces of %i bytes', (size) => {
        expect(recorded().length).toBeGreaterThan(0);
        for (const { hex, decoded } of recorded()) {
            const { op, group, command, seq: sequence, body } = decoded;
            expect(withHex(readInPieces(hexBytes(hex), size))).toEqual([
                { op, group, command, sequence, body },
            ]);
        }
    });

    test('a state reply gives its slots', () => {
        const reply = find(replyTo(COMMANDS.readState));
        const { images } = stateSchema.parse(bodyOf(reply));
        expect(images[0]).toMatchObject({ active: true, pending: false, confirmed: true });
        expect(hexOf(images[0].hash)).toBe(reply.decoded.body.images[0].hash);
    });

    test('an upload reply gives its offset', () => {
        const reply = find(replyTo(COMMANDS.upload));
        expect(uploadedSchema.parse(bodyOf(reply)).off).toBe(reply.decoded.body.off);
    });

    test('a state request is encoded as the reference client does', () => {
        const { hex, decoded } = find(COMMANDS.readState);
        const frame = { ...COMMANDS.readState, sequence: decoded.seq, body: {} };
        expect(hexOf(encodeFrame(frame))).toBe(hex);
    });
});
