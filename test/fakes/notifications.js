import { createEmitter } from './emitter';

const IOS_PENDING_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;

/** A fake of expo-notifications. `system` is the state that the operating system would hold. */
export function createFakeNotifications({ platform, permission, appState, clock }) {
    const deliveries = createEmitter();
    const responses = createEmitter();
    const system = {
        permission,
        promptAnswer: 'granted',
        isSchedulingFailing: false,
        channels: new Map(),
        pendingRequests: [],
        /** Requests that are still listed, although a force stop removed their alarms. */
        requestsWithoutAlarm: [],
        deliveredRequests: [],
        tapNotification(identifier) {
            lastResponse = { notification: { request: { identifier } } };
            responses.emit(lastResponse);
        },
    };
    let foregroundHandler = null;
    let lastResponse = null;

    function removeRequest(identifier) {
        system.pendingRequests = system.pendingRequests.filter(
            (request) => request.identifier !== identifier,
        );
    }

    function addRequest(request) {
        removeRequest(request.identifier);
        system.pendingRequests.push(request);
        system.pendingRequests.sort((first, second) => first.trigger.date - second.trigger.date);
    }

    function isDue(request) {
        return request.trigger.date <= clock.getNow();
    }

    function scheduleOnIos(request) {
        if (isDue(request)) {
            throw new Error('time interval must be greater than 0');
        }
        addRequest(request);
        system.pendingRequests.splice(IOS_PENDING_LIMIT);
    }

    function scheduleOnAndroid(request) {
        removeRequest(request.identifier);
        if (system.pendingRequests.length >= ANDROID_ALARM_LIMIT) {
            throw new Error(`Maximum limit of concurrent alarms ${ANDROID_ALARM_LIMIT} reached`);
        }
        if (!isDue(request)) {
            addRequest(request);
        }
    }

    function deliverRequest(request) {
        removeRequest(request.identifier);
        const isForeground = appState.getState() === 'active';
        if (system.permission !== 'granted' || (isForeground && !foregroundHandler)) {
            return;
        }
        system.deliveredRequests.push(request);
        if (isForeground) {
            deliveries.emit({ request });
        }
    }

    async function getPermissionsAsync() {
        const isBeforeAndroidPrompt =
            platform === 'android' && system.permission === 'undetermined';
        return {
            status: isBeforeAndroidPrompt ? 'denied' : system.permission,
            granted: system.permission === 'granted',
            canAskAgain: system.permission !== 'denied',
        };
    }

    clock.addAdvanceListener(() => {
        system.pendingRequests
            .filter((request) => isDue(request) && !system.requestsWithoutAlarm.includes(request))
            .forEach(deliverRequest);
    });

    return {
        system,
        AndroidImportance: { HIGH: 6 },
        SchedulableTriggerInputTypes: { DATE: 'date' },
        setNotificationHandler(handler) {
            foregroundHandler = handler;
        },
        async scheduleNotificationAsync(request) {
            if (system.isSchedulingFailing) {
                throw new Error('Failed to schedule the notification');
            }
            const schedule = platform === 'ios' ? scheduleOnIos : scheduleOnAndroid;
            schedule(request);
            return request.identifier;
        },
        cancelScheduledNotificationAsync: async (identifier) => removeRequest(identifier),
        getAllScheduledNotificationsAsync: async () => [...system.pendingRequests],
        getPermissionsAsync,
        requestPermissionsAsync() {
            if (system.permission === 'undetermined') {
                system.permission = system.promptAnswer;
            }
            return getPermissionsAsync();
        },
        async setNotificationChannelAsync(channelId, channel) {
            system.channels.set(channelId, channel);
        },
        addNotificationReceivedListener: deliveries.addListener,
        addNotificationResponseReceivedListener: responses.addListener,
        getLastNotificationResponse: () => lastResponse,
        clearLastNotificationResponse() {
            lastResponse = null;
        },
    };
}
