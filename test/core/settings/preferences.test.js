import { openCore } from '../../../core/open_core';
import {
    getVaultPreferences,
    readPreferenceCopy,
    savePreferences,
} from '../../../core/settings/preferences';
import { createVault } from '../../../core/vault/vault';
import { MASTER_PASSWORD } from '../../../dev/test_logins';
import { createFakeAdapters } from '../../fakes';
import { createTestVault, openTestCore, reopenCore, startTestVault } from '../../support/test_core';

const DEFAULTS = { language: 'system', autoLockMin: 1 };

describe('savePreferences', () => {
    test('writes the Vault row and its copy', async () => {
        const core = await createTestVault();

        await savePreferences(core, { language: 'zh-Hant' });
        await savePreferences(core, { autoLockMin: 15 });

        expect(getVaultPreferences(core.db)).toEqual({ language: 'zh-Hant', autoLockMin: 15 });
        expect(await core.preferences.read()).toEqual({ language: 'zh-Hant', autoLockMin: 15 });
    });

    test('applies a language before the copy is written', async () => {
        const core = await createTestVault();

        savePreferences(core, { language: 'zh-Hant' });

        expect(core.localeStore.getState().language).toBe('zh-Hant');
    });

    test('carries a language chosen before setup into the vault', async () => {
        const firstCore = await openTestCore();
        await savePreferences(firstCore, { language: 'zh-Hans' });
        const core = await reopenCore(firstCore);

        await createVault(core, { password: MASTER_PASSWORD, confirmation: MASTER_PASSWORD });

        expect(getVaultPreferences(core.db).language).toBe('zh-Hans');
    });

    test('changes nothing when the database write fails', async () => {
        const core = await createTestVault();
        core.database.failWrite(1);

        await expect(savePreferences(core, { autoLockMin: 15 })).rejects.toMatchObject({
            code: 'writeFailed',
        });
        expect(core.preferenceStore.getState()).toEqual(DEFAULTS);
    });

    test('keeps the change when only the copy cannot be written', async () => {
        const core = await createTestVault();
        jest.spyOn(core.preferences, 'write').mockRejectedValue(new Error('Disk is full'));

        await savePreferences(core, { autoLockMin: 15 });

        expect((await reopenCore(core)).preferenceStore.getState().autoLockMin).toBe(15);
    });

    test.each([{ language: 'fr' }, { autoLockMin: 0 }, { autoLockMin: undefined }])(
        'rejects %p',
        async (changes) => {
            const core = await createTestVault();

            await expect(savePreferences(core, changes)).rejects.toMatchObject({
                code: 'invalidInput',
            });
        },
    );
});

describe('the copy of the preferences', () => {
    test('falls back to the defaults when it cannot be read', async () => {
        const adapters = await createFakeAdapters();
        jest.spyOn(adapters.preferences, 'read').mockRejectedValue(new SyntaxError('Invalid JSON'));

        expect(await readPreferenceCopy(adapters)).toEqual(DEFAULTS);
    });

    test('falls back to the defaults when it holds invalid values', async () => {
        const adapters = await createFakeAdapters();
        await adapters.preferences.write({ language: 'fr' });

        const core = await openCore(adapters);

        expect(core.preferenceStore.getState()).toEqual(DEFAULTS);
    });
});

test('reads the device language, zone and clock format again on resume', async () => {
    const core = await startTestVault({ languageTags: ['zh-TW'] });
    core.appState.setState('background');
    core.locale.setLanguageTags(['zh-CN']);
    core.locale.setTimeZone('Asia/Shanghai');
    core.locale.setUses24HourClock(true);

    core.appState.setState('active');

    expect(core.localeStore.getState()).toEqual({
        language: 'zh-Hans',
        timeZone: 'Asia/Shanghai',
        uses24HourClock: true,
    });
});
