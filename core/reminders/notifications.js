import { getTranslator } from '../../locales/i18n';
import { subscribeToTopics, TOPICS, tryCommitWrite } from '../database/commit_write';
import { getNote } from '../notes/notes';
import { HOUR_MS, SECOND_MS } from './durations';
import { getNotificationId, parseNotificationId } from './notification_id';
import { planNotifications } from './notification_plan';
import { getNextOccurrence } from './recurrence';
import { advanceRepeats, listDueRepeats } from './reminders';

// iOS keeps 64 pending notifications and silently drops the rest.
const CAPACITY = 60;
// Android drops a pending notification that is replaced just after its time.
const MIN_RESCHEDULE_LEAD_MS = 5 * SECOND_MS;

function listPlannableNotes(core, now) {
    const upcomingNotes = core.db.getAll(
        `SELECT id, name, noteTime, repeat, timeZone FROM Note WHERE nextRemindAt > ?
         ORDER BY nextRemindAt LIMIT ?`,
        [now, CAPACITY + 1],
    );
    // A repeat can still be due here, as when advancing it failed on a full disk.
    const notes = [...upcomingNotes, ...listDueRepeats(core, now)];
    return [...new Map(notes.map((note) => [note.id, note])).values()];
}

function listPlannedNotifications(core, now, t) {
    const notes = listPlannableNotes(core, now);
    const { notifications, renewalAt } = planNotifications({ notes, now, capacity: CAPACITY });
    if (renewalAt !== null) {
        notifications.push({
            noteId: null,
            title: t('reminders.renewalNotice'),
            fireAt: renewalAt,
        });
    }
    return notifications.map((entry) => ({
        ...entry,
        id: getNotificationId(entry.noteId, entry.fireAt),
    }));
}

// Android can deliver an inexact alarm up to an hour late.
function isAwaitingDelivery(core, notificationId, now) {
    const { noteId, fireAt } = parseNotificationId(notificationId);
    const isRecentlyDue = fireAt <= now && fireAt > now - HOUR_MS;
    const note = isRecentlyDue ? getNote(core, noteId) : null;
    return Boolean(note?.remind) && getNextOccurrence(note, fireAt) === fireAt;
}

function storeNextNotificationIds(core, notifications) {
    const storedRows = core.db.getAll(
        'SELECT id, notificationId FROM Note WHERE notificationId IS NOT NULL',
    );
    const storedIds = new Map(storedRows.map((row) => [row.id, row.notificationId]));
    const noteIds = new Set([...storedIds.keys(), ...notifications.map((entry) => entry.noteId)]);
    const updates = [...noteIds]
        .filter((noteId) => noteId !== null)
        .map((noteId) => [
            notifications.find((entry) => entry.noteId === noteId)?.id ?? null,
            noteId,
        ])
        .filter(([notificationId, noteId]) => storedIds.get(noteId) !== notificationId);
    if (updates.length > 0) {
        tryCommitWrite(core, [], () => {
            updates.forEach((params) =>
                core.db.run('UPDATE Note SET notificationId = ? WHERE id = ?', params),
            );
        });
    }
}

// Waits for every call, so that none is still in flight when the next run starts.
async function settleAll(promises) {
    const failure = (await Promise.allSettled(promises)).find(
        ({ status }) => status === 'rejected',
    );
    if (failure) {
        throw failure.reason;
    }
}

async function scheduleNotification(core, { noteId, title, fireAt }) {
    try {
        await core.scheduler.schedule(noteId, title, fireAt);
    } catch (error) {
        // The system rejects a time that passed since planning, which is not a failure.
        if (fireAt > core.clock.getNow()) {
            throw error;
        }
    }
}

// Listed ids are scheduled too: after an Android force stop they are listed but never fire.
function scheduleNotifications(core, notifications, scheduledIds) {
    const minRescheduleAt = core.clock.getNow() + MIN_RESCHEDULE_LEAD_MS;
    return settleAll(
        notifications
            .filter(({ id, fireAt }) => fireAt >= minRescheduleAt || !scheduledIds.includes(id))
            .map((entry) => scheduleNotification(core, entry)),
    );
}

async function applyPlan(core) {
    const { scheduler } = core;
    const t = getTranslator(core.localeStore.getState().language);
    await scheduler.setChannelName(t('reminders.title'));
    core.notificationStore.setState({
        permission: await scheduler.permission(),
        canScheduleExactAlarms: scheduler.canScheduleExactAlarms(),
    });
    const scheduledIds = await scheduler.listScheduledIds();

    const now = core.clock.getNow();
    const notifications = listPlannedNotifications(core, now, t);
    storeNextNotificationIds(core, notifications);
    const plannedIds = new Set(notifications.map((entry) => entry.id));
    const obsoleteIds = scheduledIds.filter(
        (id) => !plannedIds.has(id) && !isAwaitingDelivery(core, id, now),
    );

    try {
        await settleAll(obsoleteIds.map((id) => scheduler.cancel(id)));
    } finally {
        await scheduleNotifications(core, notifications, scheduledIds);
    }
}

/** Makes the pending notifications match the notes. A failure sets `hasFailed`, never rejects. */
export function reconcileNotifications(core) {
    return core.notificationQueue.enqueue(async () => {
        try {
            advanceRepeats(core, core.clock.getNow());
            await applyPlan(core);
            core.notificationStore.setState({ hasFailed: false });
        } catch (error) {
            core.crashReports.recordError(error);
            core.notificationStore.setState({ hasFailed: true });
        }
    });
}

/** Shows the system prompt if it is still allowed. */
export async function requestNotificationPermission(core) {
    await core.scheduler.requestPermission().catch(core.crashReports.recordError);
    await reconcileNotifications(core);
}

export function startNotifications(core) {
    const requestReconciliation = () => reconcileNotifications(core);
    requestReconciliation();
    return [
        subscribeToTopics(core, [TOPICS.notes, TOPICS.vault], requestReconciliation),
        core.resumes.subscribe(requestReconciliation),
        core.localeStore.subscribe(requestReconciliation),
        core.scheduler.subscribeToDelivery(requestReconciliation),
    ];
}
