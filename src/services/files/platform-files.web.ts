import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange } from './file-exchange';

/** The last download's address. It must outlive the click, since the browser reads it later. */
let downloadUrl: string | null = null;

function removeCopies(): void {
    if (downloadUrl) URL.revokeObjectURL(downloadUrl);
    downloadUrl = null;
}

export const platformFiles: FileExchange = {
    removeCopies,

    async share({ name, mimeType }, fill) {
        // A browser keeps a Blob's bytes outside the page's heap, and on disk if need be.
        const pieces: Blob[] = [];
        await fill((bytes) => pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
        removeCopies();
        downloadUrl = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
        Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
        return 'saved';
    },

    async pick() {
        const { assets } = await getDocumentAsync({ base64: false });
        const { file, uri } = assets?.[0] ?? {};
        if (!file || !uri) return null;
        return {
            size: file.size,
            read: async (offset, length) =>
                new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
            close: () => URL.revokeObjectURL(uri),
        };
    },
};
