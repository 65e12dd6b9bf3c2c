/**
 * With foreign keys on, SQLite empties a table row by row instead of truncating it. `task` must
 * check its own references. Call outside a transaction, since the pragma is ignored inside one.
 */
export function runWithoutForeignKeys(db, task) {
    db.execute('PRAGMA foreign_keys = OFF');
    try {
        task();
    } finally {
        db.execute('PRAGMA foreign_keys = ON');
    }
}
