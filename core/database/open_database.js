import { CoreError } from '../errors';
import { MIGRATIONS } from './migrations';

function migrateDatabase(db) {
    const storedVersion = db.getFirst('PRAGMA user_version').user_version;
    if (storedVersion > MIGRATIONS.length) {
        throw new CoreError(
            'databaseTooNew',
            `user_version must be at most ${MIGRATIONS.length}, got ${storedVersion}`,
        );
    }
    for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
        db.runTransaction(() => {
            db.execute(MIGRATIONS[version]);
            db.execute(`PRAGMA user_version = ${version + 1}`);
        });
    }
}

/** Returns the migrated connection. Throws `databaseTooNew` or `databaseUnreadable`. */
export function openDatabase(database) {
    try {
        const db = database.open();
        db.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
        migrateDatabase(db);
        return db;
    } catch (cause) {
        throw cause instanceof CoreError
            ? cause
            : new CoreError('databaseUnreadable', 'Failed to open the database', { cause });
    }
}
