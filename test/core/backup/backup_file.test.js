import { pickBackup } from '../../../core/backup/backup_file';
import { createSeededBackupText, pickBackupText } from '../../support/backups';
import { openTestCore } from '../../support/test_core';

let core;
let backupText;

beforeAll(async () => {
    backupText = await createSeededBackupText();
});

beforeEach(async () => {
    core = await openTestCore();
});

const indentJson = (text) => JSON.stringify(JSON.parse(text), null, '\t');

test.each([
    ['indentation', indentJson],
    ['CRLF', (text) => `${indentJson(text)}\n`.replaceAll('\n', '\r\n')],
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['escaped slashes', (text) => text.replaceAll('/', '\\/')],
    ['a UTC offset', (text) => text.replace('09:41:00.000Z', '17:41:00+08:00')],
])('reads the same backup from a file with %s', async (_, convertText) => {
    const expected = await pickBackupText(core, backupText);
    expect(await pickBackupText(core, convertText(backupText))).toEqual(expected);
});

test('reads a renamed file', async () => {
    core.files.setPickedFile({ name: '備份 (1).txt', text: backupText });
    expect((await pickBackup(core)).exportedAt).toBe(Date.parse('2027-01-08T09:41:00Z'));
});

test('returns null when the picker is cancelled', async () => {
    expect(await pickBackup(core)).toBeNull();
});

test('deletes the copy that the picker made', async () => {
    await pickBackupText(core, backupText);
    expect(core.files.listTemporaryFileNames()).toEqual([]);
});

test.each([
    [{ text: '' }, 'backupCorrupt'],
    [{ text: 'null' }, 'backupCorrupt'],
    [{ text: '{"items":[]}' }, 'backupCorrupt'],
    [{ text: '{"formatVersion":2}' }, 'backupUnknownVersion'],
    [{ isUnavailable: true }, 'backupUnreadable'],
    [{ isUnreadable: true }, 'backupUnreadable'],
    [{ size: 128 * 1024 * 1024 + 1, isUnreadable: true }, 'backupTooLarge'],
])('refuses the file %j with %s', async (file, code) => {
    core.files.setPickedFile(file);
    await expect(pickBackup(core)).rejects.toMatchObject({ code });
});

test('refuses half of a valid file', async () => {
    const text = backupText.slice(0, backupText.length / 2);
    await expect(pickBackupText(core, text)).rejects.toMatchObject({ code: 'backupCorrupt' });
});

test.each([
    { kdfIterations: 2_000_001 },
    { kdfIterations: 0 },
    { exportedAt: '2027-02-30T00:00:00Z' },
    { kdfSalt: 'not base64' },
    { payload: null },
])('refuses the header value %j', async (fields) => {
    const text = JSON.stringify({ ...JSON.parse(backupText), ...fields });
    await expect(pickBackupText(core, text)).rejects.toMatchObject({ code: 'backupCorrupt' });
});
