import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findChromiumPath } from './chromium_path';
import { renderWidgetPreviews } from './widget_previews';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const LOGO_SIZE = 96;

const logo = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
const [, tileColor] = logo.match(/<rect[^>]* fill="([^"]+)"/);

function drawSquare(attributes) {
    return `<rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" ${attributes}/>`;
}

// Android tints by alpha, so the tile and the keyhole must be transparent.
const whiteBell =
    `<mask id="bell">${logo.replaceAll(tileColor, 'black')}</mask>` +
    drawSquare('fill="white" mask="url(#bell)"');

const ICONS = [
    // iOS rounds the corners itself and rejects transparency.
    { fileName: 'icon.png', size: 1024, content: drawSquare(`fill="${tileColor}"`) + logo },
    // A launcher shows the middle two thirds of an adaptive icon.
    { fileName: 'adaptive_icon.png', size: 1024, content: whiteBell, margin: 27 },
    { fileName: 'splash_icon.png', size: 512, content: logo },
    { fileName: 'notification_icon.png', size: 96, content: whiteBell, margin: -12 },
];

async function renderIcon(page, { fileName, size, content, margin = 0 }) {
    const extent = LOGO_SIZE + 2 * margin;
    const viewBox = [-margin, -margin, extent, extent].join(' ');
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
        `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${content}</svg>`,
    );
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
    console.log(`assets/${fileName}`);
}

async function generateIcons() {
    const browser = await chromium.launch({ executablePath: findChromiumPath() });
    try {
        const page = await browser.newPage();
        for (const icon of ICONS) {
            await renderIcon(page, icon);
        }
        await renderWidgetPreviews(page, ASSETS_DIRECTORY);
    } finally {
        await browser.close();
    }
}

generateIcons();
