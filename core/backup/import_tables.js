import { sortAccountsByName } from '../accounts/account_order';
import { normalizeForSearch } from '../text';
import { ROW_SCHEMAS } from './payload_schema';

const BLOB_COLUMNS = new Set([
    'kdfSalt',
    'verifier',
    'passwordNonce',
    'passwordCipher',
    'contentNonce',
    'contentCipher',
]);

/** `derivedColumns` maps a column to the function of `(row, index)` that computes it. */
function insertRows(core, table, rows, derivedColumns = {}) {
    const columns = Object.keys({ ...ROW_SCHEMAS[table].shape, ...derivedColumns });
    const placeholders = columns.map(() => '?').join(', ');
    const sql = `INSERT INTO "${table}" (${columns.join(', ')}) VALUES (${placeholders})`;

    function getValue(row, index, column) {
        if (column in derivedColumns) {
            return derivedColumns[column](row, index);
        }
        const value = row[column];
        return value !== null && BLOB_COLUMNS.has(column) ? core.crypto.decodeBase64(value) : value;
    }

    rows.forEach((row, index) => {
        const values = columns.map((column) => getValue(row, index, column));
        core.db.run(sql, values);
    });
}

/**
 * Inserts validated `tables` into an empty vault, without the notification ids and widget
 * bindings of the phone that wrote them. Call inside a transaction.
 */
export function importTables(core, tables) {
    const getSearchName = (row) => normalizeForSearch(row.name);
    insertRows(core, 'Vault', tables.Vault);
    insertRows(core, 'Group', tables.Group, { searchName: getSearchName });
    insertRows(core, 'Account', sortAccountsByName(core, tables.Account), {
        searchName: getSearchName,
        sortOrder: (account, index) => index,
    });
    insertRows(core, 'Note', tables.Note, {
        searchName: getSearchName,
        notificationId: () => null,
    });
    insertRows(core, 'AccountNote', tables.AccountNote);
    insertRows(core, 'TodoItem', tables.TodoItem);
}
