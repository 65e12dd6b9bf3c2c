import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { MASTER_PASSWORD, SAMPLE_MASTER_PASSWORD } from '../../dev/test_logins';
import { decryptBackupText } from '../core/backup/reference_decryptor';
import {
    clickButton,
    createVault,
    fillField,
    openSampleVault,
    openTab,
    submitUnlockSheet,
} from './support';

const FIXTURE_PATH = 'test/fixtures/backup_v1.json';

async function startBackup(page) {
    await openTab(page, 'Settings');
    await clickButton(page, /^Back up/);
}

/** Returns the path of the downloaded file. */
async function saveBackup(page) {
    const download = page.waitForEvent('download');
    await clickButton(page, 'Save to a folder');
    return (await download).path();
}

async function chooseFile(page, file) {
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, 'Choose a file');
    await (await fileChooser).setFiles(file);
}

async function submitBackupPassword(page, password) {
    await fillField(page, 'Backup’s master password', password);
    await clickButton(page, 'Restore backup');
    await clickButton(page, 'Done');
}

async function decryptSampleBackup(path) {
    return decryptBackupText(await readFile(path, 'utf8'), SAMPLE_MASTER_PASSWORD);
}

test('a new install restores every record and schedules the same reminders', async ({
    page,
    browser,
}) => {
    await openSampleVault(page);
    await startBackup(page);
    await submitUnlockSheet(page, SAMPLE_MASTER_PASSWORD);
    const originalPath = await saveBackup(page);

    const newInstall = await browser.newPage();
    await newInstall.goto('/');
    await clickButton(newInstall, 'Restore from a backup');
    await chooseFile(newInstall, originalPath);
    await clickButton(newInstall, 'Continue');
    await submitBackupPassword(newInstall, SAMPLE_MASTER_PASSWORD);
    await expect(newInstall.getByText('Harbor Bank')).toBeVisible();

    // A restore drops each `notificationId`, so they match only once they are scheduled again.
    await startBackup(newInstall);
    const restored = await decryptSampleBackup(await saveBackup(newInstall));
    expect(restored).toEqual(await decryptSampleBackup(originalPath));
    await newInstall.close();
});

test('a restored secret opens after a reload', async ({ page }) => {
    await createVault(page);
    await openTab(page, 'Settings');
    await clickButton(page, 'Restore');
    await chooseFile(page, FIXTURE_PATH);
    await clickButton(page, 'Replace all data');
    await submitBackupPassword(page, MASTER_PASSWORD);

    await page.reload();
    await clickButton(page, 'Unlock vault');
    await submitUnlockSheet(page, MASTER_PASSWORD);
    await clickButton(page, /^Harbor Bank/);
    await expect(page.getByText('提款密碼 4821 🔐')).toBeVisible();
});

test('half of a backup is refused, and the data stays', async ({ page }) => {
    const bytes = await readFile(FIXTURE_PATH);
    const buffer = bytes.subarray(0, bytes.length / 2);
    await openSampleVault(page);
    await openTab(page, 'Settings');
    await clickButton(page, 'Restore');
    await chooseFile(page, { name: 'backup.json', mimeType: 'application/json', buffer });
    await expect(page.getByRole('alert')).toContainText('This file is damaged');

    await page.reload();
    await expect(page.getByText('Maple Insurance')).toBeVisible();
});
