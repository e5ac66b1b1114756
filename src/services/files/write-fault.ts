import { faultOf } from '@/db/faults';

/** As Android, iOS and browsers put it when a file does not fit. */
const NO_SPACE = /no space left|enough space|quota/i;

/** Why a file, or the database on the way to or from one, failed. */
export function writeFaultOf(error: unknown): 'full' | 'other' {
    const isFull =
        faultOf(error) === 'full' || (error instanceof Error && NO_SPACE.test(error.message));
    return isFull ? 'full' : 'other';
}
