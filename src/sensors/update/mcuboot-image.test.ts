import { Buffer } from 'node:buffer';
import { identifyImage } from './mcuboot-image';

const HASH = 'ab'.repeat(32);
/** Laid out as imgtool signs: a padded header, and entries on both sides of the hash. */
const SIGNED = Buffer.from(
    [
        '3db8f396 00000000 4000 0c00 04000000 00000000 02 0b 2c01 07000000 00000000',
        '00'.repeat(32), // padding
        'deadbeef', // program
        '0869 0c00 5000 0400 01000000', // protected entries
        `0769 5400 0100 2000 ${'11'.repeat(32)} 1000 2000 ${HASH} 2200 0400 22222222`,
    ]
        .join('')
        .replaceAll(' ', ''),
    'hex',
);

test('finds the version and the hash of a signed image', () => {
    const { version, hash } = identifyImage(SIGNED);
    expect([version, Buffer.from(hash).toString('hex')]).toEqual(['2.11.300', HASH]);
});

test('rejects an image cut short anywhere', () => {
    for (let length = 0; length < SIGNED.length; length += 1)
        expect(identifyImage(SIGNED.subarray(0, length))).toBeNull();
});

test('rejects a file of another kind', () => {
    expect(identifyImage(Uint8Array.from(SIGNED).fill(0, 0, 4))).toBeNull();
});
