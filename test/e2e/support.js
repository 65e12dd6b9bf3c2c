import { expect } from '@playwright/test';

import { MASTER_PASSWORD } from '../../dev/test_logins';

export function clickButton(page, name) {
    return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
    return page.getByRole('tab', { name }).click();
}

export function fillField(page, label, text) {
    return page.getByLabel(label, { exact: true }).fill(text);
}

export async function createVault(page) {
    await page.goto('/');
    await fillField(page, 'Master password', MASTER_PASSWORD);
    await fillField(page, 'Confirm password', MASTER_PASSWORD);
    await clickButton(page, 'Create my vault');
    await expect(page.getByText('No accounts yet')).toBeVisible();
}

export async function openSampleVault(page) {
    await page.goto('/?seed=sample');
    await expect(page.getByText('Harbor Bank')).toBeVisible();
}

export async function submitUnlockSheet(page, password) {
    await fillField(page, 'Master password', password);
    await clickButton(page, 'Unlock');
    await expect(page.getByRole('heading', { name: 'Unlock' })).toBeHidden();
}
