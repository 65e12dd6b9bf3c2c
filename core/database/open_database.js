import { CoreError } from '../errors';
import { MIGRATIONS } from './migrations';

// A negative cache_size is in KiB. 16 MB holds every index of a vault of 10,000 accounts.
const CONNECTION_PRAGMAS = `
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
    PRAGMA cache_size = -16000;`;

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
        db.execute(CONNECTION_PRAGMAS);
        migrateDatabase(db);
        return db;
    } catch (cause) {
        throw cause instanceof CoreError
            ? cause
            : new CoreError('databaseUnreadable', 'Failed to open the database', { cause });
    }
}
