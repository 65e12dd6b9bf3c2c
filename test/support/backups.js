import { pickBackup } from '../../core/backup/backup_file';
import { createBackup } from '../../core/backup/create_backup';
import { restoreBackup } from '../../core/backup/restore_backup';
import { addTodo } from '../../core/todos/todos';
import { MASTER_PASSWORD } from '../../dev/test_logins';
import { dumpTables } from './database_inspection';
import { addAccount, addGroup, addNote } from './records';
import { createTestVault } from './test_core';

export const PAYMENT_TIME = Date.parse('2027-01-31T09:00:00Z');

/** Adds one group, two accounts, a shared note, a reminder and a todo. */
export function seedBackupRecords(core) {
    const groupId = addGroup(core, 'Finance');
    addAccount(core, { id: 'harbor-bank', name: 'Harbor Bank', password: '  k9 Tz ', groupId });
    addAccount(core, { id: 'qingshan', name: '青山銀行' });
    addNote(core, { id: 'pin', content: '密碼 4821 🔐', accountIds: ['harbor-bank', 'qingshan'] });
    addNote(core, {
        id: 'payment',
        name: 'Card payment',
        noteTime: PAYMENT_TIME,
        remind: true,
        accountIds: ['harbor-bank'],
    });
    addTodo(core, { id: 'dentist', text: 'Book the dentist' });
}

export async function createSeededVault(options) {
    const core = await createTestVault(options);
    seedBackupRecords(core);
    return core;
}

export async function createBackupText(core) {
    const { file } = await createBackup(core);
    return file.readText();
}

/** The backup of another phone that holds `seedBackupRecords`. */
export async function createSeededBackupText(options) {
    return createBackupText(await createSeededVault(options));
}

export function pickBackupText(core, text) {
    core.files.setPickedFile({ text });
    return pickBackup(core);
}

export async function restoreText(core, text, options) {
    const backup = await pickBackupText(core, text);
    return restoreBackup(core, { backup, password: MASTER_PASSWORD, ...options });
}

/** All that a restore must reproduce. Accounts keep their order, but not their `sortOrder`. */
export function dumpRestorableData(core) {
    const { Draft, Setting, WidgetBinding, Account, Note, ...tables } = dumpTables(core);
    Account.sort((first, second) => first.sortOrder - second.sortOrder);
    return {
        ...tables,
        Account: Account.map(({ sortOrder, ...account }) => account),
        Note: Note.map(({ notificationId, ...note }) => note),
    };
}
