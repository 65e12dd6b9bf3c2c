import { getNotificationId } from '../../../core/reminders/notification_id';
import { listReminders } from '../../../core/reminders/reminders';
import { listReferenceOccurrences } from '../../support/reference_recurrence';
import { listRemindingNotes } from './model';

const CAPACITY = 60;

// The reference is slow, and most steps change no note's occurrences.
const occurrenceCache = new Map();

function listOccurrences(note, now) {
    const { id, noteTime, repeat, timeZone } = note;
    const cacheKey = [noteTime, repeat, timeZone, now].join();
    if (occurrenceCache.get(id)?.cacheKey !== cacheKey) {
        const occurrences = listReferenceOccurrences(note, now, CAPACITY + 1);
        occurrenceCache.set(id, { cacheKey, occurrences });
    }
    return occurrenceCache.get(id).occurrences;
}

function getRemindTime(note, now) {
    return listOccurrences(note, now)[0] ?? note.noteTime;
}

function listExpectedNotifications(model, now) {
    return listRemindingNotes(model)
        .flatMap((note) =>
            listOccurrences(note, now).map((fireAt) => ({
                id: getNotificationId(note.id, fireAt),
                title: note.name,
                fireAt,
            })),
        )
        .sort((first, second) => first.fireAt - second.fireAt);
}

/** The renewal notice takes the time of the first occurrence left out. Equal times have no order. */
export function checkNotifications({ core }, model) {
    const expected = listExpectedNotifications(model, core.clock.getNow());
    const expectedTitles = new Map(expected.map(({ id, title }) => [id, title]));
    const pending = core.scheduler.listPending();
    const getTimes = (notifications) => notifications.map(({ fireAt }) => fireAt);

    expect(getTimes(pending)).toEqual(getTimes(expected.slice(0, CAPACITY)));
    expect(pending.filter(({ id, title }) => expectedTitles.get(id) !== title)).toMatchObject(
        expected.length > CAPACITY ? [{ noteId: null, fireAt: expected[CAPACITY - 1].fireAt }] : [],
    );
}

export function checkReminderList({ core }, model) {
    const now = core.clock.getNow();
    const entries = listReminders(core, { limit: 50 }).map((note) => [note.id, note.nextRemindAt]);
    const expectedEntries = listRemindingNotes(model).map((note) => [
        note.id,
        getRemindTime(note, now),
    ]);

    expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(expectedEntries));
}

function getExpectedReminderCard({ vault, widgetNoteId }, now) {
    if (widgetNoteId === null) {
        return { state: 'unbound' };
    }
    const note = vault.notes[widgetNoteId];
    return note?.remind
        ? { title: note.name, dueAt: getRemindTime(note, now) }
        : { state: 'removed' };
}

export function checkWidgets({ core, homeScreen }, model) {
    const openTodoCount = model.vault.todos.filter((todo) => !todo.done).length;

    expect(homeScreen.getReminderCard()).toMatchObject(
        getExpectedReminderCard(model, core.clock.getNow()),
    );
    expect(homeScreen.getTodoCard()).toMatchObject(
        openTodoCount === 0 ? { state: 'allDone' } : { title: String(openTodoCount) },
    );
}
