import { getNotificationId } from '../core/reminders/notification_id';

const CHANNEL_ID = 'reminders';
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';
const FOREGROUND_BEHAVIOR = {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
};

/** The `ReminderScheduler` over local notifications. It never requests a push token. */
export function createSchedulerAdapter({ Notifications, Linking, nativeModule, platform }) {
    let hasRequestedPermission = false;

    // Android 13 reports `denied` before the first prompt, and `canAskAgain` after a refusal.
    function getPermissionState({ status, granted, canAskAgain }) {
        if (status === 'granted') {
            return 'granted';
        }
        return !granted && canAskAgain && !hasRequestedPermission ? 'undetermined' : 'denied';
    }

    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

    return {
        schedule: (noteId, title, fireAt) =>
            Notifications.scheduleNotificationAsync({
                identifier: getNotificationId(noteId, fireAt),
                content: { title, sound: true },
                trigger: {
                    type: Notifications.SchedulableTriggerInputTypes.DATE,
                    date: fireAt,
                    channelId: CHANNEL_ID,
                },
            }),
        cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
        async listScheduledIds() {
            const requests = await Notifications.getAllScheduledNotificationsAsync();
            return requests.map((request) => request.identifier);
        },
        permission: async () => getPermissionState(await Notifications.getPermissionsAsync()),
        async requestPermission() {
            const response = await Notifications.requestPermissionsAsync();
            hasRequestedPermission = true;
            return getPermissionState(response);
        },
        async setChannelName(name) {
            if (platform === 'android') {
                await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
                    name,
                    importance: Notifications.AndroidImportance.HIGH,
                });
            }
        },
        openSettings: () => Linking.openSettings(),
        openExactAlarmSettings: () => Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION),
        canScheduleExactAlarms: () => platform === 'ios' || nativeModule.canScheduleExactAlarms(),
        subscribeToDelivery(listener) {
            const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
                listener(request.identifier),
            );
            return () => subscription.remove();
        },
    };
}
