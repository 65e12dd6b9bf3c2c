import { chromium } from '@playwright/test';
import path from 'node:path';

import { SAMPLE_MASTER_PASSWORD } from '../dev/test_logins';
import { clickButton, openSampleVault, openTab, submitUnlockSheet } from '../test/e2e/support';
import { findChromiumPath } from './chromium_path';
import { withPreviewBuild } from './preview_build';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../docs/screenshots');
const ANIMATION_DELAY_MS = 600;
const PAGE_OPTIONS = {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'UTC',
};

async function saveScreenshot(page, name) {
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
    console.log(`docs/screenshots/${name}.png`);
}

async function chooseSetting(page, label, choice) {
    await page.getByRole('button', { name: label }).click();
    await page.getByRole('radio', { name: choice }).click();
}

async function captureScreenshots(page) {
    await page.clock.install({ time: new Date('2027-01-08T09:41:00Z') });
    await openSampleVault(page);
    await clickButton(page, 'Unlock vault');
    await submitUnlockSheet(page, SAMPLE_MASTER_PASSWORD);
    await saveScreenshot(page, 'accounts');

    await page.getByText('Harbor Bank').click();
    await clickButton(page, 'Show password for Harbor Bank');
    await saveScreenshot(page, 'account');

    await page.getByText('Card payment').click();
    await saveScreenshot(page, 'note');

    await clickButton(page, 'Back');
    await clickButton(page, 'Back');
    await openTab(page, 'Reminders');
    await saveScreenshot(page, 'reminders');

    await openTab(page, 'Settings');
    await chooseSetting(page, 'Appearance', 'Light');
    await openTab(page, 'Todo');
    await saveScreenshot(page, 'todo');
}

withPreviewBuild(async ({ url }) => {
    const browser = await chromium.launch({ executablePath: findChromiumPath() });
    try {
        await captureScreenshots(await browser.newPage({ ...PAGE_OPTIONS, baseURL: url }));
    } finally {
        await browser.close();
    }
});
