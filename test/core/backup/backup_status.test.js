import {
    confirmBackup,
    dismissBackupBanner,
    getBackupBannerDueAt,
} from '../../../core/backup/backup_status';
import { createBackup } from '../../../core/backup/create_backup';
import { saveBackupToDirectory, shareBackup } from '../../../core/backup/deliver_backup';
import { DAY_MS } from '../../../core/reminders/durations';
import { getSetting } from '../../../core/settings/setting_rows';
import { createSeededBackupText, createSeededVault, restoreText } from '../../support/backups';
import { addAccount } from '../../support/records';
import { createTestVault } from '../../support/test_core';

const EXPORTED_AT = Date.parse('2027-01-08T09:41:00Z');

let core;
let backup;

beforeEach(async () => {
    core = await createSeededVault({ platform: 'android' });
    backup = await createBackup(core);
    core.clock.advance(DAY_MS);
});

describe('lastBackupAt', () => {
    test('is unchanged by a share', async () => {
        await shareBackup(core, backup, 'Title');
        expect(getSetting(core, 'lastBackupAt')).toBeNull();
    });

    test('is the export time after a confirmation', () => {
        confirmBackup(core, backup);
        expect(getSetting(core, 'lastBackupAt')).toBe(EXPORTED_AT);
    });

    test('is set by a save to a directory', async () => {
        await saveBackupToDirectory(core, backup);
        expect(getSetting(core, 'lastBackupAt')).toBe(EXPORTED_AT);
    });

    test('is unchanged by a cancelled save', async () => {
        core.files.setSaveCancelled(true);
        expect(await saveBackupToDirectory(core, backup)).toBe(false);
        expect(getSetting(core, 'lastBackupAt')).toBeNull();
    });

    test('is unchanged by a truncated save', async () => {
        core.files.truncateWrites(100);
        await expect(saveBackupToDirectory(core, backup)).rejects.toMatchObject({
            code: 'backupSaveFailed',
        });
        expect(getSetting(core, 'lastBackupAt')).toBeNull();
    });

    test('is the export time of a restored backup', async () => {
        await restoreText(core, await createSeededBackupText());
        expect(getSetting(core, 'lastBackupAt')).toBe(EXPORTED_AT);
    });
});

describe('the banner', () => {
    test('is never due for an empty vault', async () => {
        expect(getBackupBannerDueAt(await createTestVault())).toBeNull();
    });

    test('is due 14 days after the first change', () => {
        addAccount(core);
        expect(getBackupBannerDueAt(core)).toBe(Date.parse('2027-01-22T09:41:00Z'));
    });

    test('is not due after a confirmed backup', () => {
        confirmBackup(core, backup);
        expect(getBackupBannerDueAt(core)).toBeNull();
    });

    test('counts from a change between the export and its confirmation', () => {
        addAccount(core);
        confirmBackup(core, backup);
        expect(getBackupBannerDueAt(core)).toBe(Date.parse('2027-01-23T09:41:00Z'));
    });

    test('is due again 14 days after a dismissal', () => {
        core.clock.advance(20 * DAY_MS);
        dismissBackupBanner(core);
        expect(getBackupBannerDueAt(core)).toBe(Date.parse('2027-02-12T09:41:00Z'));
    });
});
