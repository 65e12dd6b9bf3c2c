import { createTodoCard } from '../../core/widgets/cards';
import { createReminderTimeline } from '../../core/widgets/reminder_timeline';
import { NEXT_REMINDER_ID, SLOT_IDS } from '../../core/widgets/widget_ids';
import { getTranslator } from '../../locales/i18n';
import { darkPalette, lightPalette } from '../../theme/palettes';
import { iconSizes, spacing } from '../../theme/tokens';
import { CIRCLE_RADII, OVERDUE_COLOR, STATE_ICONS, WIDGET_TYPOGRAPHY } from '../widget_style';

const METRICS = {
    padding: spacing.lg,
    gap: spacing.sm,
    icon: iconSizes.lg,
    logoGlyph: iconSizes.xs,
    title: WIDGET_TYPOGRAPHY.title.fontSize,
    caption: WIDGET_TYPOGRAPHY.caption.fontSize,
    countdown: WIDGET_TYPOGRAPHY.countdown.fontSize,
    count: WIDGET_TYPOGRAPHY.count.fontSize,
    circleRadii: CIRCLE_RADII,
};

function getCardColors(card, { colors }) {
    if (card.type === 'countdown') {
        return {
            background: colors.brandBackground,
            circle: colors.brandCircle,
            icon: colors.primary,
            title: colors.onPrimary,
            countdown: card.isOverdue ? OVERDUE_COLOR : colors.onPrimary,
            caption: colors.onBrandMuted,
        };
    }
    return {
        background: colors.surface,
        icon: colors[STATE_ICONS[card.state].color],
        title: colors.text,
        caption: colors.textMuted,
    };
}

function addCardStyle(card) {
    return {
        ...card,
        symbol: card.type === 'countdown' ? 'bell.fill' : STATE_ICONS[card.state].symbol,
        lightColors: getCardColors(card, lightPalette),
        darkColors: getCardColors(card, darkPalette),
    };
}

export function createTodoEntries(data) {
    const props = { metrics: METRICS, card: addCardStyle(createTodoCard(data)) };
    return [{ date: new Date(data.now), props }];
}

/** All Reminder widgets share one timeline, so each entry has the card of every option. */
export function createReminderEntries(data) {
    const { language } = data.locale;
    const sharedProps = {
        metrics: METRICS,
        overdueLabel: getTranslator(language)('widgets.overdue'),
        // The locale modifier ignores an identifier that is not in `Locale.availableIdentifiers`.
        localeIdentifier: language.replace('-', '_'),
    };
    const changes = [NEXT_REMINDER_ID, ...SLOT_IDS]
        .flatMap((id) => createReminderTimeline(data, id).map((entry) => ({ ...entry, id })))
        .sort((first, second) => first.startsAt - second.startsAt);

    const cardsByTime = new Map();
    let currentCards = {};
    for (const { id, startsAt, card } of changes) {
        currentCards = { ...currentCards, [id]: addCardStyle(card) };
        cardsByTime.set(startsAt, currentCards);
    }
    return [...cardsByTime].map(([startsAt, cards]) => ({
        date: new Date(startsAt),
        props: { ...sharedProps, cards },
    }));
}
