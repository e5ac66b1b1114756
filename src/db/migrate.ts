import bundle from '../../drizzle/migrations';
import { inTransaction, type SqlConnection } from './sql-connection';

export class NewerDatabaseError extends Error {}

/** Applies the migrations that a database lacks, all or none. Its `user_version` counts them. */
export async function migrate(connection: SqlConnection): Promise<void> {
    const scripts = Object.values(bundle.migrations);
    const [[version] = []] = await connection.rows('PRAGMA user_version', []);
    const applied = Number(version);
    if (applied > scripts.length) throw new NewerDatabaseError(`Format ${applied} is unknown`);
    if (applied === scripts.length) return;
    await inTransaction(connection, async () => {
        for (const script of scripts.slice(applied)) await connection.exec(script);
        await connection.exec(`PRAGMA user_version = ${scripts.length}`);
    });
}
