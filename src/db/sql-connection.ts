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

/** An error from SQLite or its file, as against one from the app's own code. */
export class SqliteError extends Error {}

function asSqliteError(error: unknown): never {
    throw new SqliteError(error instanceof Error ? error.message : String(error));
}

/** Opens a connection whose every failure is an `SqliteError`. */
export async function openWithSqliteErrors(
    connect: () => Promise<SqlConnection>,
): Promise<SqlConnection> {
    const connection = await connect().catch(asSqliteError);
    return {
        exec: (sql) => connection.exec(sql).catch(asSqliteError),
        run: (sql, values) => connection.run(sql, values).catch(asSqliteError),
        rows: (sql, values) => connection.rows(sql, values).catch(asSqliteError),
        close: () => connection.close().catch(asSqliteError),
    };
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
