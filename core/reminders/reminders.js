import { commitWrite, TOPICS, tryCommitWrite } from '../database/commit_write';
import { CoreError } from '../errors';
import { NOTE_SUMMARY_COLUMNS } from '../notes/note_lists';
import { getNote } from '../notes/notes';
import { getAdjacentOccurrences, getNextOccurrence } from './recurrence';

/** Lists reminding notes by `nextRemindAt`, so overdue ones come first. */
export function listReminders(core, { limit }) {
    return core.db.getAll(
        `SELECT ${NOTE_SUMMARY_COLUMNS} FROM Note WHERE nextRemindAt IS NOT NULL
         ORDER BY nextRemindAt LIMIT ?`,
        [limit],
    );
}

export function hasReminderDueBetween(core, start, end) {
    const sql = 'SELECT 1 FROM Note WHERE nextRemindAt > ? AND nextRemindAt <= ? LIMIT 1';
    return core.db.getFirst(sql, [start, end]) !== null;
}

/** Dismisses a reminder, or undoes that. */
export function setNoteRemind(core, noteId, remind) {
    const note = getNote(core, noteId);
    if (!note || note.noteTime === null) {
        throw new CoreError('notFound', `No note with a noteTime has id ${noteId}`);
    }
    const nextRemindAt = remind ? getNextOccurrence(note, core.clock.getNow()) : null;
    commitWrite(core, [TOPICS.notes], () => {
        core.db.run('UPDATE Note SET remind = ?, nextRemindAt = ?, lastDueAt = NULL WHERE id = ?', [
            Number(remind),
            nextRemindAt,
            noteId,
        ]);
    });
}

export function listDueRepeats(core, now) {
    return core.db.getAll(
        `SELECT id, name, noteTime, repeat, timeZone FROM Note
         WHERE nextRemindAt <= ? AND repeat != 'none'`,
        [now],
    );
}

/** Moves each due repeat to its next occurrence, and records the last one in `lastDueAt`. */
export function advanceRepeats(core, now) {
    const notes = listDueRepeats(core, now);
    if (notes.length === 0) {
        return;
    }
    tryCommitWrite(core, [TOPICS.reminders], () => {
        for (const note of notes) {
            const { previous, next } = getAdjacentOccurrences(note, now);
            core.db.run('UPDATE Note SET lastDueAt = ?, nextRemindAt = ? WHERE id = ?', [
                previous,
                next,
                note.id,
            ]);
        }
    });
}
