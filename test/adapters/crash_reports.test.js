import { createCrashReportsAdapter } from '../../adapters/crash_reports';

const REDACTED_ERROR = new Error('Message redacted');

/** As in the library, the first `getCrashlytics` call installs a global handler. */
function createCrashReports(overrides) {
    const sdk = { isCollecting: false, reports: ['stored crash'], handleError: jest.fn() };
    let isInitialized = false;
    let globalHandler = jest.fn();

    const Crashlytics = {
        getCrashlytics() {
            if (!isInitialized) {
                isInitialized = true;
                globalHandler = sdk.handleError;
            }
            return sdk;
        },
        deleteUnsentReports: async (instance) => instance.reports.splice(0),
        recordError: (instance, error) => instance.reports.push(error),
        async setCrashlyticsCollectionEnabled(instance, isEnabled) {
            instance.isCollecting = isEnabled;
        },
        ...overrides,
    };
    const ErrorUtils = {
        getGlobalHandler: () => globalHandler,
        setGlobalHandler(handler) {
            globalHandler = handler;
        },
    };
    const crashReports = createCrashReportsAdapter({ Crashlytics, ErrorUtils });
    return { crashReports, sdk, throwFatalError: (error) => globalHandler(error, true) };
}

test('deletes stored crashes at a start without consent', async () => {
    const { crashReports, sdk } = createCrashReports();

    await crashReports.start(false);

    expect(sdk).toMatchObject({ isCollecting: false, reports: [] });
});

test('keeps stored crashes at a start with consent', async () => {
    const { crashReports, sdk } = createCrashReports();

    await crashReports.start(true);

    expect(sdk).toMatchObject({ isCollecting: true, reports: ['stored crash'] });
});

test.each([true, false])('deletes stored crashes when consent becomes %s', async (isEnabled) => {
    const { crashReports, sdk } = createCrashReports();
    sdk.isCollecting = !isEnabled;

    await crashReports.setEnabled(isEnabled);

    expect(sdk).toMatchObject({ isCollecting: isEnabled, reports: [] });
});

test('records nothing without consent', async () => {
    const { crashReports, sdk } = createCrashReports();
    await crashReports.start(false);

    crashReports.recordError(new Error('hunter2'));

    expect(sdk.reports).toEqual([]);
});

test('records an error without its message', async () => {
    const { crashReports, sdk } = createCrashReports();
    await crashReports.setEnabled(true);

    crashReports.recordError(new Error('hunter2'));

    expect(sdk.reports).toEqual([REDACTED_ERROR]);
});

test('redacts a fatal error before the handler of the SDK receives it', async () => {
    const { crashReports, sdk, throwFatalError } = createCrashReports();
    await crashReports.start(true);

    throwFatalError(new Error('hunter2'));

    expect(sdk.handleError.mock.calls).toEqual([[REDACTED_ERROR, true]]);
});

test('redacts a fatal error that is thrown before start', () => {
    const { sdk, throwFatalError } = createCrashReports();

    throwFatalError('hunter2');

    expect(sdk.handleError.mock.calls).toEqual([[REDACTED_ERROR, true]]);
});

test('does not throw when Firebase fails to initialize', async () => {
    const { crashReports } = createCrashReports({
        getCrashlytics() {
            throw new Error('No Firebase App has been created');
        },
    });

    await expect(crashReports.setEnabled(true)).resolves.toBeUndefined();
    expect(() => crashReports.recordError(new Error('failed'))).not.toThrow();
});
