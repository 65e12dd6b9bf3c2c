import { getOccurrenceAfter } from './recurrence';

/**
 * Plans the earliest occurrences after `now` of the reminding `notes`, in time order. When they
 * exceed `capacity`, one slot stays free for a renewal notice at `renewalAt`, the time of the
 * first occurrence left out. Otherwise `renewalAt` is null.
 */
export function planNotifications({ notes, now, capacity }) {
    const candidates = [];

    function addCandidate(note, after) {
        const fireAt = getOccurrenceAfter(note, after);
        if (fireAt !== null) {
            candidates.push({ note, fireAt });
        }
    }

    notes.forEach((note) => addCandidate(note, now));
    const notifications = [];
    while (candidates.length > 0 && notifications.length <= capacity) {
        candidates.sort((first, second) => first.fireAt - second.fireAt);
        const { note, fireAt } = candidates.shift();
        notifications.push({ noteId: note.id, title: note.name, fireAt });
        addCandidate(note, fireAt);
    }

    if (notifications.length <= capacity) {
        return { notifications, renewalAt: null };
    }
    return {
        notifications: notifications.slice(0, capacity - 1),
        renewalAt: notifications[capacity - 1].fireAt,
    };
}
