import { saveAccount } from '../../core/accounts/accounts';
import { saveGroup } from '../../core/accounts/groups';
import { getNote, saveNote } from '../../core/notes/notes';
import { encryptDraft, saveDraft } from '../../core/vault/drafts';
import { readSecret, SECRET_COLUMNS } from '../../core/vault/secrets';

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

export function editNote(core, noteId, changes) {
    saveNote(core, { ...getNote(core, noteId), ...changes });
}

export function readNoteContent(core, noteId) {
    return readSecret(core, { kind: 'note', id: noteId });
}

/** Without `id`, the draft is of a record that was never saved. */
export function addDraft(core, { id = core.crypto.createUuid(), kind = 'account', form }) {
    saveDraft(core, encryptDraft(core, { id, kind, form }));
    return id;
}

/** Returns the stored `{ cipher, nonce }` of the account, note or draft `{ kind, id }`. */
export function getCiphertext(core, { kind, id }) {
    const { table, cipherColumn, nonceColumn } = SECRET_COLUMNS[kind];
    return core.db.getFirst(
        `SELECT ${cipherColumn} AS cipher, ${nonceColumn} AS nonce FROM ${table} WHERE id = ?`,
        [id],
    );
}

/** Overwrites the ciphertext of the account, note or draft `{ kind, id }`. */
export function corruptSecret(core, { kind, id }) {
    const { table, cipherColumn } = SECRET_COLUMNS[kind];
    core.db.run(`UPDATE ${table} SET ${cipherColumn} = zeroblob(32) WHERE id = ?`, [id]);
}
