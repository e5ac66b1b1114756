import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { migrate } from './migrate';
import { inTransaction, openWithSqliteErrors, type SqlConnection } from './sql-connection';

export type Queries = SqliteRemoteDatabase;

interface Opened {
    connection: SqlConnection;
    queries: Queries;
}

/** The app's one connection. Work takes turns on it, since transactions cannot overlap. */
export class RunDatabase {
    private opened: Opened | null = null;
    private queue: Promise<unknown> = Promise.resolve();

    constructor(private readonly connect: () => Promise<SqlConnection>) {}

    read<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
        return this.inTurn(({ queries }) => work(queries));
    }

    /** All of the work is committed, or none. */
    write<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
        return this.inTurn(({ connection, queries }) =>
            inTransaction(connection, () => work(queries)),
        );
    }

    private inTurn<Result>(work: (opened: Opened) => Promise<Result>): Promise<Result> {
        const result = this.queue.then(async () => work((this.opened ??= await this.open())));
        this.queue = result.catch(() => undefined);
        return result;
    }

    private async open(): Promise<Opened> {
        const connection = await openWithSqliteErrors(this.connect);
        try {
            // First, so that a database that is damaged or too new is never written to.
            await migrate(connection);
            await connection.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
        } catch (error) {
            await connection.close();
            throw error;
        }
        // No query here uses Drizzle's `get`, so the answer is always a list of rows.
        const queries = drizzle(async (sql, values, method) => {
            if (method !== 'run') return { rows: await connection.rows(sql, values) };
            await connection.run(sql, values);
            return { rows: [] };
        });
        return { connection, queries };
    }
}
