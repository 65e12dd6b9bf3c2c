import { getSetting } from '../../../core/settings/setting_rows';
import { saveCrashReportConsent, saveSetting } from '../../../core/settings/settings';
import { startCore } from '../../../core/start_core';
import { createFakeAdapters } from '../../fakes';
import { getRestartOptions, openTestCore, restartCore } from '../../support/test_core';

test.each([
    ['appearance', 'light'],
    ['hideCompletedTodos', true],
    ['lastBackupAt', 1_800_000_000_000],
])('keeps %s across a restart', async (name, value) => {
    const core = await openTestCore();

    saveSetting(core, name, value);

    expect(getSetting(await restartCore(core), name)).toBe(value);
});

describe('crash reports', () => {
    test('are off by default', async () => {
        expect(getSetting(await openTestCore(), 'crashReportsEnabled')).toBe(false);
    });

    test('start enabled after consent', async () => {
        const firstCore = await openTestCore();
        await saveCrashReportConsent(firstCore, true);

        const core = await startCore(await createFakeAdapters(getRestartOptions(firstCore)));

        expect(core.crashReports.isEnabled).toBe(true);
    });

    test('stay off when the consent cannot be written', async () => {
        const core = await openTestCore();
        core.database.failWrite(1);

        await expect(saveCrashReportConsent(core, true)).rejects.toMatchObject({
            code: 'writeFailed',
        });
        expect(core.crashReports.isEnabled).toBe(false);
    });
});
