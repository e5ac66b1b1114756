import { Buffer } from 'node:buffer';

/** Share and the file picker, in memory. */
export class MemoryFiles {
    shared = [];
    /** What the runner picks next. Null closes the picker. */
    toPick: Uint8Array | null = null;
    outcome = 'saved';
    openFiles = 0;

    async share(label, fill) {
        const pieces = [];
        await fill((bytes) => pieces.push(Buffer.from(bytes)));
        this.shared.push({ ...label, bytes: Buffer.concat(pieces) });
        return this.outcome;
    }

    async pick() {
        const bytes = this.toPick;
        if (!bytes) return null;
        this.openFiles += 1;
        return {
            size: bytes.length,
            read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
            close: () => (this.openFiles -= 1),
        };
    }

    removeCopies() {}
}
