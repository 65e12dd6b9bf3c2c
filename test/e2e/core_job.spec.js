import { expect, test } from '@playwright/test';

import { MASTER_PASSWORD, SAMPLE_MASTER_PASSWORD } from '../../dev/test_logins';
import {
    clickButton,
    createVault,
    fillField,
    openSampleVault,
    openTab,
    submitUnlockSheet,
} from './support';

async function addAccount(page, { name, password }) {
    await clickButton(page, 'Add account');
    await fillField(page, 'Name', name);
    await fillField(page, 'Password (optional)', password);
    await clickButton(page, 'Save');
}

async function addReminder(page, { name, content, date, time }) {
    await clickButton(page, 'Add note');
    await fillField(page, 'Note name', name);
    await fillField(page, 'Note content', content);
    await clickButton(page, 'Set time');
    await fillField(page, 'date picker', date);
    await clickButton(page, 'Next');
    await fillField(page, 'time picker', time);
    await clickButton(page, 'Done');
    await page.getByRole('switch', { name: 'Remind' }).click();
    await clickButton(page, 'Save');
}

test('keeps an account and its dated note across a lock and a restart', async ({ page }) => {
    const nextReminder = page.getByRole('button', { name: /Up next/ });
    await page.clock.install({ time: '2027-01-08T08:30:00+01:00' });
    await createVault(page);
    await addAccount(page, { name: 'Bank', password: 'p@ss' });
    await addReminder(page, {
        name: 'Card payment',
        content: 'Reference 5530',
        date: '2027-01-08',
        time: '11:00',
    });

    await test.step('counts down', async () => {
        await clickButton(page, 'Back');
        await openTab(page, 'Reminders');
        await page.clock.setSystemTime('2027-01-08T09:00:00+01:00');
        await expect(nextReminder).toContainText('2h 0m');
        await page.clock.setSystemTime('2027-01-08T09:15:00+01:00');
        await expect(nextReminder).toContainText('1h 45m');
    });

    await test.step('shows only names after a restart', async () => {
        await clickButton(page, 'Lock vault');
        await page.reload();
        await clickButton(page, /^Bank/);
        await expect(page.getByRole('button', { name: /^Card payment/ })).toContainText('Locked');
    });

    await test.step('shows the secrets after unlocking', async () => {
        await clickButton(page, 'Show password for Bank');
        await submitUnlockSheet(page, MASTER_PASSWORD);
        await expect(page.getByText('p@ss')).toBeVisible();
        await expect(page.getByText('Reference 5530')).toBeVisible();
    });
});

test('clears a copied password from the clipboard after 60 seconds', async ({ page }) => {
    const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
    await page.clock.install();
    await openSampleVault(page);
    await openTab(page, 'Passwords');
    await clickButton(page, 'Unlock');
    await submitUnlockSheet(page, SAMPLE_MASTER_PASSWORD);

    await clickButton(page, 'Copy password for Home Wi-Fi');
    await expect(page.getByText('Copied. Clears in 60 seconds.')).toBeVisible();
    expect(await readClipboard()).toBe('Tq8$wn-40Lbe');
    await page.clock.fastForward('01:00');

    await expect.poll(readClipboard).toBe('');
});

test('opens every tab without a console error', async ({ page }) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await openSampleVault(page);

    for (const tab of await page.getByRole('tab').all()) {
        await tab.click();
        await expect(tab).toHaveAttribute('aria-selected', 'true');
    }

    expect(errors).toEqual([]);
});

test('stays phone-width in a desktop window', async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await openSampleVault(page);
    expect((await page.getByRole('tablist').boundingBox()).width).toBe(430);
});
