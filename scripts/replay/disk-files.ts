import { closeSync, openSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import type { FileExchange } from '@/services/files/file-exchange';

/** In place of Share and the picker: whatever is shared goes to `path`, and that file is picked. */
export class DiskFiles implements FileExchange {
    path = '';

    share: FileExchange['share'] = async (_label, fill) => {
        const file = openSync(this.path, 'w');
        try {
            await fill((bytes) => writeFileSync(file, bytes));
        } finally {
            closeSync(file);
        }
        return 'saved';
    };

    pick: FileExchange['pick'] = async () => {
        const file = await open(this.path);
        return {
            size: (await file.stat()).size,
            async read(offset, length) {
                const { buffer, bytesRead } = await file.read(
                    new Uint8Array(length),
                    0,
                    length,
                    offset,
                );
                return buffer.subarray(0, bytesRead);
            },
            close: () => void file.close(),
        };
    };

    removeCopies(): void {}
}
