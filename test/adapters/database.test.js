import { createDatabaseAdapter } from '../../adapters/database';
import { createSqlJsDatabase } from '../../dev/stand_ins/database';
import { createFakeFileSystem } from '../fakes/file_system';
import { createFakeSqlite } from '../fakes/sqlite';

const SCHEMA = "CREATE TABLE Item (value UNIQUE); INSERT INTO Item VALUES ('a'), ('b');";
const INSERT_ITEM = 'INSERT INTO Item VALUES (?)';
const SELECT_ITEMS = 'SELECT value FROM Item ORDER BY rowid';

async function createPhoneDatabase(overrides) {
    return createDatabaseAdapter({
        SQLite: await createFakeSqlite(),
        FileSystem: createFakeFileSystem(),
        clock: { getNow: () => 1_800_000_000_000 },
        platform: 'android',
        ...overrides,
    });
}

describe.each([
    ['the phone adapter', createPhoneDatabase],
    ['the sql.js stand-in', createSqlJsDatabase],
])('%s', (name, createDatabase) => {
    let database, connection;

    beforeEach(async () => {
        database = await createDatabase();
        connection = database.open();
        connection.execute(SCHEMA);
    });

    test('returns the same connection from every open', () => {
        expect(database.open()).toBe(connection);
    });

    test.each([
        ['an epoch time', 1_800_000_000_123, 1_800_000_000_123],
        ['a boolean', true, 1],
        ['undefined', undefined, null],
        ['a subarray', Uint8Array.of(1, 2, 3).subarray(1), Uint8Array.of(2, 3)],
    ])('binds %s', (description, value, expected) => {
        expect(connection.getFirst('SELECT ? AS value', [value])).toEqual({ value: expected });
    });

    test('returns null when no row matches', () => {
        expect(connection.getFirst('SELECT * FROM Item WHERE value = ?', ['z'])).toBeNull();
    });

    test('releases the table after reading only the first row', () => {
        connection.getFirst(SELECT_ITEMS);

        expect(() => connection.execute('DROP TABLE Item')).not.toThrow();
    });

    test('commits a write that returns rows', () => {
        connection.runTransaction(() => connection.run('DELETE FROM Item RETURNING value'));

        expect(connection.getAll(SELECT_ITEMS)).toEqual([]);
    });

    test('returns the result of the transaction task', () => {
        expect(connection.runTransaction(() => 'id-1')).toBe('id-1');
    });

    test('rolls back every write of a failed transaction', () => {
        function insertDuplicate() {
            connection.run(INSERT_ITEM, ['c']);
            connection.run(INSERT_ITEM, ['a']);
        }

        expect(() => connection.runTransaction(insertDuplicate)).toThrow('UNIQUE');
        expect(connection.getAll(SELECT_ITEMS)).toEqual([{ value: 'a' }, { value: 'b' }]);
    });

    test('reuses a statement after it failed', () => {
        expect(() => connection.run(INSERT_ITEM, ['a'])).toThrow('UNIQUE');

        connection.run(INSERT_ITEM, ['c']);

        expect(connection.getAll(SELECT_ITEMS)).toHaveLength(3);
    });

    test('opens an empty database after archiving', () => {
        connection.getAll(SELECT_ITEMS);

        database.archive();

        expect(() => database.open().getAll(SELECT_ITEMS)).toThrow('no such table');
    });
});

test('archives the database file together with its journal', async () => {
    const FileSystem = createFakeFileSystem({
        'file:///files/SQLite/hushbell.db': 'pages',
        'file:///files/SQLite/hushbell.db-journal': 'journal',
    });
    const database = await createPhoneDatabase({ FileSystem });

    database.archive();

    expect(FileSystem.contents).toEqual({
        'file:///files/SQLite/hushbell-1800000000000.db': 'pages',
        'file:///files/SQLite/hushbell-1800000000000.db-journal': 'journal',
    });
});

test('excludes the database directory from iOS backups', async () => {
    const nativeModule = { excludeFromBackup: jest.fn() };
    const database = await createPhoneDatabase({ platform: 'ios', nativeModule });

    database.open();

    expect(nativeModule.excludeFromBackup).toHaveBeenCalledWith('/files/SQLite');
});

test.each(['foreign_keys', 'secure_delete'])('sql.js keeps %s on after an export', async (name) => {
    const database = await createSqlJsDatabase();
    database.open().execute(`PRAGMA ${name} = ON; ${SCHEMA}`);

    database.exportBytes();

    expect(database.open().getFirst(`PRAGMA ${name}`)).toEqual({ [name]: 1 });
});
