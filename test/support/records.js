import { saveAccount } from '../../core/accounts/accounts';
import { saveGroup } from '../../core/accounts/groups';
import { saveNote } from '../../core/notes/notes';
import { SECRET_COLUMNS } from '../../core/vault/secrets';

/** Each `add` function saves through the core and returns the new id. */
export function addGroup(core, name) {
    const id = core.crypto.createUuid();
    saveGroup(core, { id, name });
    return id;
}

export function addAccount(core, fields) {
    const id = core.crypto.createUuid();
    saveAccount(core, { id, name: 'Bank', ...fields });
    return id;
}

/** Without `accountIds`, the note gets a new account named Bank. */
export function addNote(core, { accountIds = [addAccount(core)], ...fields } = {}) {
    const id = core.crypto.createUuid();
    saveNote(core, { id, name: 'PIN', accountIds, ...fields });
    return id;
}

export function addReminder(core, { dueInMs, ...fields }) {
    return addNote(core, { remind: true, noteTime: core.clock.getNow() + dueInMs, ...fields });
}

/** Overwrites the ciphertext of the account, note or draft `{ kind, id }`. */
export function corruptSecret(core, { kind, id }) {
    const { table, cipherColumn } = SECRET_COLUMNS[kind];
    core.db.run(`UPDATE ${table} SET ${cipherColumn} = zeroblob(32) WHERE id = ?`, [id]);
}
