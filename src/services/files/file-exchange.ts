export interface FileLabel {
    name: string;
    mimeType: string;
}

export type WriteBytes = (bytes: Uint8Array) => void;

/** A phone does not tell an app whether its Share sheet was used or just closed. */
export type ShareOutcome = 'saved' | 'unknown';

export interface PickedFile {
    /** Some cloud folders do not say. */
    size: number | null;
    /** Fewer than `length` bytes only at the file's end. */
    read(offset: number, length: number): Promise<Uint8Array>;
    close(): void;
}

/** How files leave and enter the app: Share and a picker, or a download and a file chooser. */
export interface FileExchange {
    /** `fill` writes the file piece by piece. If it throws, nothing is shared or left behind. */
    share(label: FileLabel, fill: (write: WriteBytes) => unknown): Promise<ShareOutcome>;
    /** Null if the runner chose nothing. */
    pick(): Promise<PickedFile | null>;
    /** Removes the app's own copies of files that it shared or read. */
    removeCopies(): void;
}
