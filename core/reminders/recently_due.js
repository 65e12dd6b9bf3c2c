import { commitWrite, TOPICS, tryCommitWrite } from '../database/commit_write';

/** Returns the `limit` repeats that came due last, and the `totalCount` of such repeats. */
export function listRecentlyDue(core, { limit }) {
    const notes = core.db.getAll(
        `SELECT id, name, lastDueAt FROM Note WHERE lastDueAt IS NOT NULL
         ORDER BY lastDueAt DESC LIMIT ?`,
        [limit],
    );
    const { totalCount } = core.db.getFirst(
        'SELECT count(*) AS totalCount FROM Note WHERE lastDueAt IS NOT NULL',
    );
    return { notes, totalCount };
}

export function clearRecentlyDue(core) {
    commitWrite(core, [TOPICS.reminders], () => {
        core.db.run('UPDATE Note SET lastDueAt = NULL WHERE lastDueAt IS NOT NULL');
    });
}

/** Removes an opened note from the recently due list. */
export function acknowledgeDueNote(core, noteId) {
    if (core.db.getFirst('SELECT 1 FROM Note WHERE id = ? AND lastDueAt IS NOT NULL', [noteId])) {
        tryCommitWrite(core, [TOPICS.reminders], () => {
            core.db.run('UPDATE Note SET lastDueAt = NULL WHERE id = ?', [noteId]);
        });
    }
}
