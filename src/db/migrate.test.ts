import { readFileSync } from 'node:fs';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { TestDisk } from '@test/test-disk';
import { migrate } from './migrate';
import * as schema from './schema';

async function format1() {
    const disk = new TestDisk(readFileSync('test/releases/1.0.0/runs.db'));
    return { disk, connection: await disk.connect() };
}

test('migrating keeps every sample, its foreign key, and WITHOUT ROWID', async () => {
    const { disk, connection } = await format1();
    const samples = disk.query('SELECT * FROM sample');
    await migrate(connection);
    expect(samples).toHaveLength(172);
    expect(disk.query('SELECT * FROM sample')).toEqual(samples);
    expect(disk.query("SELECT wr FROM pragma_table_list WHERE name = 'sample'")).toEqual([[1]]);
    expect(disk.query('PRAGMA foreign_key_check')).toEqual([]);
    disk.query("PRAGMA foreign_keys = ON; DELETE FROM workout WHERE id = 'run-1'");
    expect([disk.count('sample'), disk.count('analysis')]).toEqual([47, 1]);
});

test('the migrations give the tables and columns of the schema', async () => {
    const { disk, connection } = await format1();
    await migrate(connection);
    const tables = Object.entries(schema)
        .filter(([name]) => name.endsWith('Table'))
        .map(([, table]) => getTableConfig(table));
    expect(disk.query("SELECT name FROM sqlite_master WHERE type = 'table'").flat().sort()).toEqual(
        tables.map(({ name }) => name).sort(),
    );
    for (const { name, columns } of tables) {
        const stored = disk.query(`SELECT name, "notnull" FROM pragma_table_info('${name}')`);
        expect(stored.sort()).toEqual(
            columns.map((column) => [column.name, +column.notNull]).sort(),
        );
    }
});

test('only a run’s own default name becomes no name, and movement in a pause stays known', async () => {
    const { disk, connection } = await format1();
    // Noon in UTC is the next day twelve hours east.
    disk.query(`UPDATE workout SET name = 'Treadmill run 7 Jan 2027', utcOffsetMin = 720, movedWhilePaused = 1 WHERE id = 'run-1';
        UPDATE workout SET name = 'Treadmill run 5 Jan 2027' WHERE id = 'run-3'`);
    await migrate(connection);
    expect(disk.query('SELECT name, podPausedM FROM workout ORDER BY id')).toEqual([
        ['', null],
        ['', 0],
        ['Treadmill run 5 Jan 2027', 0],
    ]);
});
