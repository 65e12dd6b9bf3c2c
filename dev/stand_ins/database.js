import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** The database adapter over in-memory SQLite, plus `exportBytes()`, which returns the file. */
export async function createSqlJsDatabase(initialBytes) {
    const { Database } = await initSqlJs();
    const statements = new Map();
    let database = new Database(initialBytes && new Uint8Array(initialBytes));

    function withStatement(sql, params, task) {
        if (!statements.has(sql)) {
            statements.set(sql, database.prepare(sql));
        }
        const statement = statements.get(sql);
        try {
            statement.bind(params.map((value) => value ?? null));
            return task(statement);
        } finally {
            statement.reset();
        }
    }

    function readRows(statement) {
        const rows = [];
        let columnNames;
        while (statement.step()) {
            columnNames ??= statement.getColumnNames();
            const row = {};
            statement.get().forEach((value, index) => {
                row[columnNames[index]] = value;
            });
            rows.push(row);
        }
        return rows;
    }

    function readFirstRow(statement) {
        return statement.step() ? statement.getAsObject() : null;
    }

    const connection = {
        execute(script) {
            database.run(script);
        },
        run(sql, params = []) {
            withStatement(sql, params, (statement) => statement.step());
        },
        getAll: (sql, params = []) => withStatement(sql, params, readRows),
        getFirst: (sql, params = []) => withStatement(sql, params, readFirstRow),
        runTransaction(task) {
            database.run('BEGIN');
            try {
                const result = task();
                database.run('COMMIT');
                return result;
            } catch (error) {
                database.run('ROLLBACK');
                throw error;
            }
        },
    };

    return {
        open: () => connection,
        archive() {
            database.close();
            statements.clear();
            database = new Database();
        },
        exportBytes: () => database.export(),
    };
}
