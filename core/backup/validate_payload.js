import { CoreError } from '../errors';
import { isValidTimeZone } from '../reminders/time_zone';
import { normalizeForSearch } from '../text';
import { ROW_SCHEMAS } from './payload_schema';

/** `location` is a table or `Table.column`. `details.name` identifies `row` to its owner. */
function createInvalidError(location, reason, row) {
    return new CoreError('backupInvalid', `Invalid ${location}: ${reason}`, {
        details: { location, name: row?.name ?? row?.text ?? location },
    });
}

function parseRows(table, rows) {
    if (!Array.isArray(rows)) {
        throw createInvalidError(table, 'must be an array');
    }
    return rows.map((row) => {
        const { data, error } = ROW_SCHEMAS[table].safeParse(row);
        if (error) {
            const [{ path, message }] = error.issues;
            throw createInvalidError([table, ...path].join('.'), message, row);
        }
        return data;
    });
}

function assertUnique(location, rows, getKey) {
    const keys = new Set();
    for (const row of rows) {
        const key = getKey(row);
        if (keys.has(key)) {
            throw createInvalidError(location, 'must be unique', row);
        }
        keys.add(key);
    }
}

/** Asserts that each non-null value of the `source` column occurs in the `target` column. */
function assertReferences(tables, source, target) {
    const [sourceTable, sourceColumn] = source.split('.');
    const [targetTable, targetColumn] = target.split('.');
    const targetValues = new Set(tables[targetTable].map((row) => row[targetColumn]));
    for (const row of tables[sourceTable]) {
        if (row[sourceColumn] !== null && !targetValues.has(row[sourceColumn])) {
            throw createInvalidError(source, `matches no ${target}`, row);
        }
    }
}

// The password is checked against the header, but later unlocks use the restored row.
function assertVaultMatchesHeader(crypto, vaults, backup) {
    const isMatch =
        vaults.length === 1 &&
        vaults[0].kdfSalt === crypto.encodeBase64(backup.kdfSalt) &&
        vaults[0].kdfIterations === backup.kdfIterations &&
        vaults[0].verifier === crypto.encodeBase64(backup.verifier);
    if (!isMatch) {
        throw createInvalidError('Vault', 'must be one row with the key parameters of the header');
    }
}

function assertTimeZoneKnown({ name, timeZone }) {
    if (timeZone !== null && !isValidTimeZone(timeZone)) {
        throw new CoreError('backupUnknownTimeZone', `Unknown Note.timeZone ${timeZone}`, {
            details: { name, timeZone },
        });
    }
}

/**
 * Returns the tables of the decrypted `payload` of `backup`. Secrets are not decrypted, so a
 * damaged one passes unchanged. Throws `backupInvalid` or `backupUnknownTimeZone`.
 */
export function validatePayload(crypto, backup, payload) {
    const tables = Object.fromEntries(
        Object.keys(ROW_SCHEMAS).map((table) => [table, parseRows(table, payload?.[table])]),
    );
    assertVaultMatchesHeader(crypto, tables.Vault, backup);
    tables.Note.forEach(assertTimeZoneKnown);

    assertUnique('Group.id', tables.Group, (group) => group.id);
    assertUnique('Group.name', tables.Group, (group) => normalizeForSearch(group.name));
    assertUnique('Account.id', tables.Account, (account) => account.id);
    // A draft is keyed by the id of its account or note, so the two cannot share one.
    assertUnique('Note.id', [...tables.Account, ...tables.Note], (record) => record.id);
    assertUnique('AccountNote', tables.AccountNote, (link) => `${link.accountId} ${link.noteId}`);
    assertUnique('TodoItem.id', tables.TodoItem, (todo) => todo.id);

    assertReferences(tables, 'Account.groupId', 'Group.id');
    assertReferences(tables, 'AccountNote.accountId', 'Account.id');
    assertReferences(tables, 'AccountNote.noteId', 'Note.id');
    assertReferences(tables, 'Note.id', 'AccountNote.noteId');
    return tables;
}
