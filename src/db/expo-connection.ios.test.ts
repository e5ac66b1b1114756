import { openExpoConnection } from './expo-connection';
import { faultOf } from './faults';
import { RunDatabase } from './run-database';
import { readRunPage } from './run-reads';

// expo-sqlite's own JavaScript runs, over real SQLite in place of its native module.
const mockNative = { prepared: [], finalised: [], opened: 0, closed: 0, failsToOpen: false };
jest.mock('expo-sqlite', () =>
    jest.requireActual('../../node_modules/expo-sqlite/src/SQLiteDatabase'),
);
jest.mock('../../node_modules/expo-sqlite/src/SQLiteDevToolsClient', () => ({
    registerDatabaseForDevToolsAsync() {},
    unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('../../node_modules/expo-sqlite/src/ExpoSQLite', () => ({
    defaultDatabaseDirectory: '/documents/SQLite',
    ensureDatabasePathExistsAsync: async () => {},
    NativeDatabase: class {
        async initAsync() {
            if (mockNative.failsToOpen) throw new Error('database is locked');
            this.sqlite = new (await jest.requireActual('sql.js')()).Database();
            mockNative.opened += 1;
        }
        execAsync = async (sql) => void this.sqlite.exec(sql);
        closeAsync = async () => void (mockNative.closed += 1);
        async prepareAsync(statement, sql) {
            Object.assign(statement, { sql, inner: this.sqlite.prepare(sql) });
            mockNative.prepared.push(sql);
        }
    },
    NativeStatement: class {
        async runAsync(_database, values) {
            this.inner.bind(Object.values(values));
            try {
                return { firstRowValues: this.inner.step() ? this.inner.get() : [] };
            } catch (error) {
                this.error = error;
                throw error;
            }
        }
        async getAllAsync() {
            const rows = [];
            while (this.inner.step()) rows.push(this.inner.get());
            return rows;
        }
        getColumnNamesAsync = async () => this.inner.getColumnNames();
        // As in SQLite, a statement that failed reports that again as it is finalised.
        async finalizeAsync() {
            mockNative.finalised.push(this.sql);
            if (this.error) throw new Error('finalize failed');
        }
    },
}));

const INSERT = 'INSERT INTO run VALUES (?, ?)';
async function withTable() {
    const connection = await openExpoConnection();
    await connection.exec('CREATE TABLE run (id integer PRIMARY KEY, name text)');
    return connection;
}

beforeEach(() =>
    Object.assign(mockNative, {
        prepared: [],
        finalised: [],
        opened: 0,
        closed: 0,
        failsToOpen: false,
    }),
);

test('rows come back whole and in order, and each statement is prepared once', async () => {
    const connection = await withTable();
    const rows = [
        [1, 'วิ่ง 🏃'],
        [2, null],
        [3, "it's"],
    ];
    for (const row of rows) await connection.run(INSERT, row);
    const select = 'SELECT * FROM run WHERE id >= ?';
    expect(await connection.rows(select, [1])).toEqual(rows);
    expect(await connection.rows(select, [3])).toEqual([rows[2]]);
    expect(await connection.rows(select, [4])).toEqual([]);
    expect(mockNative.prepared).toEqual([INSERT, select]);
    await connection.close();
    expect(mockNative.closed).toBe(1);
});

test('a statement that fails gives its own error, is finalised, and is prepared afresh', async () => {
    const connection = await withTable();
    await connection.run(INSERT, [1, 'first']);
    await expect(connection.run(INSERT, [1, 'again'])).rejects.toThrow('UNIQUE constraint failed');
    expect(mockNative.finalised).toEqual([INSERT]);
    await connection.run(INSERT, [2, 'second']);
    expect(mockNative.prepared).toEqual([INSERT, INSERT]);
    expect(await connection.rows('SELECT count(*) FROM run', [])).toEqual([[2]]);
});

test('a file that will not open is a storage fault, and the next read tries again', async () => {
    const database = new RunDatabase(openExpoConnection);
    const read = () => database.read((db) => readRunPage(db, 5, null));
    mockNative.failsToOpen = true;
    expect(await read().catch(faultOf)).toBe('inUse');
    mockNative.failsToOpen = false;
    expect(await read()).toEqual([]);
    expect(mockNative.opened).toBe(1);
});
