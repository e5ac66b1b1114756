export type SqlValue = string | number | null;

/** What the app needs from SQLite: expo-sqlite supplies it, and sql.js in tests. */
export interface SqlConnection {
    /** Runs one or more statements that take no values. */
    exec(sql: string): Promise<void>;
    /** Runs a statement that gives no rows. */
    run(sql: string, values: SqlValue[]): Promise<void>;
    rows(sql: string, values: SqlValue[]): Promise<SqlValue[][]>;
    close(): Promise<void>;
}

export async function inTransaction<Result>(
    connection: SqlConnection,
    work: () => Promise<Result>,
): Promise<Result> {
    await connection.exec('BEGIN IMMEDIATE');
    try {
        const result = await work();
        await connection.exec('COMMIT');
        return result;
    } catch (error) {
        // On a full disk SQLite has rolled back already, and the first error is the one to report.
        await connection.exec('ROLLBACK').catch(() => undefined);
        throw error;
    }
}
