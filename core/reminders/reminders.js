import { commitWrite, TOPICS, tryCommitWrite } from '../database/commit_write';
import { CoreError } from '../errors';
import { NOTE_SUMMARY_COLUMNS } from '../notes/note_lists';
import { getNote } from '../notes/notes';
import { writeSettingRow } from '../settings/setting_rows';
import { getAdjacentOccurrences } from './recurrence';
import { computeNextRemindAt, needsRepeatRecomputation } from './remind_time';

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
    commitWrite(core, [TOPICS.notes], () => {
        core.db.run('UPDATE Note SET remind = ?, nextRemindAt = ?, lastDueAt = NULL WHERE id = ?', [
            Number(remind),
            computeNextRemindAt(core, { ...note, remind }),
            noteId,
        ]);
    });
}

/** Lists the repeats whose `nextRemindAt` has passed, or all of them if the clock was set back. */
export function listDueRepeats(core, now) {
    return core.db.getAll(
        `SELECT id, name, noteTime, repeat, timeZone, nextRemindAt FROM Note
         WHERE nextRemindAt <= ? AND repeat != 'none'`,
        [needsRepeatRecomputation(core, now) ? Number.MAX_SAFE_INTEGER : now],
    );
}

function updateRepeatRow(core, note, now) {
    const { previous, next } = getAdjacentOccurrences(note, now);
    if (next !== note.nextRemindAt) {
        core.db.run(
            'UPDATE Note SET lastDueAt = coalesce(?, lastDueAt), nextRemindAt = ? WHERE id = ?',
            [note.nextRemindAt <= now ? previous : null, next, note.id],
        );
    }
}

/** Moves each repeat to its first occurrence after `now`, and records a passed one in `lastDueAt`. */
export function advanceRepeats(core, now) {
    const notes = listDueRepeats(core, now);
    if (notes.length === 0) {
        return;
    }
    tryCommitWrite(core, [TOPICS.reminders], () => {
        notes.forEach((note) => updateRepeatRow(core, note, now));
        // These were recorded before the clock was set back.
        core.db.run('UPDATE Note SET lastDueAt = NULL WHERE lastDueAt > ?', [now]);
        writeSettingRow(core, 'repeatsComputedAt', now);
    });
}
