import { getWidgetChooserLink, REMINDERS_LINK } from '../links';
import { planNotifications } from '../reminders/notification_plan';
import { createCountdownCard, createMessageCard } from './cards';
import { NEXT_REMINDER_ID } from './widget_ids';

/** Eight occurrences, which cover a week of a daily repeat, and the `expired` card. */
export const TIMELINE_CAPACITY = 9;

// One occurrence and the `expired` card.
const MIN_CAPACITY = 2;

function createCountdownTimeline(data, notes, capacity) {
    const { locale, now } = data;
    const { notifications: occurrences, renewalAt } = planNotifications({ notes, now, capacity });
    const createEntry = (startsAt, occurrence) => ({
        startsAt,
        card: createCountdownCard({ locale, now: startsAt }, occurrence),
    });

    if (occurrences.length === 0) {
        const [{ id, name, noteTime }] = notes;
        return [createEntry(now, { noteId: id, title: name, fireAt: noteTime })];
    }
    const entries = occurrences.map((occurrence, index) =>
        createEntry(index === 0 ? now : occurrences[index - 1].fireAt, occurrence),
    );
    const last = occurrences.at(-1);
    const finalEntry =
        renewalAt === null
            ? createEntry(last.fireAt, last)
            : { startsAt: last.fireAt, card: createMessageCard(data, 'expired', REMINDERS_LINK) };
    return [...entries, finalEntry];
}

/** Returns what a Reminder widget shows from `data.now` on, as `{ startsAt, card }` in order. */
export function createReminderTimeline(data, widgetId, capacity = TIMELINE_CAPACITY) {
    const createMessageTimeline = (state, link) => [
        { startsAt: data.now, card: createMessageCard(data, state, link) },
    ];

    if (data.status !== 'ready') {
        return createMessageTimeline(data.status);
    }
    if (widgetId === NEXT_REMINDER_ID) {
        return data.nextNotes.length > 0
            ? createCountdownTimeline(data, data.nextNotes, capacity)
            : createMessageTimeline('noReminders', REMINDERS_LINK);
    }
    const note = data.boundNotes.get(widgetId);
    if (note) {
        return createCountdownTimeline(data, [note], capacity);
    }
    const state = data.boundNotes.has(widgetId) ? 'removed' : 'unbound';
    return createMessageTimeline(state, getWidgetChooserLink(widgetId));
}

/** Returns what a Reminder widget shows at `data.now`. */
export function createReminderCard(data, widgetId) {
    return createReminderTimeline(data, widgetId, MIN_CAPACITY)[0].card;
}
