import {
    deleteAccount,
    getAccount,
    readAccountPassword,
    saveAccount,
} from '../../../core/accounts/accounts';
import { countAccountNotes } from '../../../core/notes/note_lists';
import { deleteNote, EMPTY_SCHEDULE, getNote } from '../../../core/notes/notes';
import { HOUR_MS } from '../../../core/reminders/durations';
import { lockVault } from '../../../core/vault/session';
import { unlockVault } from '../../../core/vault/unlock';
import { MASTER_PASSWORD } from '../../../dev/test_logins';
import { captureError } from '../../support/errors';
import { addAccount, addNote, addReminder, editNote, readNoteContent } from '../../support/records';
import { createTestVault } from '../../support/test_core';

const NOTE_TIME = Date.parse('2027-03-01T09:00Z');

let core;

beforeEach(async () => {
    core = await createTestVault();
});

describe('saveNote', () => {
    test('stores every field', () => {
        const fields = {
            name: 'Rent',
            color: 'teal',
            noteTime: NOTE_TIME,
            timeZone: 'Asia/Taipei',
            remind: true,
            repeat: 'monthly',
            accountIds: [addAccount(core)],
        };

        const id = addNote(core, fields);

        expect(getNote(core, id)).toMatchObject({ ...fields, nextRemindAt: NOTE_TIME });
    });

    test('accepts the name and content at their limits in code points', () => {
        const id = addNote(core, { name: '📝'.repeat(80), content: '𠮷'.repeat(10_000) });

        expect(getNote(core, id).name).toBe('📝'.repeat(80));
        expect(readNoteContent(core, id)).toBe('𠮷'.repeat(10_000));
    });

    test.each([
        ['a blank name', { name: ' ' }, 'name', 'required'],
        ['a long name', { name: 'a'.repeat(81) }, 'name', 'tooLong'],
        ['long content', { content: 'a'.repeat(10_001) }, 'content', 'tooLong'],
        ['no account', { accountIds: [] }, 'accountIds', 'accountRequired'],
        ['only a missing account', { accountIds: ['missing'] }, 'accountIds', 'accountRequired'],
        ['Remind without a time', { remind: true }, 'noteTime', 'noteTimeRequired'],
        ['a repeat without a time', { repeat: 'daily' }, 'noteTime', 'noteTimeRequired'],
        ['an unknown repeat', { noteTime: NOTE_TIME, repeat: 'hourly' }, 'repeat', 'invalidValue'],
        ['an unknown colour', { color: 'black' }, 'color', 'invalidValue'],
        ['an unknown zone', { noteTime: NOTE_TIME, timeZone: 'Mars' }, 'timeZone', 'invalidValue'],
        ['the year 0', { noteTime: Date.parse('0000-01-01') }, 'noteTime', 'invalidValue'],
        ['a time outside the range of Date', { noteTime: 9e15 }, 'noteTime', 'invalidValue'],
    ])('rejects %s', (_, fields, expectedField, expectedCode) => {
        expect(captureError(() => addNote(core, fields)).fieldErrors).toEqual({
            [expectedField]: expect.objectContaining({ code: expectedCode }),
        });
    });

    test('reports every invalid field at once', () => {
        const error = captureError(() => addNote(core, { name: '', remind: true, accountIds: [] }));

        expect(error.fieldErrors).toEqual({
            name: { code: 'required' },
            noteTime: { code: 'noteTimeRequired' },
            accountIds: { code: 'accountRequired' },
        });
    });

    test('ignores the id of a deleted account', () => {
        const [keptId, deletedId] = [addAccount(core), addAccount(core)];
        deleteAccount(core, deletedId);

        const id = addNote(core, { accountIds: [keptId, deletedId] });

        expect(getNote(core, id).accountIds).toEqual([keptId]);
    });
});

describe('the schedule', () => {
    test('of a yearly note from 29 February 2024 is next due on 28 February 2025', () => {
        core.clock.setNow(Date.parse('2024-03-01T12:00Z'));

        const id = addNote(core, {
            noteTime: Date.parse('2024-02-29T09:00Z'),
            remind: true,
            repeat: 'yearly',
        });

        expect(getNote(core, id).nextRemindAt).toBe(Date.parse('2025-02-28T09:00Z'));
    });

    test('has no remind time with Remind off', () => {
        const id = addNote(core, { noteTime: NOTE_TIME, repeat: 'daily' });

        expect(getNote(core, id).nextRemindAt).toBeNull();
    });

    test('keeps the zone in which its time was set', () => {
        core.locale.setTimeZone('Asia/Taipei');
        const id = addNote(core, { noteTime: NOTE_TIME });
        core.locale.setTimeZone('Europe/Berlin');

        editNote(core, id, { name: 'Renamed' });

        expect(getNote(core, id).timeZone).toBe('Asia/Taipei');
    });

    test('can be cleared', () => {
        const id = addReminder(core, { dueInMs: HOUR_MS, repeat: 'daily' });

        editNote(core, id, EMPTY_SCHEDULE);

        expect(getNote(core, id)).toMatchObject({
            noteTime: null,
            timeZone: null,
            nextRemindAt: null,
        });
    });
});

describe('while locked', () => {
    test('renaming a note and its account keeps their secrets', async () => {
        const accountId = addAccount(core, { password: 'p@ss' });
        const noteId = addNote(core, { content: '4821', accountIds: [accountId] });
        lockVault(core);

        editNote(core, noteId, { name: 'Card PIN' });
        saveAccount(core, { id: accountId, name: 'Savings' });
        await unlockVault(core, MASTER_PASSWORD);

        expect(getNote(core, noteId).name).toBe('Card PIN');
        expect(getAccount(core, accountId).name).toBe('Savings');
        expect(readNoteContent(core, noteId)).toBe('4821');
        expect(readAccountPassword(core, accountId)).toBe('p@ss');
    });

    test.each(['1234', ''])('saving the content %j changes nothing', (content) => {
        const id = addNote(core, { name: 'PIN', content: '4821' });
        lockVault(core);

        expect(captureError(() => editNote(core, id, { name: 'Code', content })).code).toBe(
            'locked',
        );
        expect(getNote(core, id).name).toBe('PIN');
    });

    test('a note cannot be deleted', () => {
        const id = addNote(core);
        lockVault(core);

        expect(captureError(() => deleteNote(core, id)).code).toBe('locked');
    });
});

test('deleteNote removes the note from every account', () => {
    const accountIds = [addAccount(core), addAccount(core)];
    const id = addNote(core, { accountIds });

    deleteNote(core, id);

    expect(getNote(core, id)).toBeNull();
    expect(accountIds.map((accountId) => countAccountNotes(core, accountId))).toEqual([0, 0]);
});
