import { MASTER_PASSWORD, WRONG_MASTER_PASSWORD } from '../../../dev/test_logins';
import { createSeededBackupText, restoreText } from '../../support/backups';
import { dumpTables } from '../../support/database_inspection';
import { addNote } from '../../support/records';
import { createTestVault } from '../../support/test_core';
import { decryptBackupText, replacePayload } from './reference_decryptor';

let backupText;
let tables;

beforeAll(async () => {
    backupText = await createSeededBackupText();
    ({ tables } = decryptBackupText(backupText, MASTER_PASSWORD));
});

async function expectRefusal(text, expectedError, options) {
    const core = await createTestVault();
    addNote(core);
    const expectedTables = dumpTables(core);
    await expect(restoreText(core, text, options)).rejects.toMatchObject(expectedError);
    expect(dumpTables(core)).toEqual(expectedTables);
}

function replaceRows(table, rows) {
    return replacePayload(
        backupText,
        MASTER_PASSWORD,
        JSON.stringify({ ...tables, [table]: rows }),
    );
}

function replaceLastValue(location, value) {
    const [table, column] = location.split('.');
    return replaceRows(table, tables[table].with(-1, { ...tables[table].at(-1), [column]: value }));
}

test('refuses a wrong password', async () => {
    await expectRefusal(backupText, { code: 'wrongPassword' }, { password: WRONG_MASTER_PASSWORD });
});

test('refuses an empty password', async () => {
    await expectRefusal(backupText, { code: 'invalidInput' }, { password: '' });
});

test.each(['verifier', 'payload'])('reports a damaged %s as corruption', async (field) => {
    const text = JSON.stringify({ ...JSON.parse(backupText), [field]: 'A'.repeat(60) });
    await expectRefusal(text, { code: 'backupCorrupt' });
});

test.each([
    ['{"Vault":', 'backupCorrupt'],
    ['null', 'backupInvalid'],
])('refuses the payload %s with %s', async (plaintext, code) => {
    await expectRefusal(replacePayload(backupText, MASTER_PASSWORD, plaintext), { code });
});

test('names an unknown time zone and its note', async () => {
    await expectRefusal(replaceLastValue('Note.timeZone', 'Mars/Olympus'), {
        code: 'backupUnknownTimeZone',
        details: { name: 'Card payment', timeZone: 'Mars/Olympus' },
    });
});

test.each([
    ['Vault.language', 'fr'],
    ['Vault.autoLockMin', 0],
    ['Group.name', ' '],
    ['Account.name', 'x'.repeat(61)],
    ['Account.groupId', 'missing'],
    ['Account.passwordCipher', 'not base64!!'],
    ['Note.id', 'pay@ment'],
    ['Note.id', '..'],
    ['Note.id', 'renewal'],
    ['Note.id', 'harbor-bank'],
    ['Note.color', 'black'],
    ['Note.repeat', 'hourly'],
    ['Note.noteTime', 9e15],
    ['Note.noteTime', null],
    ['Note.timeZone', null],
    ['Note.nextRemindAt', null],
    ['Note.lastDueAt', -9e15],
    ['Note.updatedAt', 'today'],
    ['AccountNote.accountId', 'missing'],
    ['AccountNote.noteId', 'missing'],
    ['TodoItem.done', 2],
])('refuses %s of %j', async (location, value) => {
    await expectRefusal(replaceLastValue(location, value), {
        code: 'backupInvalid',
        details: { location },
    });
});

test.each(['Vault', 'Group.id', 'Account.id', 'Note.id', 'AccountNote', 'TodoItem.id'])(
    'refuses a duplicate %s',
    async (location) => {
        const [table] = location.split('.');
        const text = replaceRows(table, [...tables[table], tables[table][0]]);
        await expectRefusal(text, { code: 'backupInvalid', details: { location } });
    },
);

test('refuses group names that differ only in case and width', async () => {
    const groups = [...tables.Group, { id: 'second', name: 'ＦＩＮＡＮＣＥ', sortOrder: 1 }];
    await expectRefusal(replaceRows('Group', groups), { details: { location: 'Group.name' } });
});

test('refuses a note with no account', async () => {
    await expectRefusal(replaceRows('AccountNote', []), {
        details: { location: 'Note.id', name: 'PIN' },
    });
});

test('refuses a missing table', async () => {
    await expectRefusal(replaceRows('TodoItem', undefined), { details: { location: 'TodoItem' } });
});

test('refuses a Vault row that the password would not unlock', async () => {
    await expectRefusal(replaceLastValue('Vault.kdfIterations', 1000), {
        details: { location: 'Vault' },
    });
});
