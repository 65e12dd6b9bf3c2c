import { createSqlJsDatabase } from '../../dev/stand_ins/database';

/** expo-sqlite binds an empty blob as NULL and, on iOS, ends text at the first NUL. */
function convertParam(value) {
    if (typeof value === 'string' && value.includes('\0')) {
        return value.slice(0, value.indexOf('\0'));
    }
    return ArrayBuffer.isView(value) && value.length === 0 ? null : value;
}

export async function createFakeDatabase(initialBytes) {
    const sqlJsDatabase = await createSqlJsDatabase(initialBytes);
    const sqlJsConnection = sqlJsDatabase.open();
    let failingWriteNumber = null;

    const connection = {
        ...sqlJsConnection,
        run(sql, params = []) {
            database.writeCount += 1;
            if (database.writeCount === failingWriteNumber) {
                throw new Error('Error code 13: database or disk is full');
            }
            sqlJsConnection.run(sql, params.map(convertParam));
        },
    };

    const database = {
        open: () => connection,
        archive() {
            database.archiveCount += 1;
            sqlJsDatabase.archive();
        },

        /** The number of `run` calls so far. */
        writeCount: 0,
        archiveCount: 0,
        exportBytes: sqlJsDatabase.exportBytes,
        /** Makes one later `run` call throw. A `writeNumber` of 1 is the next call. */
        failWrite(writeNumber) {
            failingWriteNumber = database.writeCount + writeNumber;
        },
    };
    return database;
}
