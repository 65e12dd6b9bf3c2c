/** Sends nothing. `isEnabled` is the consent that the app last passed in. */
export function createFakeCrashReports() {
    const crashReports = {
        isAvailable: true,
        isEnabled: false,
        start(isEnabled) {
            crashReports.isEnabled = isEnabled;
        },
        async setEnabled(isEnabled) {
            crashReports.isEnabled = isEnabled;
        },
        recordError(error) {
            crashReports.recordedErrors.push(error);
        },

        recordedErrors: [],
    };
    return crashReports;
}
