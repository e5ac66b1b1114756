// A gzip file of JSON lines, written and read one line at a time.
import { FlateErrorCode, Gunzip, Gzip, ZipPassThrough, type FlateError } from 'fflate';
import { BACKUP_LIMITS, BackupFileError, type FileFault } from '@/model/backup';
import type { PickedFile, WriteBytes } from '../files/file-exchange';

/** Higher levels take several times as long for a few percent. */
const PACKING_LEVEL = 3;
/** Deflate unpacks to 1,032 times its size at most, so this also bounds one step's memory. */
const PIECE_BYTES = 32 * 1024;
const GZIP_SIGNATURE = [0x1f, 0x8b];
/** A gzip file ends with the CRC-32 and the length of its contents. */
const TRAILER_BYTES = 8;
const NEWLINE = 0x0a;

export class LineWriter {
    private readonly gzip: Gzip;
    private readonly encoder = new TextEncoder();

    constructor(write: WriteBytes) {
        this.gzip = new Gzip({ level: PACKING_LEVEL, mtime: 0 }, (bytes) => write(bytes));
    }

    add(value: object): void {
        this.gzip.push(this.encoder.encode(`${JSON.stringify(value)}\n`));
    }

    end(): void {
        this.gzip.push(new Uint8Array(0), true);
    }
}

/** How long a line may be, and what it means if it is longer or is no JSON. */
export interface LineRule {
    maxLength: number;
    tooLong: FileFault;
    notJson: FileFault;
}

/** Throws a `BackupFileError` for whatever is wrong with the file itself. */
export class LineReader {
    private readonly gunzip = new Gunzip((bytes) => this.take(bytes));
    /** fflate does not check a gzip file's CRC, and offers CRC-32 only through this class. */
    private readonly contents = Object.assign(new ZipPassThrough(''), { ondata: () => undefined });
    private readonly decoder = new TextDecoder();
    private bytesRead = 0;
    private isAtEnd = false;
    private lastByte: number | undefined;
    private text = '';
    private position = 0;

    constructor(private readonly file: PickedFile) {}

    /** The next line's value, or undefined after the last. */
    async next({ maxLength, tooLong, notJson }: LineRule): Promise<unknown> {
        const line = await this.nextLine(maxLength);
        if (line === null) return undefined;
        if (line.length > maxLength) throw new BackupFileError(tooLong);
        try {
            return JSON.parse(line);
        } catch (cause) {
            throw new BackupFileError(notJson, { cause });
        }
    }

    /** Stops early once the line is longer than `maxLength`. */
    private async nextLine(maxLength: number): Promise<string | null> {
        let line = '';
        while (line.length <= maxLength) {
            const end = this.text.indexOf('\n', this.position);
            line += this.text.slice(this.position, end < 0 ? undefined : end);
            this.position = end + 1;
            if (end >= 0) break;
            this.text = '';
            if (this.isAtEnd) return line || null;
            await this.unpackPiece();
        }
        return line;
    }

    private async unpackPiece(): Promise<void> {
        if (Math.max(this.file.size ?? 0, this.bytesRead) > BACKUP_LIMITS.fileBytes) {
            throw new BackupFileError('tooLarge');
        }
        const piece = await this.file.read(this.bytesRead, PIECE_BYTES);
        if (this.bytesRead === 0) checkSignature(piece);
        this.bytesRead += piece.length;
        this.isAtEnd = piece.length < PIECE_BYTES;
        try {
            this.gunzip.push(piece, this.isAtEnd);
        } catch (cause) {
            const endedEarly = (cause as FlateError).code === FlateErrorCode.UnexpectedEOF;
            throw new BackupFileError(endedEarly ? 'cutShort' : 'damaged', { cause });
        }
        if (this.contents.size > BACKUP_LIMITS.unpackedBytes) throw new BackupFileError('tooLarge');
        if (this.isAtEnd) await this.checkTrailer();
    }

    private take(bytes: Uint8Array): void {
        this.contents.push(bytes);
        this.lastByte = bytes[bytes.length - 1] ?? this.lastByte;
        this.text += this.decoder.decode(bytes, { stream: true });
    }

    private async checkTrailer(): Promise<void> {
        if (this.contents.size === 0) throw new BackupFileError('cutShort');
        this.contents.push(new Uint8Array(0), true);
        const bytes = await this.file.read(this.bytesRead - TRAILER_BYTES, TRAILER_BYTES);
        const trailer = new DataView(bytes.buffer, bytes.byteOffset);
        const isWhole =
            trailer.getInt32(0, true) === this.contents.crc &&
            trailer.getUint32(4, true) === this.contents.size;
        // fflate misses a cut that falls between two of its codes. The last line then has no end.
        if (!isWhole) throw new BackupFileError(this.lastByte === NEWLINE ? 'damaged' : 'cutShort');
    }
}

function checkSignature(start: Uint8Array): void {
    const isGzip = GZIP_SIGNATURE.every((byte, index) => (start[index] ?? byte) === byte);
    if (!isGzip) throw new BackupFileError('notBackup');
}
