export const spacing = {
    xxs: 2,
    xs: 4,
    sm: 8,
    md: 12,
    lg: 16,
    xl: 24,
    xxl: 32,
    gutter: 16,
    pill: 10,
};

export const radii = { small: 12, field: 14, card: 16, hero: 20, sheet: 24, pill: 999 };

export const sizes = {
    addButton: 60,
    avatar: 42,
    avatarLarge: 60,
    badge: 28,
    button: 52,
    chip: 36,
    field: 58,
    header: 60,
    logo: 48,
    logoLarge: 72,
    noteCard: 166,
    optionRow: 54,
    row: 66,
    searchField: 48,
    tabBar: 64,
    touchTarget: 44,
};

export const iconSizes = { xs: 14, sm: 18, md: 23, lg: 28, xl: 44 };

export const opacities = { pressed: 0.6, disabled: 0.45 };

export const durations = { shortMs: 140, mediumMs: 220 };

/** Caps the text scale in bars, badges and tiles, whose size cannot grow with the text. */
export const MAX_CHROME_FONT_SCALE = 1.3;

function defineFont(fontSize, lineHeight, fontWeight, extraStyle) {
    return { fontFamily: 'Inter', fontSize, lineHeight, fontWeight, ...extraStyle };
}

const TABULAR = { fontVariant: ['tabular-nums'] };
const MONOSPACE = { fontFamily: 'JetBrains Mono', letterSpacing: 0.6 };

export const typography = {
    brand: defineFont(34, 42, '700', { letterSpacing: -0.8 }),
    tabTitle: defineFont(30, 38, '700', { letterSpacing: -0.6 }),
    editorTitle: defineFont(26, 32, '700', { letterSpacing: -0.4 }),
    detailTitle: defineFont(24, 30, '700', { letterSpacing: -0.4 }),
    heading: defineFont(20, 26, '700', { letterSpacing: -0.2 }),
    headerTitle: defineFont(18, 24, '600'),
    body: defineFont(16, 22, '400'),
    bodyStrong: defineFont(16, 22, '600'),
    paragraph: defineFont(16, 24, '400'),
    label: defineFont(14, 20, '600'),
    detail: defineFont(14, 20, '400'),
    caption: defineFont(13, 18, '400'),
    captionStrong: defineFont(13, 18, '600'),
    badge: defineFont(13, 18, '600', TABULAR),
    micro: defineFont(11, 14, '500'),
    microStrong: defineFont(11, 14, '600'),
    dayNumber: defineFont(18, 20, '700'),
    countdown: defineFont(32, 38, '700', TABULAR),
    password: defineFont(17, 24, '400', MONOSPACE),
    passwordSmall: defineFont(14, 20, '400', MONOSPACE),
};

/** A text style for a single-line TextInput, which iOS misaligns when given a `lineHeight`. */
export function getInputStyle({ lineHeight, ...font }) {
    return { ...font, minHeight: lineHeight, padding: 0, outlineStyle: 'solid', outlineWidth: 0 };
}
