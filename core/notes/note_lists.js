import { normalizeQuery } from '../text';

/** What a list shows of a note. `accountName` is the first of its `accountCount` accounts. */
export const NOTE_SUMMARY_COLUMNS = `
    Note.id, Note.name, color, noteTime, timeZone, repeat, nextRemindAt, lastDueAt,
    (SELECT count(*) FROM AccountNote WHERE noteId = Note.id) AS accountCount,
    (SELECT Account.name FROM AccountNote CROSS JOIN Account ON Account.id = accountId
     WHERE noteId = Note.id ORDER BY sortOrder LIMIT 1) AS accountName`;

export function countAccountNotes(core, accountId) {
    return core.db.getFirst('SELECT count(*) AS count FROM AccountNote WHERE accountId = ?', [
        accountId,
    ]).count;
}

/** Returns the summaries of those notes that still exist, in the order of `noteIds`. */
export function listNotesByIds(core, noteIds) {
    return core.db.getAll(
        `SELECT ${NOTE_SUMMARY_COLUMNS} FROM json_each(?) CROSS JOIN Note ON Note.id = value
         ORDER BY key`,
        [JSON.stringify(noteIds)],
    );
}

/** Newest first, so that editing a note does not move its card. */
export function listAccountNotes(core, { accountId, limit }) {
    const notes = core.db.getAll(
        `SELECT id FROM AccountNote JOIN Note ON Note.id = noteId WHERE accountId = ?
         ORDER BY createdAt DESC, Note.rowid DESC LIMIT ?`,
        [accountId, limit],
    );
    return listNotesByIds(
        core,
        notes.map((note) => note.id),
    );
}

/** Matches names, last edited first. Notes linked to `excludedAccountId` are left out. */
export function searchNotes(core, { query, limit, excludedAccountId = null }) {
    return core.db.getAll(
        `SELECT ${NOTE_SUMMARY_COLUMNS} FROM Note
         WHERE instr(searchName, ?)
           AND NOT EXISTS (SELECT 1 FROM AccountNote WHERE accountId = ? AND noteId = Note.id)
         ORDER BY updatedAt DESC LIMIT ?`,
        [normalizeQuery(query), excludedAccountId, limit],
    );
}
