import { z } from 'zod';

import { commitWrite, TOPICS } from '../database/commit_write';
import { CoreError } from '../errors';
import { deleteNoteRow } from '../notes/notes';
import { normalizeForSearch } from '../text';
import { createNameSchema, createSecretSchema, MAX_LENGTHS, parseInput } from '../validation';
import { deleteDraftRow } from '../vault/drafts';
import { encryptSecret, readSecret, writeSecretColumns } from '../vault/secrets';
import { requireKey } from '../vault/session';
import { allocateSortOrder } from './account_order';

export const CLIPBOARD_TIMEOUT_MS = 60_000;

const accountSchema = z.object({
    id: z.string(),
    name: createNameSchema(MAX_LENGTHS.accountName),
    groupId: z.string().nullable().default(null),
    password: createSecretSchema(MAX_LENGTHS.password).optional(),
});

/** Returns `{ id, name, groupId, groupName, hasPassword }` or null. */
export function getAccount(core, accountId) {
    const account = core.db.getFirst(
        `SELECT Account.id, Account.name, groupId, "Group".name AS groupName,
                passwordCipher IS NOT NULL AS hasPassword
         FROM Account LEFT JOIN "Group" ON "Group".id = groupId WHERE Account.id = ?`,
        [accountId],
    );
    return account && { ...account, hasPassword: Boolean(account.hasPassword) };
}

export function readAccountPassword(core, accountId) {
    return readSecret(core, { kind: 'account', id: accountId });
}

export async function copyAccountPassword(core, accountId) {
    const password = readAccountPassword(core, accountId);
    try {
        await core.clipboard.copySecret(password, CLIPBOARD_TIMEOUT_MS);
    } catch (cause) {
        throw new CoreError('copyFailed', 'Failed to write to the clipboard', { cause });
    }
}

function upsertAccountRow(core, { id, name, groupId }) {
    const stored = core.db.getFirst('SELECT name, sortOrder FROM Account WHERE id = ?', [id]);
    const sortOrder = stored?.name === name ? stored.sortOrder : allocateSortOrder(core, name);
    const now = core.clock.getNow();
    // The subquery yields NULL for a group that was deleted while the form was a draft.
    core.db.run(
        `INSERT INTO Account (id, name, searchName, sortOrder, groupId, createdAt, updatedAt)
         VALUES (?, ?, ?, ?, (SELECT id FROM "Group" WHERE id = ?), ?, ?)
         ON CONFLICT (id) DO UPDATE SET
             name = excluded.name, searchName = excluded.searchName,
             sortOrder = excluded.sortOrder, groupId = excluded.groupId,
             updatedAt = excluded.updatedAt`,
        [id, name, normalizeForSearch(name), sortOrder, groupId, now, now],
    );
}

/** Creates or updates. An undefined `password` leaves the stored one, and needs no key. */
export function saveAccount(core, input) {
    const account = parseInput(accountSchema, input);
    commitWrite(core, [TOPICS.accounts], () => {
        deleteDraftRow(core, account.id);
        upsertAccountRow(core, account);
        if (account.password !== undefined) {
            const owner = { kind: 'account', id: account.id };
            writeSecretColumns(core, owner, encryptSecret(core, owner, account.password));
        }
    });
}

/** Lists the `{ id, name }` of the notes linked to no other account. */
export function listExclusiveNotes(core, accountId) {
    return core.db.getAll(
        `SELECT id, name FROM AccountNote AS link JOIN Note ON Note.id = link.noteId
         WHERE link.accountId = ? AND NOT EXISTS (
             SELECT 1 FROM AccountNote WHERE noteId = link.noteId AND accountId != link.accountId
         )
         ORDER BY Note.createdAt, Note.rowid`,
        [accountId],
    );
}

/** Also deletes the notes of `listExclusiveNotes`. Throws `locked`. */
export function deleteAccount(core, accountId) {
    requireKey(core);
    commitWrite(core, [TOPICS.accounts, TOPICS.notes], () => {
        listExclusiveNotes(core, accountId).forEach((note) => deleteNoteRow(core, note.id));
        deleteDraftRow(core, accountId);
        core.db.run('DELETE FROM Account WHERE id = ?', [accountId]);
    });
}
