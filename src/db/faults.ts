import type { StorageFault } from '@/model/storage-fault';
import { NewerDatabaseError } from './migrate';
import { SqliteError } from './sql-connection';

const SIGNS: [StorageFault, RegExp][] = [
    ['full', /disk is full|quota|no space left/i],
    ['damaged', /malformed|not a database|no such table/i],
    // A browser gives the database's file to one tab at a time.
    ['inUse', /access handle|database is locked/i],
    ['bug', /constraint failed|syntax error|no such column/i],
];

/** Whatever did not come from SQLite is the app's own mistake. */
export function faultOf(error: unknown): StorageFault {
    if (error instanceof NewerDatabaseError) return 'newer';
    if (error instanceof SqliteError)
        return SIGNS.find(([, sign]) => sign.test(error.message))?.[0] ?? 'other';
    // Drizzle wraps SQLite's error in one that quotes the query, and with it the runner's text.
    return error instanceof Error && error.cause ? faultOf(error.cause) : 'bug';
}
