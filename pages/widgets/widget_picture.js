import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { BrandBackdrop } from '../../components/brand_backdrop';
import { Icon } from '../../components/icon';
import { Logo } from '../../components/logo';
import { createExampleCards } from '../../core/widgets/example_cards';
import { useCore } from '../../state/core_context';
import { useLocale } from '../../state/locale_context';
import { createStylesHook } from '../../theme/theme_context';
import { iconSizes, radii, spacing } from '../../theme/tokens';
import { STATE_ICONS } from '../../widgets/widget_style';

const WIDGET_HEIGHT = 124;
const CIRCLE_RADII = [80, 120, 162, 208];

export function WidgetPicture() {
    const { t } = useTranslation();
    const { clock } = useCore();
    const locale = useLocale();
    const styles = useStyles();
    const [now] = useState(clock.getNow);
    const { reminder, todoCount } = createExampleCards({ locale, now });

    function renderText(text, variant, color) {
        return (
            <AppText variant={variant} color={color} allowFontScaling={false} numberOfLines={1}>
                {text}
            </AppText>
        );
    }

    return (
        <View accessible role="img" aria-label={t('widgets.help.picture')} style={styles.picture}>
            <View style={[styles.widget, styles.reminder]}>
                <BrandBackdrop circleRadii={CIRCLE_RADII} />
                <View style={styles.header}>
                    <Logo size={iconSizes.md} />
                    {renderText(reminder.title, 'label', 'onPrimary')}
                </View>
                {renderText(reminder.countdown, 'heading', 'onPrimary')}
                {renderText(reminder.caption, 'micro', 'onBrandMuted')}
            </View>
            <View style={[styles.widget, styles.todoCount]}>
                <View style={styles.header}>
                    <Icon {...STATE_ICONS[todoCount.state]} />
                </View>
                {renderText(todoCount.title, 'countdown', 'text')}
                {renderText(todoCount.caption, 'micro', 'textMuted')}
            </View>
        </View>
    );
}

const useStyles = createStylesHook(({ colors, hues }) => ({
    picture: {
        flexDirection: 'row',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xl,
        borderRadius: radii.sheet,
        backgroundColor: hues.violet.background,
    },
    widget: {
        height: WIDGET_HEIGHT,
        overflow: 'hidden',
        padding: spacing.md,
        borderRadius: radii.card,
    },
    reminder: { flex: 2, maxWidth: 1.6 * WIDGET_HEIGHT },
    todoCount: { flex: 1, maxWidth: 0.9 * WIDGET_HEIGHT, backgroundColor: colors.surface },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 'auto' },
}));
