import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { logError } from '@/model/log-error';
import type { FileExchange, PickedFile } from './file-exchange';

/** iOS drops a sheet or a dialog that is asked for while another is still opening or closing. */
const TRANSITION_MS = 500;

const wait = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));
const copies = () => new Directory(Paths.cache, 'exchange');

function removeCopies(): void {
    try {
        if (copies().exists) copies().delete();
    } catch (error) {
        logError('removing shared files', error);
    }
}

/** The folder holds one file at a time, so that none pile up. */
function newCopy(name: string): File {
    removeCopies();
    copies().create({ idempotent: true });
    return new File(copies(), name);
}

/**
 * A cloud folder may give a stream that can be read only once, so the file is read from a copy. That
 * is made at the first read, which spares copying a file that its size rules out.
 */
function readThroughCopy(uri: string, size: number | null): PickedFile {
    let handle: FileHandle | null = null;
    return {
        size,
        async read(offset, length) {
            if (!handle) {
                const copy = newCopy('picked');
                await new File(uri).copy(copy);
                handle = copy.open(FileMode.ReadOnly);
            }
            // Reads are synchronous, so without this no progress would show and no tap would land.
            await wait(0);
            handle.offset = offset;
            return handle.readBytes(length);
        },
        close() {
            handle?.close();
            removeCopies();
        },
    };
}

export const platformFiles: FileExchange = {
    removeCopies,

    // A shared file stays until the next one or the next launch: on Android the app that receives
    // it may read it after the sheet has closed.
    async share({ name, mimeType }, fill) {
        const dialogOpened = wait(TRANSITION_MS);
        try {
            const file = newCopy(name);
            file.create();
            const handle = file.open(FileMode.WriteOnly);
            try {
                await fill((bytes) => handle.writeBytes(bytes));
            } finally {
                handle.close();
            }
            await dialogOpened;
            await shareAsync(file.uri, { mimeType });
            return 'unknown';
        } catch (error) {
            removeCopies();
            throw error;
        }
    },

    async pick() {
        // Any type, since folders label the same file differently. The picker's own copy would be
        // made on Android's main thread, however large the file.
        const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
        const asset = assets?.[0];
        if (!asset) return null;
        await wait(TRANSITION_MS);
        return readThroughCopy(asset.uri, asset.size ?? null);
    },
};
