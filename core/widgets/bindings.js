import { commitWrite, TOPICS } from '../database/commit_write';
import { NOTE_SUMMARY_COLUMNS } from '../notes/note_lists';
import { normalizeQuery } from '../text';
import { SLOT_IDS } from './widget_ids';

/** All that a widget may know about a note. */
export const WIDGET_NOTE_COLUMNS = 'id, name, noteTime, repeat, timeZone, nextRemindAt';

/** Maps each bound widget id to its note, or to null if the note is deleted or not reminding. */
export function getBoundNotes(core) {
    const rows = core.db.getAll(
        `SELECT widgetId, ${WIDGET_NOTE_COLUMNS}
         FROM WidgetBinding LEFT JOIN Note ON id = noteId AND remind
         WHERE kind = 'reminder'`,
    );
    return new Map(rows.map(({ widgetId, ...note }) => [widgetId, note.id === null ? null : note]));
}

/** Returns `{ id, note }` for each iOS slot. `note` is null for a free slot. */
export function listSlots(core) {
    const boundNotes = getBoundNotes(core);
    return SLOT_IDS.map((id) => ({ id, note: boundNotes.get(id) ?? null }));
}

/** Matches the names of reminding notes, soonest first. */
export function searchBindableNotes(core, { query, limit }) {
    return core.db.getAll(
        `SELECT ${NOTE_SUMMARY_COLUMNS} FROM Note
         WHERE nextRemindAt IS NOT NULL AND instr(searchName, ?)
         ORDER BY nextRemindAt LIMIT ?`,
        [normalizeQuery(query), limit],
    );
}

/** `widgetId` is a string. Call inside a transaction. */
export function writeBindingRow(core, { widgetId, noteId }) {
    core.db.run(
        "INSERT OR REPLACE INTO WidgetBinding (widgetId, kind, noteId) VALUES (?, 'reminder', ?)",
        [widgetId, noteId],
    );
}

export function bindWidget(core, binding) {
    commitWrite(core, [TOPICS.widgets], () => writeBindingRow(core, binding));
}

export function unbindWidget(core, widgetId) {
    commitWrite(core, [TOPICS.widgets], () => {
        core.db.run('DELETE FROM WidgetBinding WHERE widgetId = ?', [widgetId]);
    });
}
