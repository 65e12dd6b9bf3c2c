import { readAccountPassword } from '../../../core/accounts/accounts';
import { getNote } from '../../../core/notes/notes';
import { HOUR_MS } from '../../../core/reminders/durations';
import { savePreferences } from '../../../core/settings/preferences';
import { getSetting } from '../../../core/settings/setting_rows';
import { saveSetting } from '../../../core/settings/settings';
import { getLatestDraftRecord } from '../../../core/vault/drafts';
import { getLockoutRemainingMs } from '../../../core/vault/lockout';
import { describeSecret } from '../../../core/vault/secrets';
import { isUnlocked, lockVault } from '../../../core/vault/session';
import { unlockVault } from '../../../core/vault/unlock';
import {
    COMPOSED_MASTER_PASSWORD,
    DECOMPOSED_MASTER_PASSWORD,
    MASTER_PASSWORD,
    NEW_MASTER_PASSWORD,
    WRONG_MASTER_PASSWORD,
} from '../../../dev/test_logins';
import {
    createBackupText,
    createSeededBackupText,
    createSeededVault,
    dumpRestorableData,
    PAYMENT_TIME,
    restoreText,
} from '../../support/backups';
import { dumpTables, findInDatabaseFile } from '../../support/database_inspection';
import { attemptUnlock, failUnlock } from '../../support/master_password';
import { addAccount, addDraft, addNote, addReminder, corruptSecret } from '../../support/records';
import {
    createTestVault,
    flushPromises,
    openTestCore,
    restartCore,
    startTestVault,
} from '../../support/test_core';

async function restoreToNewInstall(source, options) {
    const core = await openTestCore(options);
    await restoreText(core, await createBackupText(source));
    return core;
}

describe('data', () => {
    test('matches on a new install', async () => {
        const source = await createSeededVault();
        const core = await restoreToNewInstall(source);
        expect(dumpRestorableData(core)).toEqual(dumpRestorableData(source));
    });

    test('matches when a table spans several export batches', async () => {
        const source = await createTestVault();
        for (let index = 0; index < 1001; index += 1) {
            addAccount(source, { name: `Account ${index % 100}` });
        }
        const core = await restoreToNewInstall(source);
        expect(dumpRestorableData(core)).toEqual(dumpRestorableData(source));
    });

    test('replaces the existing records', async () => {
        const core = await createTestVault();
        addNote(core);
        const recordCounts = await restoreText(core, await createSeededBackupText());
        expect(recordCounts).toEqual({ accounts: 2, notes: 2, todos: 1 });
    });

    test('leaves no replaced name in the database file', async () => {
        const core = await createTestVault();
        for (let index = 0; index < 300; index += 1) {
            const name = `Replaced ${index}`;
            addNote(core, { name, accountIds: [addAccount(core, { name })] });
        }
        await restoreText(core, await createSeededBackupText());
        expect(findInDatabaseFile(core, ['Replaced', 'replaced'])).toEqual([]);
    });

    test('keeps an undecryptable secret as it is', async () => {
        const source = await createSeededVault();
        corruptSecret(source, { kind: 'note', id: 'pin' });
        const core = await restoreToNewInstall(source);
        expect(describeSecret(core, { kind: 'note', id: 'pin' })).toEqual({ status: 'unreadable' });
    });

    test('applies the language and the auto-lock of the backup', async () => {
        const source = await createTestVault();
        await savePreferences(source, { language: 'zh-Hant', autoLockMin: 15 });
        const core = await restoreToNewInstall(source);
        expect(await core.preferences.read()).toEqual({ language: 'zh-Hant', autoLockMin: 15 });
    });

    test('keeps the settings of this phone', async () => {
        const core = await createTestVault();
        saveSetting(core, 'appearance', 'light');
        await restoreText(core, await createSeededBackupText());
        expect(getSetting(core, 'appearance')).toBe('light');
    });

    test('keeps only the widget bindings of this phone', async () => {
        const [source, core] = [await createSeededVault(), await createTestVault()];
        source.db.run("INSERT INTO WidgetBinding VALUES ('1', 'reminder', 'payment')");
        core.db.run("INSERT INTO WidgetBinding VALUES ('2', 'reminder', 'rent')");
        await restoreText(core, await createBackupText(source));
        expect(dumpTables(core).WidgetBinding).toEqual([
            { widgetId: '2', kind: 'reminder', noteId: 'rent' },
        ]);
    });

    test('deletes drafts', async () => {
        const core = await createTestVault();
        addDraft(core, { form: { name: 'Unsaved' } });
        await restoreText(core, await createSeededBackupText());
        expect(getLatestDraftRecord(core)).toBeNull();
    });
});

describe('reminders', () => {
    test('replace those that were scheduled', async () => {
        const core = await startTestVault();
        addReminder(core, { name: 'Old', dueInMs: HOUR_MS });
        await flushPromises();
        await restoreText(core, await createSeededBackupText());
        await flushPromises();
        expect(core.scheduler.listPending()).toMatchObject([
            { title: 'Card payment', fireAt: PAYMENT_TIME },
        ]);
    });

    test('that repeat move past the time of the restore', async () => {
        const source = await createTestVault();
        const id = addNote(source, { noteTime: PAYMENT_TIME, remind: true, repeat: 'monthly' });
        const core = await startTestVault({ now: Date.parse('2027-04-02T00:00:00Z') });
        await restoreText(core, await createBackupText(source));
        await flushPromises();
        expect(getNote(core, id).nextRemindAt).toBe(Date.parse('2027-04-30T09:00:00Z'));
    });

    test('lose the notification ids of the other phone', async () => {
        const source = await createSeededVault();
        source.db.run("UPDATE Note SET notificationId = 'other@1'");
        const core = await restoreToNewInstall(source);
        expect(dumpTables(core).Note.map((note) => note.notificationId)).toEqual([null, null]);
    });
});

describe('key', () => {
    test('opens a secret saved straight after a restore, after a restart', async () => {
        const core = await createTestVault({ password: NEW_MASTER_PASSWORD });
        await restoreText(core, await createSeededBackupText());
        const accountId = addAccount(core, { password: 'p@ss' });
        const restartedCore = await restartCore(core);
        await unlockVault(restartedCore, MASTER_PASSWORD);
        expect(readAccountPassword(restartedCore, accountId)).toBe('p@ss');
    });

    test('rejects the previous master password', async () => {
        const core = await createTestVault({ password: NEW_MASTER_PASSWORD });
        await restoreText(core, await createSeededBackupText());
        expect(await attemptUnlock(core, NEW_MASTER_PASSWORD)).toBe('wrongPassword');
    });

    test('accepts decomposed accents for a composed password', async () => {
        const core = await openTestCore();
        const text = await createSeededBackupText({ password: COMPOSED_MASTER_PASSWORD });
        await restoreText(core, text, { password: DECOMPOSED_MASTER_PASSWORD });
        expect(readAccountPassword(core, 'harbor-bank')).toBe('  k9 Tz ');
    });

    test('stays locked after a lock during the restore', async () => {
        const core = await createTestVault();
        await restoreText(core, await createSeededBackupText(), { onStage: () => lockVault(core) });
        expect(isUnlocked(core)).toBe(false);
    });
});

describe('lockout', () => {
    test('counts a wrong password for a backup of this vault', async () => {
        const core = await createTestVault();
        await failUnlock(core, 4);
        const restore = restoreText(core, await createBackupText(core), {
            password: WRONG_MASTER_PASSWORD,
        });
        await expect(restore).rejects.toMatchObject({ code: 'wrongPassword' });
        expect(getLockoutRemainingMs(core)).toBe(30_000);
    });

    test('blocks a backup of this vault', async () => {
        const core = await createTestVault();
        await failUnlock(core, 5);
        const restore = restoreText(core, await createBackupText(core));
        await expect(restore).rejects.toMatchObject({ code: 'lockedOut' });
    });

    test('ends with the restore of a backup that has another salt', async () => {
        const core = await createTestVault();
        await failUnlock(core, 5);
        await restoreText(core, await createSeededBackupText());
        expect(getLockoutRemainingMs(core)).toBe(0);
    });
});
