import { z } from 'zod';

import { listAccountsByIds } from '../accounts/account_lists';
import { commitWrite, TOPICS } from '../database/commit_write';
import { REPEATS } from '../reminders/recurrence';
import { computeNextRemindAt } from '../reminders/remind_time';
import { isValidTimeZone } from '../reminders/time_zone';
import { normalizeForSearch } from '../text';
import {
    createNameSchema,
    createSecretSchema,
    instantSchema,
    MAX_LENGTHS,
    parseInput,
} from '../validation';
import { deleteDraftRow } from '../vault/drafts';
import { encryptSecret, writeSecretColumns } from '../vault/secrets';
import { requireKey } from '../vault/session';
import { listLinkedAccountIds, replaceLinkRows } from './note_links';

export const NOTE_COLORS = ['blue', 'teal', 'green', 'amber', 'rose', 'violet'];

export const EMPTY_SCHEDULE = { noteTime: null, timeZone: null, remind: false, repeat: 'none' };

export function isNoteTimeMissing({ noteTime, remind, repeat }) {
    return noteTime === null && (remind || repeat !== 'none');
}

const noteSchema = z
    .object({
        id: z.string(),
        name: createNameSchema(MAX_LENGTHS.noteName),
        content: createSecretSchema(MAX_LENGTHS.noteContent).optional(),
        color: z.enum(NOTE_COLORS).nullable().default(null),
        noteTime: instantSchema.nullable().default(null),
        timeZone: z.string().refine(isValidTimeZone).nullable().default(null),
        remind: z.boolean().default(false),
        repeat: z.enum(REPEATS).default('none'),
        accountIds: z
            .array(z.string())
            .refine((ids) => ids.length > 0, { params: { code: 'accountRequired' } }),
    })
    .refine((note) => !isNoteTimeMissing(note), {
        path: ['noteTime'],
        params: { code: 'noteTimeRequired' },
    });

/** Returns the note's unencrypted fields with its `accountIds`, or null. */
export function getNote(core, noteId) {
    const note = core.db.getFirst(
        `SELECT id, name, color, noteTime, timeZone, remind, repeat, nextRemindAt, lastDueAt,
                updatedAt
         FROM Note WHERE id = ?`,
        [noteId],
    );
    if (!note) {
        return null;
    }
    return {
        ...note,
        remind: Boolean(note.remind),
        accountIds: listLinkedAccountIds(core, noteId),
    };
}

function upsertNoteRow(core, note) {
    const { id, name, color, noteTime, remind, repeat } = note;
    const now = core.clock.getNow();
    const timeZone = noteTime === null ? null : (note.timeZone ?? core.locale.getTimeZone());
    const nextRemindAt = computeNextRemindAt(core, { ...note, timeZone });
    const schedule = [noteTime, timeZone, Number(remind), repeat, nextRemindAt];
    core.db.run(
        `INSERT INTO Note (id, name, searchName, color,
                           noteTime, timeZone, remind, repeat, nextRemindAt, createdAt, updatedAt)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET
             name = excluded.name, searchName = excluded.searchName, color = excluded.color,
             noteTime = excluded.noteTime, timeZone = excluded.timeZone, remind = excluded.remind,
             repeat = excluded.repeat, nextRemindAt = excluded.nextRemindAt, lastDueAt = NULL,
             updatedAt = excluded.updatedAt`,
        [id, name, normalizeForSearch(name), color, ...schedule, now, now],
    );
}

/**
 * Creates or updates. An undefined `content` leaves the stored one, and needs no key. A null
 * `timeZone` means the device's. Ids of deleted accounts, which a draft can hold, are ignored.
 */
export function saveNote(core, input) {
    const accountIds = listAccountsByIds(core, input.accountIds).map((account) => account.id);
    const note = parseInput(noteSchema, { ...input, accountIds });
    commitWrite(core, [TOPICS.notes], () => {
        deleteDraftRow(core, note.id);
        upsertNoteRow(core, note);
        replaceLinkRows(core, note.id, note.accountIds);
        if (note.content !== undefined) {
            const owner = { kind: 'note', id: note.id };
            writeSecretColumns(core, owner, encryptSecret(core, owner, note.content));
        }
    });
}

/** Call inside a transaction. */
export function deleteNoteRow(core, noteId) {
    deleteDraftRow(core, noteId);
    core.db.run('DELETE FROM Note WHERE id = ?', [noteId]);
}

/** Deletes the note from every linked account. Throws `locked`. */
export function deleteNote(core, noteId) {
    requireKey(core);
    commitWrite(core, [TOPICS.notes], () => deleteNoteRow(core, noteId));
}
