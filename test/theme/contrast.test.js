import { darkPalette, lightPalette } from '../../theme/palettes';

const MIN_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceVariant'];
const COLOR_PAIRS = [
    ...['text', 'textMuted', 'accent', 'error', 'warning', 'success'].flatMap((text) =>
        SURFACES.map((surface) => [text, surface]),
    ),
    ['accent', 'accentContainer'],
    ['error', 'errorContainer'],
    ['warning', 'warningContainer'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'danger'],
    ['onBrandMuted', 'brandBackground'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
    const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
        .map((byte) => byte / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
    const luminances = colors.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
    ['dark', darkPalette],
    ['light', lightPalette],
])('the %s palette', (_, { colors, hues }) => {
    test.each(COLOR_PAIRS)('has readable %s on %s', (text, background) => {
        expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test.each(Object.entries(hues))('has readable text on a %s note card', (name, hue) => {
        const contrasts = [hue.text, colors.text, colors.textMuted].map((text) =>
            getContrast(text, hue.background),
        );
        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
});
