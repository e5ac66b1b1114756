import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { identifyImage } from './mcuboot-image';

const hex = (...parts) => Buffer.from(parts.join('').replaceAll(' ', ''), 'hex');
/** Laid out as imgtool signs: a padded header, and entries on both sides of the hash. */
const HASHED = hex(
    '3db8f396 00000000 4000 0c00 04000000 00000000 02 0b 2c01 07000000 00000000',
    '00'.repeat(32), // padding
    'deadbeef', // program
    '0869 0c00 5000 0400 01000000', // protected entries
);
const HASH = createHash('sha256').update(HASHED).digest('hex');
const SIGNED = Buffer.concat([
    HASHED,
    hex(`0769 5400 0100 2000 ${'11'.repeat(32)} 1000 2000 ${HASH} 2200 0400 22222222`),
]);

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

test('rejects an image with one bit changed in its header, program or protected trailer', () => {
    for (let index = 0; index < HASHED.length; index += 1) {
        const damaged = Uint8Array.from(SIGNED);
        damaged[index] ^= 1;
        expect(identifyImage(damaged)).toBeNull();
    }
});
