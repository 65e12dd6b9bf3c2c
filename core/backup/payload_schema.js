import { z } from 'zod';

import { isNoteTimeMissing, NOTE_COLORS } from '../notes/notes';
import { getNotificationId, parseNotificationId } from '../reminders/notification_id';
import { REPEATS } from '../reminders/recurrence';
import { LANGUAGE_PREFERENCES } from '../settings/language';
import { AUTO_LOCK_MINUTES } from '../settings/preferences';
import { createNameSchema, instantSchema, MAX_LENGTHS } from '../validation';

const MAX_KDF_ITERATIONS = 2_000_000;

export const kdfIterationsSchema = z.int().min(1).max(MAX_KDF_ITERATIONS);

// z.base64() decodes each value to check it, which is slow on a large vault.
export const base64Schema = z
    .string()
    .regex(/^[A-Za-z0-9+/]*={0,2}$/)
    .refine((text) => text.length % 4 === 0, 'length must be a multiple of 4');

// Ids become part of links and notification ids.
const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);
const noteIdSchema = idSchema.refine(
    (id) => parseNotificationId(getNotificationId(id, 0)).noteId === id,
    'is reserved for the renewal notice',
);
const flagSchema = z.literal([0, 1]);

function isNextRemindAtConsistent({ remind, repeat, noteTime, nextRemindAt }) {
    if (!remind) {
        return nextRemindAt === null;
    }
    return repeat === 'none' ? nextRemindAt === noteTime : nextRemindAt !== null;
}

/** The columns that a payload holds of each table. A table follows those that it references. */
export const ROW_SCHEMAS = {
    Vault: z.object({
        id: z.literal(1),
        kdfSalt: base64Schema.min(1),
        kdfIterations: kdfIterationsSchema,
        verifier: base64Schema,
        language: z.enum(LANGUAGE_PREFERENCES),
        autoLockMin: z.literal(AUTO_LOCK_MINUTES),
        createdAt: instantSchema,
    }),
    Group: z.object({
        id: idSchema,
        name: createNameSchema(MAX_LENGTHS.groupName),
        sortOrder: z.int(),
    }),
    Account: z.object({
        id: idSchema,
        name: createNameSchema(MAX_LENGTHS.accountName),
        groupId: z.string().nullable(),
        createdAt: instantSchema,
        updatedAt: instantSchema,
        passwordNonce: base64Schema.nullable(),
        passwordCipher: base64Schema.nullable(),
    }),
    Note: z
        .object({
            id: noteIdSchema,
            name: createNameSchema(MAX_LENGTHS.noteName),
            color: z.enum(NOTE_COLORS).nullable(),
            noteTime: instantSchema.nullable(),
            timeZone: z.string().max(64).nullable(),
            remind: flagSchema,
            repeat: z.enum(REPEATS),
            nextRemindAt: instantSchema.nullable(),
            lastDueAt: instantSchema.nullable(),
            notificationId: z.string().nullable(),
            createdAt: instantSchema,
            updatedAt: instantSchema,
            contentNonce: base64Schema.nullable(),
            contentCipher: base64Schema.nullable(),
        })
        .refine((note) => !isNoteTimeMissing(note), {
            path: ['noteTime'],
            error: 'is required by remind and repeat',
        })
        .refine((note) => note.noteTime === null || note.timeZone !== null, {
            path: ['timeZone'],
            error: 'is required by noteTime',
        })
        .refine(isNextRemindAtConsistent, {
            path: ['nextRemindAt'],
            error: 'contradicts remind or noteTime',
        }),
    AccountNote: z.object({ accountId: z.string(), noteId: z.string() }),
    TodoItem: z.object({
        id: idSchema,
        text: createNameSchema(MAX_LENGTHS.todoText),
        done: flagSchema,
        sortOrder: z.int(),
        createdAt: instantSchema,
    }),
    WidgetBinding: z.object({
        widgetId: z.string(),
        kind: z.string(),
        noteId: z.string().nullable(),
    }),
};
