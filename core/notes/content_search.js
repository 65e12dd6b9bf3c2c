import { normalizeForSearch, normalizeQuery } from '../text';
import { tryDecryptSecret } from '../vault/secrets';

const BATCH_SIZE = 200;

export const INITIAL_CONTENT_SEARCH = {
    lastRowId: 0,
    noteIds: [],
    unreadableCount: 0,
    isComplete: false,
};

/**
 * Decrypts and searches the next batch of notes, and returns the updated `progress`. The caller
 * yields between batches. Only ids are kept. Throws `locked`.
 */
export function continueContentSearch(core, query, progress) {
    const normalizedQuery = normalizeQuery(query);
    const notes = core.db.getAll(
        `SELECT rowid AS rowId, id, contentCipher AS cipher, contentNonce AS nonce FROM Note
         WHERE rowid > ? ORDER BY rowid LIMIT ?`,
        [progress.lastRowId, BATCH_SIZE],
    );
    const noteIds = [...progress.noteIds];
    let { unreadableCount } = progress;
    for (const note of notes) {
        const content = tryDecryptSecret(core, { kind: 'note', id: note.id }, note);
        if (content === null) {
            unreadableCount += 1;
        } else if (normalizeForSearch(content).includes(normalizedQuery)) {
            noteIds.push(note.id);
        }
    }
    return {
        lastRowId: notes.at(-1)?.rowId ?? progress.lastRowId,
        noteIds,
        unreadableCount,
        isComplete: notes.length < BATCH_SIZE,
    };
}
