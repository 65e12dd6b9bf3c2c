import { getNoteLink, REMINDERS_LINK } from '../core/links';
import { parseNotificationId } from '../core/reminders/notification_id';

export function createLinksAdapter({ Linking, Notifications }) {
    /** Clears the stored response, so that a remounted navigator does not open the note again. */
    function consumeResponse(response) {
        Notifications.clearLastNotificationResponse();
        const { noteId } = parseNotificationId(response.notification.request.identifier);
        return noteId === null ? REMINDERS_LINK : getNoteLink(noteId);
    }

    return {
        async getInitialUrl() {
            const url = await Linking.getInitialURL();
            const response = Notifications.getLastNotificationResponse();
            return response ? consumeResponse(response) : url;
        },
        subscribe(listener) {
            const subscriptions = [
                Linking.addEventListener('url', ({ url }) => listener(url)),
                Notifications.addNotificationResponseReceivedListener((response) =>
                    listener(consumeResponse(response)),
                ),
            ];
            return () => subscriptions.forEach((subscription) => subscription.remove());
        },
    };
}
