const DATABASE_NAME = 'hushbell.db';
// A journal left by an interrupted write belongs to the old file, so it is renamed too.
const FILE_SUFFIXES = ['', '-journal'];

function createConnection(database) {
    const statements = new Map();

    function executeStatement(sql, params = []) {
        if (!statements.has(sql)) {
            statements.set(sql, database.prepareSync(sql));
        }
        return statements.get(sql).executeSync(params);
    }

    return {
        execute: (script) => database.execSync(script),
        run(sql, params) {
            // Unread rows, as from RETURNING, would keep the statement active and block COMMIT.
            executeStatement(sql, params).getAllSync();
        },
        getAll: (sql, params) => executeStatement(sql, params).getAllSync(),
        getFirst(sql, params) {
            const result = executeStatement(sql, params);
            const row = result.getFirstSync();
            result.resetSync();
            return row;
        },
        runTransaction(task) {
            let result;
            database.withTransactionSync(() => {
                result = task();
            });
            return result;
        },
    };
}

export function createDatabaseAdapter({ SQLite, FileSystem, nativeModule, clock, platform }) {
    const directoryPath = SQLite.defaultDatabaseDirectory;
    let database = null;
    let connection = null;

    return {
        open() {
            if (!database) {
                database = SQLite.openDatabaseSync(DATABASE_NAME);
                connection = createConnection(database);
            }
            if (platform === 'ios') {
                nativeModule.excludeFromBackup(directoryPath);
            }
            return connection;
        },
        archive() {
            // closeSync also finalizes the cached statements.
            database?.closeSync();
            database = null;
            const archiveName = `hushbell-${clock.getNow()}.db`;
            for (const suffix of FILE_SUFFIXES) {
                const file = new FileSystem.File(`file://${directoryPath}`, DATABASE_NAME + suffix);
                if (file.exists) {
                    file.rename(archiveName + suffix);
                }
            }
        },
    };
}
