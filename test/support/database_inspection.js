/** Returns those of `values` (strings or bytes) that occur anywhere in the database file. */
export function findInDatabaseFile(core, values) {
    const fileBytes = Buffer.from(core.database.exportBytes());
    return values.filter((value) => fileBytes.includes(Buffer.from(value)));
}

/** Returns the rows of every table, by table name. */
export function dumpTables(core) {
    const tables = core.db.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'");
    return Object.fromEntries(
        tables.map(({ name }) => [name, core.db.getAll(`SELECT * FROM "${name}"`)]),
    );
}

/** While `isFull`, a write that needs a new page fails with SQLITE_FULL. */
export function setDiskFull(core, isFull) {
    // SQLite raises a limit that is below the file's size to that size.
    core.db.execute(`PRAGMA max_page_count = ${isFull ? 1 : 1_000_000}`);
}

/** Returns the `{ sql, params }` of each read that `task(core)` makes. */
export function recordQueries(core, task) {
    const queries = [];
    const db = { ...core.db };
    for (const method of ['getAll', 'getFirst']) {
        db[method] = (sql, params) => {
            queries.push({ sql, params });
            return core.db[method](sql, params);
        };
    }
    task({ ...core, db });
    return queries;
}

/** Returns the EXPLAIN QUERY PLAN rows of every read that `task(core)` makes. */
export function explainQueries(core, task) {
    return recordQueries(core, task).flatMap(({ sql, params }) =>
        core.db.getAll(`EXPLAIN QUERY PLAN ${sql}`, params),
    );
}
