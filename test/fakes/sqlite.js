import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** As in expo-sqlite, executing steps once and leaves the statement active until it is read. */
function executeStatement(statement, params) {
    statement.bind(params.map((value) => value ?? null));
    let hasRow = statement.step();

    return {
        getFirstSync: () => (hasRow ? statement.getAsObject() : null),
        getAllSync() {
            const rows = [];
            for (; hasRow; hasRow = statement.step()) {
                rows.push(statement.getAsObject());
            }
            return rows;
        },
        resetSync: () => statement.reset(),
    };
}

function wrapDatabase(database) {
    return {
        execSync: (script) => database.run(script),
        prepareSync(sql) {
            const statement = database.prepare(sql);
            return { executeSync: (params) => executeStatement(statement, params) };
        },
        withTransactionSync(task) {
            try {
                database.run('BEGIN');
                task();
                database.run('COMMIT');
            } catch (error) {
                database.run('ROLLBACK');
                throw error;
            }
        },
        closeSync: () => database.close(),
    };
}

/** The synchronous API of expo-sqlite over sql.js. Each open starts an empty database. */
export async function createFakeSqlite() {
    const { Database } = await initSqlJs();

    return {
        defaultDatabaseDirectory: '/files/SQLite',
        openDatabaseSync: () => wrapDatabase(new Database()),
    };
}
