import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readAccountPassword } from '../../../core/accounts/accounts';
import { getNote } from '../../../core/notes/notes';
import { listTodos } from '../../../core/todos/todos';
import { decryptDraft, getDraft } from '../../../core/vault/drafts';
import { unlockVault } from '../../../core/vault/unlock';
import { MASTER_PASSWORD } from '../../../dev/test_logins';
import { dumpRestorableData, restoreText } from '../../support/backups';
import { readNoteContent } from '../../support/records';
import { openTestCore } from '../../support/test_core';
import { decryptBackupText } from './reference_decryptor';

// These stand for files that owners already have. If a test fails, fix the code, never the files.
const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures');
const BACKUP_TEXT = readFileSync(join(FIXTURE_DIRECTORY, 'backup_v1.json'), 'utf8');
const DATABASE_BYTES = readFileSync(join(FIXTURE_DIRECTORY, 'database_v1.db'));

async function openBackupFixture() {
    const core = await openTestCore();
    await restoreText(core, BACKUP_TEXT);
    return core;
}

async function openDatabaseFixture() {
    const core = await openTestCore({ databaseBytes: DATABASE_BYTES });
    await unlockVault(core, MASTER_PASSWORD);
    return core;
}

describe.each([
    ['backup_v1.json', openBackupFixture],
    ['database_v1.db', openDatabaseFixture],
])('%s', (_, openFixture) => {
    test('has its account password', async () => {
        expect(readAccountPassword(await openFixture(), 'qingshan')).toBe('密碼-p@ss🔑');
    });

    test('has its note content', async () => {
        expect(readNoteContent(await openFixture(), 'pin')).toBe('提款密碼 4821 🔐');
    });

    test('has its reminder', async () => {
        expect(getNote(await openFixture(), 'rent')).toMatchObject({
            name: '繳房租',
            repeat: 'monthly',
            timeZone: 'Asia/Taipei',
            nextRemindAt: Date.parse('2027-01-31T01:00:00Z'),
        });
    });

    test('has its todos in order', async () => {
        const todos = listTodos(await openFixture(), { done: false });
        expect(todos.map((todo) => todo.text)).toEqual(['买礼物 🎁', 'Book the dentist']);
    });
});

test('the backup restores to the data of the database', async () => {
    const expected = dumpRestorableData(await openDatabaseFixture());
    expect(dumpRestorableData(await openBackupFixture())).toEqual(expected);
});

test('the database has its draft', async () => {
    const core = await openDatabaseFixture();
    expect(decryptDraft(core, getDraft(core, 'rent'))).toEqual({ content: 'Unsaved 草稿' });
});

test('the reference decryptor opens the backup', () => {
    const { secrets } = decryptBackupText(BACKUP_TEXT, MASTER_PASSWORD);
    expect(secrets['note:rent']).toBe('Line one\nLine two');
});
