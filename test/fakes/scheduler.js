import { createSchedulerAdapter } from '../../adapters/scheduler';
import { parseNotificationId } from '../../core/reminders/notification_id';

function describeRequest({ identifier, content, trigger }) {
    const { noteId } = parseNotificationId(identifier);
    return { id: identifier, noteId, title: content.title, fireAt: trigger.date };
}

/** The phone's adapter over the fake of expo-notifications. */
export function createFakeScheduler({ Notifications, platform }) {
    const { system } = Notifications;
    const openedSettings = [];
    let areExactAlarmsAllowed = true;

    const adapter = createSchedulerAdapter({
        Notifications,
        Linking: {
            openSettings: async () => openedSettings.push('app'),
            sendIntent: async (action) => openedSettings.push(action),
        },
        nativeModule: { canScheduleExactAlarms: () => areExactAlarmsAllowed },
        platform,
    });

    const controls = {
        /** The system settings pages opened so far: `app`, or an Android intent action. */
        openedSettings,
        get delivered() {
            return system.deliveredRequests.map(describeRequest);
        },
        listPending: () => system.pendingRequests.map(describeRequest),
        listChannelNames: () => [...system.channels.values()].map((channel) => channel.name),
        /** Before the app starts, this is a tap that launches it. */
        tapNotification: system.tapNotification,
        setPermission(permission) {
            system.permission = permission;
        },
        /** Sets the owner's answer to the prompt, which shows while permission is undetermined. */
        setPromptAnswer(permission) {
            system.promptAnswer = permission;
        },
        /** Has no effect on iOS, where every notification is exact. */
        setExactAlarmsAllowed(isAllowed) {
            areExactAlarmsAllowed = isAllowed;
        },
        /** As on Android: the pending notifications stay listed, but never fire. */
        forceStop() {
            system.requestsWithoutAlarm = [...system.pendingRequests];
        },
        failScheduling(isFailing) {
            system.isSchedulingFailing = isFailing;
        },
    };
    return Object.assign(controls, adapter);
}
