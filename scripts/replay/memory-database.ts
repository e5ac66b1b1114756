import initSqlJs, { type Statement } from 'sql.js';
import type { SqlConnection, SqlValue } from '@/db/sql-connection';

const sqlite = initSqlJs();

/** Real SQLite, with no file. */
export async function openMemoryDatabase(): Promise<SqlConnection> {
    const database = new (await sqlite).Database();
    const prepared = new Map<string, Statement>();
    const statementFor = (sql: string) => {
        const statement = prepared.get(sql) ?? database.prepare(sql);
        prepared.set(sql, statement);
        return statement;
    };
    return {
        exec: async (sql) => void database.exec(sql),
        run: async (sql, values) => statementFor(sql).run(values),
        async rows(sql, values) {
            const statement = statementFor(sql);
            statement.bind(values);
            const rows: SqlValue[][] = [];
            while (statement.step()) rows.push(statement.get() as SqlValue[]);
            statement.reset();
            return rows;
        },
        close: async () => database.close(),
    };
}
