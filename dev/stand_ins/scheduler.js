import { getNotificationId } from '../../core/reminders/notification_id';

const POLL_INTERVAL_MS = 1000;

/** Keeps requests in memory, and logs each one to the console when it is due. */
export function createBrowserScheduler(initialPermission) {
    const requests = new Map();
    const listeners = new Set();
    let permission = initialPermission;

    function deliverDueRequests() {
        const dueRequests = [...requests.values()].filter(({ fireAt }) => fireAt <= Date.now());
        for (const { id, title } of dueRequests) {
            requests.delete(id);
            if (permission === 'granted') {
                console.info(`Notification: ${title}`);
                listeners.forEach((listener) => listener(id));
            }
        }
    }

    setInterval(deliverDueRequests, POLL_INTERVAL_MS);

    return {
        async schedule(noteId, title, fireAt) {
            const id = getNotificationId(noteId, fireAt);
            requests.set(id, { id, title, fireAt });
            return id;
        },
        async cancel(notificationId) {
            requests.delete(notificationId);
        },
        listScheduledIds: async () => [...requests.keys()],
        permission: async () => permission,
        requestPermission: async () => permission,
        async setChannelName() {},
        async openSettings() {
            permission = 'granted';
        },
        async openExactAlarmSettings() {},
        canScheduleExactAlarms: () => true,
        subscribeToDelivery(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
