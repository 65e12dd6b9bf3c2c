import { commitWrite, TOPICS } from '../database/commit_write';
import { CoreError } from '../errors';

function insertLinkRow(core, { accountId, noteId }) {
    core.db.run('INSERT OR IGNORE INTO AccountNote (accountId, noteId) VALUES (?, ?)', [
        accountId,
        noteId,
    ]);
}

export function listLinkedAccountIds(core, noteId) {
    return core.db
        .getAll('SELECT accountId FROM AccountNote WHERE noteId = ? ORDER BY accountId', [noteId])
        .map((link) => link.accountId);
}

/** Call inside a transaction. */
export function replaceLinkRows(core, noteId, accountIds) {
    core.db.run('DELETE FROM AccountNote WHERE noteId = ?', [noteId]);
    accountIds.forEach((accountId) => insertLinkRow(core, { accountId, noteId }));
}

export function linkNote(core, { accountId, noteId }) {
    commitWrite(core, [TOPICS.notes], () => {
        const { bothExist } = core.db.getFirst(
            `SELECT EXISTS (SELECT 1 FROM Account WHERE id = ?)
                AND EXISTS (SELECT 1 FROM Note WHERE id = ?) AS bothExist`,
            [accountId, noteId],
        );
        if (!bothExist) {
            throw new CoreError('notFound', `Account ${accountId} or note ${noteId} is missing`);
        }
        insertLinkRow(core, { accountId, noteId });
    });
}

/** Throws `lastLink` rather than leave the note without an account. */
export function unlinkNote(core, { accountId, noteId }) {
    commitWrite(core, [TOPICS.notes], () => {
        core.db.run('DELETE FROM AccountNote WHERE accountId = ? AND noteId = ?', [
            accountId,
            noteId,
        ]);
        if (listLinkedAccountIds(core, noteId).length === 0) {
            throw new CoreError(
                'lastLink',
                `Note ${noteId} has no account other than ${accountId}`,
            );
        }
    });
}
