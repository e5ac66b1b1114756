import { sha256 } from '@noble/hashes/sha2.js';
import { IMAGE_FORMAT } from './mcuboot-image';
import { REPLY_TIMEOUT_MS, type SmpClient } from './smp-client';
import { COMMANDS, uploadedSchema } from './smp-commands';
import { encodeFrame } from './smp-frames';
import { UpdateError } from './update-guard';

/** A device may erase its whole spare slot before it answers the first chunk. */
const FIRST_CHUNK_TIMEOUT_MS = 30_000;
/** A device can answer "success, offset 0" for ever. */
export const MOST_SETBACKS = 5;
/** CBOR needs up to this many more bytes for the length of a chunk than for that of none. */
const LENGTH_BYTES = 2;

/** Fills the device's spare slot. A device that holds part of this image says where to go on. */
export async function uploadImage(
    client: SmpClient,
    image: Uint8Array,
    onProgress: (sent: number) => void,
): Promise<void> {
    const opening = { len: image.length, sha: sha256(image) };
    let offset = 0;
    let furthest = 0;
    let setbacks = 0;
    while (offset < image.length) {
        const fields = { off: offset, ...(offset === 0 && opening) };
        const data = image.subarray(offset, offset + roomBeside(fields, client.frameLimit));
        const { off } = await client.request(
            COMMANDS.upload,
            { ...fields, data },
            uploadedSchema,
            offset === 0 ? FIRST_CHUNK_TIMEOUT_MS : REPLY_TIMEOUT_MS,
        );
        if (off > furthest) [furthest, setbacks] = [off, 0];
        else if (off <= offset) setbacks += 1;
        if (off > image.length || setbacks === MOST_SETBACKS) throw new UpdateError('refused');
        offset = off;
        onProgress(offset / image.length);
    }
}

function roomBeside(fields: object, frameLimit: number): number {
    const body = { ...fields, data: new Uint8Array() };
    const empty = encodeFrame({ ...COMMANDS.upload, sequence: 0, body });
    const room = frameLimit - empty.length - LENGTH_BYTES;
    // A device checks the image's header, so the first chunk has to hold all of it.
    if (room < IMAGE_FORMAT.headerBytes) throw new UpdateError('unsupported');
    return room;
}
