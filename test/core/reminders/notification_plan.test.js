import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '../../../core/reminders/durations';
import { planNotifications } from '../../../core/reminders/notification_plan';
import { REPEATS } from '../../../core/reminders/recurrence';
import { listReferenceOccurrences } from '../../support/reference_recurrence';

const NOW = Date.parse('2027-03-10T12:00Z');

function createNote(id, dueInHours, repeat = 'none', timeZone = 'UTC') {
    return { id, name: `Note ${id}`, noteTime: NOW + dueInHours * HOUR_MS, repeat, timeZone };
}

test('plans nothing for notes due at or before now', () => {
    const notes = [createNote('a', 0), createNote('b', -1)];

    expect(planNotifications({ notes, now: NOW, capacity: 60 })).toEqual({
        notifications: [],
        renewalAt: null,
    });
});

test('uses the whole capacity when every occurrence fits', () => {
    const notes = [createNote('b', 2), createNote('a', 1)];

    expect(planNotifications({ notes, now: NOW, capacity: 2 })).toEqual({
        notifications: [
            { noteId: 'a', title: 'Note a', fireAt: NOW + HOUR_MS },
            { noteId: 'b', title: 'Note b', fireAt: NOW + 2 * HOUR_MS },
        ],
        renewalAt: null,
    });
});

test('sets renewalAt to the first occurrence left out', () => {
    const notes = [createNote('daily', 0, 'daily'), createNote('once', 30)];

    expect(planNotifications({ notes, now: NOW, capacity: 3 })).toMatchObject({
        notifications: [{ noteId: 'daily' }, { noteId: 'once' }],
        renewalAt: NOW + 2 * DAY_MS,
    });
});

test('plans the earliest occurrences of the reference, each once', () => {
    // Times are multiples of 12 hours, so that occurrences often coincide.
    const noteArguments = fc.tuple(
        fc.integer({ min: -80, max: 80 }).map((count) => count * 12),
        fc.oneof(fc.constant('none'), fc.constantFrom(...REPEATS)),
        fc.constantFrom('UTC', 'America/New_York', 'Australia/Lord_Howe'),
    );
    const noteLists = fc
        .array(noteArguments, { maxLength: 12 })
        .map((rows) => rows.map((row, index) => createNote(String(index), ...row)));

    const property = fc.property(noteLists, fc.integer({ min: 1, max: 12 }), (notes, capacity) => {
        const occurrences = notes.flatMap((note) =>
            listReferenceOccurrences(note, NOW, capacity + 1).map((fireAt) => ({
                noteId: note.id,
                title: note.name,
                fireAt,
            })),
        );
        const times = occurrences
            .map((entry) => entry.fireAt)
            .sort((first, second) => first - second);
        const expectedCount = times.length <= capacity ? times.length : capacity - 1;

        const { notifications, renewalAt } = planNotifications({ notes, now: NOW, capacity });

        expect(notifications.map((entry) => entry.fireAt)).toEqual(times.slice(0, expectedCount));
        expect(renewalAt).toBe(times[expectedCount] ?? null);
        expect(occurrences).toEqual(expect.arrayContaining(notifications));
        expect(new Set(notifications.map((entry) => JSON.stringify(entry))).size).toBe(
            expectedCount,
        );
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
});
