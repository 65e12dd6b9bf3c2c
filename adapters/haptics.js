// Feedback is optional, and callers do not wait for it.
function ignoreFailure() {}

export function createHapticsAdapter(Haptics) {
    return {
        signalError: () =>
            Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreFailure),
        signalSelection: () => Haptics.selectionAsync().catch(ignoreFailure),
    };
}
