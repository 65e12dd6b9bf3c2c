import { darkPalette } from '../theme/palettes';
import { typography } from '../theme/tokens';

/** The sizes for which the layouts are designed. */
export const WIDGET_SIZES = {
    small: { width: 164, height: 164 },
    medium: { width: 346, height: 164 },
};

export const WIDGET_TYPOGRAPHY = {
    title: typography.bodyStrong,
    caption: typography.caption,
    countdown: { ...typography.brand, fontSize: 38, lineHeight: 46 },
    narrowCountdown: typography.editorTitle,
    count: { ...typography.brand, fontSize: 48, lineHeight: 58 },
};

/** The concentric circles behind a countdown, centered on the top right corner. */
export const CIRCLE_RADII = [130, 195, 265, 340];

/** A countdown is drawn on navy in both color schemes. */
export const OVERDUE_COLOR = darkPalette.colors.error;

/** For each card state: the Material icon `name`, the SF Symbol and the theme color. */
export const STATE_ICONS = {
    openTodos: { name: 'check-circle', symbol: 'checkmark.circle.fill', color: 'accent' },
    allDone: { name: 'check-decagram', symbol: 'checkmark.seal.fill', color: 'success' },
    unbound: { name: 'bell-plus-outline', symbol: 'bell.badge', color: 'accent' },
    removed: { name: 'bell-off-outline', symbol: 'bell.slash', color: 'textMuted' },
    noReminders: { name: 'bell-outline', symbol: 'bell', color: 'textMuted' },
    expired: { name: 'refresh', symbol: 'arrow.clockwise', color: 'accent' },
    notSetUp: { name: 'shield-lock-outline', symbol: 'lock.shield', color: 'accent' },
    unavailable: { name: 'alert-circle-outline', symbol: 'exclamationmark.circle', color: 'error' },
};
