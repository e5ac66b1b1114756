/** Why a file cannot be restored. */
export type FileFault = 'notBackup' | 'cutShort' | 'damaged' | 'newer' | 'tooLarge';

export class BackupFileError extends Error {
    constructor(
        readonly fault: FileFault,
        options?: ErrorOptions,
    ) {
        super(`The backup file was refused: ${fault}`, options);
    }
}

export const MB = 1_000_000;
export const GB = 1000 * MB;

/** An hour's run takes about 0.05 MB, and 0.2 MB unpacked. */
export const BACKUP_LIMITS = {
    fileBytes: 1 * GB,
    unpackedBytes: 4 * GB,
    /** One run, unpacked. */
    runBytes: 64 * MB,
};

/** History mentions backing up once this many runs are in no backup. */
export const REMIND_FROM_RUNS = 10;
