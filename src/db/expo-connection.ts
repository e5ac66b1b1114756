import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from './sql-connection';

const DATABASE_FILE = 'runs.db';

/** The async API only: the synchronous one blocks the tiles, and corrupts results on the web. */
export async function openExpoConnection(): Promise<SqlConnection> {
    const database = await openDatabaseAsync(DATABASE_FILE);
    return {
        exec: (sql) => database.execAsync(sql),
        close: () => database.closeAsync(),
        async rows(sql, values) {
            const statement = await database.prepareAsync(sql);
            try {
                const result = await statement.executeForRawResultAsync<SqlValue[]>(values);
                return (await result.getAllAsync()) as SqlValue[][];
            } finally {
                await statement.finalizeAsync();
            }
        },
    };
}
