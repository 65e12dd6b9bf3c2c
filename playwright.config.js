import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/chromium_path';

const PORT = 8099;
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://localhost:${PORT}`;

export default defineConfig({
    testDir: 'test/e2e',
    // The first test waits for a cold Metro bundle.
    timeout: 300_000,
    expect: { timeout: 15_000 },
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        baseURL,
        actionTimeout: 30_000,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'Europe/Berlin',
        permissions: ['clipboard-read', 'clipboard-write'],
        launchOptions: { executablePath: findChromiumPath() },
    },
    webServer: runningPreviewUrl
        ? undefined
        : { command: `npm run dev -- --port ${PORT}`, url: baseURL, timeout: 180_000 },
});
