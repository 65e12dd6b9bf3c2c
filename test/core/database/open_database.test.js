import { MIGRATIONS } from '../../../core/database/migrations';
import { openDatabase } from '../../../core/database/open_database';
import { createFakeDatabase } from '../../fakes/database';
import { captureError } from '../../support/errors';

test.each([
    ['user_version', MIGRATIONS.length],
    ['foreign_keys', 1],
    ['secure_delete', 1],
    ['journal_mode', 'delete'],
])('opens a new database with %s = %s', async (pragma, expectedValue) => {
    const db = openDatabase(await createFakeDatabase());

    expect(db.getFirst(`PRAGMA ${pragma}`)).toEqual({ [pragma]: expectedValue });
});

test('refuses a database that is newer than the app, and leaves it unchanged', async () => {
    const database = await createFakeDatabase();
    openDatabase(database).execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const expectedBytes = Buffer.from(database.exportBytes());

    expect(captureError(() => openDatabase(database)).code).toBe('databaseTooNew');
    expect(expectedBytes.equals(database.exportBytes())).toBe(true);
});

test('refuses a file that is not a database, and does not replace it', async () => {
    const database = await createFakeDatabase(Buffer.alloc(4096, 'not a database'));

    expect(captureError(() => openDatabase(database)).code).toBe('databaseUnreadable');
    expect(database.archiveCount).toBe(0);
});

test('completes a migration that a full disk interrupted', async () => {
    const database = await createFakeDatabase();
    database.open().execute('PRAGMA max_page_count = 8');
    expect(captureError(() => openDatabase(database)).code).toBe('databaseUnreadable');
    database.open().execute('PRAGMA max_page_count = 1000');

    const db = openDatabase(database);

    expect(db.getFirst('PRAGMA user_version').user_version).toBe(MIGRATIONS.length);
});
