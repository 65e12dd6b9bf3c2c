import { redactError } from './redact_error';

/** The adapter of a build without Firebase. */
export const UNAVAILABLE_CRASH_REPORTS = {
    isAvailable: false,
    start() {},
    async setEnabled() {},
    recordError() {},
};

/** Crash reporting must never affect the app, so its own failures are dropped. */
async function runSilently(task) {
    try {
        await task();
    } catch {
        // There is nowhere left to report this error.
    }
}

export function createCrashReportsAdapter({ Crashlytics, ErrorUtils }) {
    const { deleteUnsentReports, getCrashlytics, recordError, setCrashlyticsCollectionEnabled } =
        Crashlytics;
    let hasConsent = false;

    async function applyConsent(isEnabled, { shouldDeleteReports }) {
        hasConsent = isEnabled;
        // The SDK stores crashes while collection is off, and would send them after an opt-in.
        if (shouldDeleteReports) {
            await runSilently(() => deleteUnsentReports(getCrashlytics()));
        }
        await runSilently(() => setCrashlyticsCollectionEnabled(getCrashlytics(), hasConsent));
    }

    // The first getCrashlytics() installs a global handler that reports messages. Ours goes on
    // top of it, with or without consent, because a fatal error ends as a stored native crash.
    runSilently(getCrashlytics);
    const handleError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));

    return {
        isAvailable: true,
        start: (isEnabled) => applyConsent(isEnabled, { shouldDeleteReports: !isEnabled }),
        setEnabled: (isEnabled) => applyConsent(isEnabled, { shouldDeleteReports: true }),
        recordError(error) {
            if (hasConsent) {
                runSilently(() => recordError(getCrashlytics(), redactError(error)));
            }
        },
    };
}
