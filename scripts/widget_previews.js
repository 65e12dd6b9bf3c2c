import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../core/settings/language';
import { createExampleCards } from '../core/widgets/example_cards';
import { WIDGET_NAMES } from '../core/widgets/widget_ids';
import { darkPalette } from '../theme/palettes';
import { iconSizes, radii, spacing } from '../theme/tokens';
import { createBackdropSvg } from '../widgets/android/backdrop_svg';
import { STATE_ICONS, WIDGET_SIZES, WIDGET_TYPOGRAPHY } from '../widgets/widget_style';

const { colors } = darkPalette;

const PIXEL_RATIO = 2;
const EXAMPLE_NOW = Date.parse('2027-01-08T09:41:00Z');
const FONT_FACES = [
    ['Inter', 400, '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'],
    ['Inter', 600, '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'],
    ['Inter', 700, '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'],
    [
        'Icons',
        400,
        '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
    ],
];

function defineFontFace([family, weight, modulePath]) {
    const url = `data:font/ttf;base64,${readFileSync(require.resolve(modulePath), 'base64')}`;
    return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(${url}) }`;
}

const STYLE_SHEET = `
    ${FONT_FACES.map(defineFontFace).join('')}
    body { margin: 0; zoom: ${PIXEL_RATIO} }
    main { position: relative; overflow: hidden; border-radius: ${radii.sheet}px }
    section { position: absolute; inset: ${spacing.lg}px; display: flex; flex-direction: column }
    header { display: flex; align-items: center; gap: ${spacing.pill}px; margin-bottom: auto }
    header svg { width: ${iconSizes.lg}px; height: ${iconSizes.lg}px }
    i { font: ${iconSizes.lg}px Icons }`;

function drawText(text, variant, color) {
    const { fontWeight, fontSize, lineHeight } = WIDGET_TYPOGRAPHY[variant];
    const font = `${fontWeight} ${fontSize}px/${lineHeight}px Inter, sans-serif`;
    return `<div style="font: ${font}; color: ${color}">${text}</div>`;
}

function drawReminder(card, size) {
    const logo = readFileSync(require.resolve('../assets/logo.svg'), 'utf8');
    return `<main style="height: ${size.height}px; background: ${colors.brandBackground}">
        ${createBackdropSvg(size, colors)}
        <section>
            <header>${logo}${drawText(card.title, 'title', colors.onPrimary)}</header>
            ${drawText(card.countdown, 'countdown', colors.onPrimary)}
            ${drawText(card.caption, 'caption', colors.onBrandMuted)}
        </section>
    </main>`;
}

function drawTodoCount(card, size) {
    const icon = STATE_ICONS[card.state];
    return `<main style="height: ${size.height}px; background: ${colors.surface}">
        <section>
            <header><i style="color: ${colors[icon.color]}">&#${glyphMap[icon.name]};</i></header>
            ${drawText(card.title, 'count', colors.text)}
            ${drawText(card.caption, 'caption', colors.textMuted)}
        </section>
    </main>`;
}

const PREVIEWS = [
    { kind: 'reminder', size: WIDGET_SIZES.medium, drawCard: drawReminder },
    { kind: 'todoCount', size: WIDGET_SIZES.small, drawCard: drawTodoCount },
];

/** Renders the images of Android's widget picker. Chinese needs an installed CJK font. */
export async function renderWidgetPreviews(page, assetsDirectory) {
    for (const language of LANGUAGES) {
        const locale = { language, timeZone: 'UTC', uses24HourClock: false };
        const cards = createExampleCards({ locale, now: EXAMPLE_NOW });
        for (const { kind, size, drawCard } of PREVIEWS) {
            const fileName = `${WIDGET_NAMES[kind].toLowerCase()}_preview.png`;
            const filePath = `widget_previews/${language}/${fileName}`;
            await page.setViewportSize({
                width: size.width * PIXEL_RATIO,
                height: size.height * PIXEL_RATIO,
            });
            await page.setContent(
                `<style>${STYLE_SHEET}</style><body lang="${language}">${drawCard(cards[kind], size)}`,
            );
            await page.screenshot({
                path: path.join(assetsDirectory, filePath),
                omitBackground: true,
            });
            console.log(`assets/${filePath}`);
        }
    }
}
