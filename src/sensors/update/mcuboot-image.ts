import { sha256 } from '@noble/hashes/sha2.js';
import { fieldsOf } from '../protocol/decoders';

/** MCUboot's image format: a header, the program, then a trailer of typed entries. */
export const IMAGE_FORMAT = {
    magic: 0x96f3b83d,
    headerBytes: 32,
    /** Where the header's fields are. */
    at: { headerSize: 8, protectedSize: 10, programSize: 12, major: 20, minor: 21, patch: 22 },
    trailerMagic: 0x6907,
    /** The trailer and each of its entries begin with a u16 type and a u16 length. */
    tagBytes: 4,
    hashType: 0x10,
    hashBytes: 32,
} as const;

export interface ImageIdentity {
    version: string;
    /** What a device lists the image by. It covers the header, program and protected trailer. */
    hash: Uint8Array<ArrayBuffer>;
}

/** Null for anything but a whole MCUboot image whose contents have the SHA-256 in its trailer. */
export function identifyImage(bytes: Uint8Array): ImageIdentity | null {
    const { magic, headerBytes, at, trailerMagic, tagBytes, hashType, hashBytes } = IMAGE_FORMAT;
    const fields = fieldsOf(bytes);
    const u16 = (offset: number) => fields.getUint16(offset, true);
    if (bytes.length < headerBytes || fields.getUint32(0, true) !== magic) return null;

    const trailer =
        u16(at.headerSize) + fields.getUint32(at.programSize, true) + u16(at.protectedSize);
    if (trailer + tagBytes > bytes.length || u16(trailer) !== trailerMagic) return null;
    const end = trailer + u16(trailer + 2);
    if (end > bytes.length) return null;

    const version = [bytes[at.major], bytes[at.minor], u16(at.patch)].join('.');
    let entry = trailer + tagBytes;
    while (entry + tagBytes + hashBytes <= end) {
        const value = entry + tagBytes;
        if (u16(entry) === hashType) {
            const hash = bytes.slice(value, value + hashBytes);
            return isSameHash(hash, sha256(bytes.subarray(0, trailer))) ? { version, hash } : null;
        }
        entry = value + u16(entry + 2);
    }
    return null;
}

export const isSameHash = (a: Uint8Array, b: Uint8Array) =>
    a.length === b.length && a.every((byte, index) => byte === b[index]);
