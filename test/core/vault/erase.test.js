import { HOUR_MS } from '../../../core/reminders/durations';
import { getSetting } from '../../../core/settings/setting_rows';
import { saveSetting } from '../../../core/settings/settings';
import { eraseVault } from '../../../core/vault/erase';
import { getLockoutRemainingMs } from '../../../core/vault/lockout';
import { isUnlocked } from '../../../core/vault/session';
import { dumpTables } from '../../support/database_inspection';
import { failUnlock } from '../../support/master_password';
import { addDraft, addGroup, addNote, addReminder } from '../../support/records';
import { flushPromises, reopenCore, startTestVault } from '../../support/test_core';

let core;

beforeEach(async () => {
    core = await startTestVault();
});

test('deletes the vault and all its records', () => {
    addGroup(core, 'Work');
    addNote(core, { content: '4821' });
    addDraft(core, { form: {} });
    core.db.run("INSERT INTO TodoItem VALUES ('todo', 'Call the bank', 0, 0, 0)");

    eraseVault(core);

    expect(dumpTables(core)).toMatchObject({
        Vault: [],
        Group: [],
        Account: [],
        Note: [],
        AccountNote: [],
        TodoItem: [],
        Draft: [],
    });
});

test('deletes the draft of an open editor', () => {
    core.draftRequests.subscribe(() => addDraft(core, { form: {} }));

    eraseVault(core);

    expect(dumpTables(core).Draft).toEqual([]);
});

test('removes the key', () => {
    eraseVault(core);

    expect(isUnlocked(core)).toBe(false);
});

test('cancels the notifications', async () => {
    addReminder(core, { dueInMs: HOUR_MS, repeat: 'daily' });
    await flushPromises();

    eraseVault(core);
    await flushPromises();

    expect(core.scheduler.listPending()).toEqual([]);
});

test('ends a lockout', async () => {
    await failUnlock(core, 5);

    eraseVault(core);

    expect(getLockoutRemainingMs(core)).toBe(0);
    expect(getLockoutRemainingMs(await reopenCore(core))).toBe(0);
});

test('resets the time of the last backup', () => {
    saveSetting(core, 'lastBackupAt', core.clock.getNow());

    eraseVault(core);

    expect(getSetting(core, 'lastBackupAt')).toBeNull();
});

test('keeps the appearance', () => {
    saveSetting(core, 'appearance', 'light');

    eraseVault(core);

    expect(getSetting(core, 'appearance')).toBe('light');
});
