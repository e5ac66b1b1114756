import { createHash } from 'node:crypto';
import { DEMO_POD } from '@/model/demo';
import { IMAGE_FORMAT } from '@/sensors/update/mcuboot-image';
import { addToManifest } from './manifest-file';

// Makes up the demo pod's image: MCUboot's header and trailer around text that is no program.

const VERSION = { major: 1, minor: 4, patch: 0 };
/** About five seconds of upload. */
const PROGRAM_BYTES = 20_000;
const { magic, headerBytes, at, trailerMagic, tagBytes, hashType, hashBytes } = IMAGE_FORMAT;

const header = Buffer.alloc(headerBytes);
header.writeUInt32LE(magic, 0);
header.writeUInt16LE(headerBytes, at.headerSize);
header.writeUInt32LE(PROGRAM_BYTES, at.programSize);
header.writeUInt8(VERSION.major, at.major);
header.writeUInt8(VERSION.minor, at.minor);
header.writeUInt16LE(VERSION.patch, at.patch);

function tag(type: number, length: number) {
    const bytes = Buffer.alloc(tagBytes);
    bytes.writeUInt16LE(type, 0);
    bytes.writeUInt16LE(length, 2);
    return bytes;
}

const program = Buffer.alloc(PROGRAM_BYTES, 'Made up for the demo pod. ');
const image = Buffer.concat([
    header,
    program,
    tag(trailerMagic, 2 * tagBytes + hashBytes),
    tag(hashType, hashBytes),
    createHash('sha256').update(header).update(program).digest(),
]);
addToManifest(DEMO_POD.maker, DEMO_POD.model, image);
