import { getNote } from '../../../core/notes/notes';
import { DAY_MS, HOUR_MS } from '../../../core/reminders/durations';
import { reconcileNotifications } from '../../../core/reminders/notifications';
import {
    acknowledgeDueNote,
    clearRecentlyDue,
    listRecentlyDue,
} from '../../../core/reminders/recently_due';
import { listReminders, setNoteRemind } from '../../../core/reminders/reminders';
import { startServices } from '../../../core/start_core';
import { captureError } from '../../support/errors';
import { addNote, addReminder } from '../../support/records';
import { createTestVault, flushPromises, restartCore } from '../../support/test_core';

const NOW = Date.parse('2027-01-08T09:00Z');

let core;

beforeEach(async () => {
    core = await createTestVault({ now: NOW });
});

function advanceAndReconcile(durationMs) {
    core.clock.advance(durationMs);
    return reconcileNotifications(core);
}

describe('listReminders', () => {
    test('lists reminding notes by their next remind time', () => {
        addReminder(core, { name: 'Tomorrow', dueInMs: -2 * HOUR_MS, repeat: 'daily' });
        addReminder(core, { name: 'Soon', dueInMs: HOUR_MS });
        addReminder(core, { name: 'Overdue', dueInMs: -HOUR_MS });
        addNote(core, { name: 'Remind off', noteTime: NOW });

        const names = listReminders(core, { limit: 50 }).map((note) => note.name);

        expect(names).toEqual(['Overdue', 'Soon', 'Tomorrow']);
    });

    test('keeps a note without a repeat as overdue', async () => {
        addReminder(core, { dueInMs: HOUR_MS });

        await advanceAndReconcile(30 * DAY_MS);

        expect(listReminders(core, { limit: 50 })).toMatchObject([
            { nextRemindAt: NOW + HOUR_MS, lastDueAt: null },
        ]);
    });
});

describe('setNoteRemind', () => {
    test('dismisses a reminder and keeps its note time', () => {
        const id = addReminder(core, { dueInMs: HOUR_MS });

        setNoteRemind(core, id, false);

        expect(getNote(core, id)).toMatchObject({
            remind: false,
            nextRemindAt: null,
            noteTime: NOW + HOUR_MS,
        });
    });

    test('undoes a dismissal with the next occurrence from now', () => {
        const id = addReminder(core, { dueInMs: HOUR_MS, repeat: 'daily' });
        setNoteRemind(core, id, false);
        core.clock.advance(2 * HOUR_MS);

        setNoteRemind(core, id, true);

        expect(getNote(core, id)).toMatchObject({
            remind: true,
            nextRemindAt: Date.parse('2027-01-09T10:00Z'),
        });
    });

    test.each([
        ['a missing note', () => 'missing'],
        ['a note without a time', () => addNote(core)],
    ])('refuses %s', (_, getNoteId) => {
        expect(captureError(() => setNoteRemind(core, getNoteId(), true)).code).toBe('notFound');
    });
});

describe('recently due', () => {
    test('lists a monthly note that came due with the phone off', async () => {
        const id = addReminder(core, { name: 'Rent', dueInMs: HOUR_MS, repeat: 'monthly' });
        core.clock.setNow(Date.parse('2027-01-08T12:00Z'));
        const restartedCore = await restartCore(core);

        startServices(restartedCore);
        await flushPromises();

        expect(getNote(restartedCore, id).nextRemindAt).toBe(Date.parse('2027-02-08T10:00Z'));
        expect(listRecentlyDue(restartedCore, { limit: 3 }).notes).toEqual([
            { id, name: 'Rent', lastDueAt: Date.parse('2027-01-08T10:00Z') },
        ]);
    });

    test('records the last of several missed occurrences', async () => {
        const id = addReminder(core, { dueInMs: HOUR_MS, repeat: 'daily' });

        await advanceAndReconcile(10 * DAY_MS);

        expect(getNote(core, id).lastDueAt).toBe(Date.parse('2027-01-17T10:00Z'));
    });

    test('omits occurrences from before the note was saved', async () => {
        addReminder(core, { dueInMs: -100 * DAY_MS, repeat: 'yearly' });

        await advanceAndReconcile(DAY_MS);

        expect(listRecentlyDue(core, { limit: 3 }).totalCount).toBe(0);
    });

    describe('with two notes', () => {
        let earlierId;
        let laterId;

        beforeEach(async () => {
            earlierId = addReminder(core, { dueInMs: HOUR_MS, repeat: 'weekly' });
            laterId = addReminder(core, { dueInMs: 2 * HOUR_MS, repeat: 'weekly' });
            await advanceAndReconcile(DAY_MS);
        });

        test('returns the latest within the limit, and counts both', () => {
            expect(listRecentlyDue(core, { limit: 1 })).toMatchObject({
                notes: [{ id: laterId }],
                totalCount: 2,
            });
        });

        test('drops only the note that is opened', () => {
            acknowledgeDueNote(core, laterId);

            expect(listRecentlyDue(core, { limit: 3 }).notes).toMatchObject([{ id: earlierId }]);
        });

        test('stays empty after it is cleared', async () => {
            clearRecentlyDue(core);

            await advanceAndReconcile(DAY_MS);

            expect(listRecentlyDue(core, { limit: 3 })).toEqual({ notes: [], totalCount: 0 });
        });
    });
});
