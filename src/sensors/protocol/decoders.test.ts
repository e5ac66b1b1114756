import fc from 'fast-check';
import { formSupport, parseVersion } from '@/model/firmware-version';
import { describeRecorded, hexBytes, recordedPackets } from '@test/recorded-packets';
import {
    decodeBattery,
    decodeForm,
    decodeHeartRate,
    decodeRunningSpeed,
    decodeText,
} from './decoders';
import { encodeForm, encodeRunningSpeed } from './encoders';

test.each(
    [decodeRunningSpeed, decodeHeartRate, decodeForm, decodeBattery, decodeText].map((d) => [
        d.name,
        d,
    ]),
)('no bytes make %s throw, and it reads none outside its packet', (_, decode) => {
    fc.assert(
        fc.property(fc.uint8Array({ maxLength: 24 }), (bytes) => {
            const inBuffer = Uint8Array.of(255, ...bytes, 255, 255, 255, 255).subarray(
                1,
                1 + bytes.length,
            );
            expect(decode(inBuffer)).toEqual(decode(bytes));
        }),
        { numRuns: 1500 },
    );
});

test.each([
    ['00 8002 55', { speedMps: 2.5, rawCadence: 85, rawLengthCm: null, totalM: null }],
    ['01 8002 55 b000', { speedMps: 2.5, rawCadence: 85, rawLengthCm: 176, totalM: null }],
    [
        'fa 8002 55 ffffffff 99',
        { speedMps: 2.5, rawCadence: 85, rawLengthCm: null, totalM: 429_496_729.5 },
    ],
    ['03 8002 55 b000 0a0000', null],
    ['', null],
])('running speed "%s"', (hex, packet) =>
    expect(decodeRunningSpeed(hexBytes(hex))).toEqual(packet),
);

test.each([
    ['00 96', { bpm: 150, hasContact: null }],
    ['02 96', { bpm: 150, hasContact: null }],
    ['05 2c01', { bpm: 300, hasContact: false }],
    ['1e 96 1000 0004', { bpm: 150, hasContact: true }],
    ['01 96', null],
    ['08 96 10', null],
])('heart rate "%s"', (hex, packet) => expect(decodeHeartRate(hexBytes(hex))).toEqual(packet));

test('form, battery and text', () => {
    expect(decodeForm(hexBytes('03 fa00 c801 ff'))).toEqual({
        strike: 'fore',
        gctMs: 250,
        legSwingMs: 456,
    });
    expect(decodeForm(hexBytes('09 fa00 0000'))).toEqual({
        strike: null,
        gctMs: 250,
        legSwingMs: 0,
    });
    expect(decodeForm(hexBytes('03 fa00 c8'))).toBeNull();
    expect(['64', '65', '00', ''].map((hex) => decodeBattery(hexBytes(hex)))).toEqual([
        100,
        null,
        0,
        null,
    ]);
    expect(['312e3300ff', '00'].map((hex) => decodeText(hexBytes(hex)))).toEqual(['1.3', null]);
});

test('the simulated pod’s bytes are those of the standard', () => {
    expect(encodeRunningSpeed(2.5, 85, 1)).toEqual(hexBytes('02 8002 55 0a000000'));
    expect(encodeForm({ strike: 'heel', gctMs: 250, legSwingMs: 456 })).toEqual(
        hexBytes('01 fa00 c801'),
    );
});

test.each([
    ['1.2.9', true, 'oldFirmware'],
    ['FW v1.2', false, 'oldFirmware'],
    ['1.3', true, 'yes'],
    ['1.10.0.7', true, 'yes'],
    ['2.0.0', false, 'none'],
    ['development', true, 'yes'],
    [null, false, 'none'],
])('firmware %s, with the form characteristic: %s', (firmware, hasForm, support) => {
    expect(formSupport({ firmware, hasForm })).toBe(support);
});

describeRecorded('packets from real devices', () => {
    const check = (characteristics, assert) => () => {
        const packets = recordedPackets(characteristics);
        expect(packets.length).toBeGreaterThan(0);
        packets.forEach(({ hex, decoded }) => assert(hexBytes(hex), decoded));
    };

    test(
        'running speed',
        check(['2A53'], (bytes, fields) =>
            expect(decodeRunningSpeed(bytes)).toEqual({
                speedMps: fields.speedMps,
                rawCadence: fields.cadenceRaw,
                rawLengthCm: fields.strideRawCm,
                totalM: fields.totalDistanceM,
            }),
        ),
    );

    test(
        'heart rate',
        check(['2A37'], (bytes, { bpm, contact }) =>
            expect(decodeHeartRate(bytes)).toEqual({ bpm, hasContact: contact }),
        ),
    );

    test(
        'text',
        check(['2A24', '2A26', '2A28', '2A29'], (bytes, { text }) =>
            expect(decodeText(bytes)).toBe(text),
        ),
    );

    test(
        'versions',
        check(['2A26', '2A28'], (bytes, { version }) =>
            expect(parseVersion(decodeText(bytes))).toEqual(version),
        ),
    );
});
