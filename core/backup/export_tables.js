import { ROW_SCHEMAS } from './payload_schema';

const BATCH_SIZE = 500;
const NON_ASCII_CHARACTERS = /[\u0080-\uFFFF]/g;

// A restore inserts rows in this order, which decides how equal names and times are listed.
const ROW_ORDERS = { Account: 'sortOrder', AccountNote: 'accountId, noteId' };

/** One non-ASCII character would double the memory of the whole payload once it is decoded. */
function escapeNonAscii(json) {
    return json.replace(
        NON_ASCII_CHARACTERS,
        (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}

function encodeBlobColumns(crypto, row) {
    for (const column of Object.keys(row)) {
        if (ArrayBuffer.isView(row[column])) {
            row[column] = crypto.encodeBase64(row[column]);
        }
    }
    return row;
}

/** Yields the table's rows as JSON objects separated by commas. */
function* generateRowsJson(core, table) {
    const columns = Object.keys(ROW_SCHEMAS[table].shape);
    const sql = `SELECT ${columns.join(', ')} FROM "${table}"
                 ORDER BY ${ROW_ORDERS[table] ?? 'rowid'} LIMIT ? OFFSET ?`;
    const { rowCount } = core.db.getFirst(`SELECT count(*) AS rowCount FROM "${table}"`);
    for (let offset = 0; offset < rowCount; offset += BATCH_SIZE) {
        if (offset > 0) {
            yield ',';
        }
        yield core.db
            .getAll(sql, [BATCH_SIZE, offset])
            .map((row) => escapeNonAscii(JSON.stringify(encodeBlobColumns(core.crypto, row))))
            .join(',');
    }
}

function* generatePayloadJson(core) {
    for (const [index, table] of Object.keys(ROW_SCHEMAS).entries()) {
        yield `${index === 0 ? '{' : ','}"${table}":[`;
        yield* generateRowsJson(core, table);
        yield ']';
    }
    yield '}';
}

function concatenateBytes(chunks) {
    const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}

/** Returns the payload's plaintext bytes. Only one batch of rows is in memory at a time. */
export function exportTables(core) {
    return concatenateBytes(
        Array.from(generatePayloadJson(core), (json) => core.crypto.encodeUtf8(json)),
    );
}
