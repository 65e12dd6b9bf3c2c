import { View } from 'react-native';

import { createStylesHook } from '../theme/theme_context';
import { MAX_CHROME_FONT_SCALE, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { Icon } from './icon';

const CONTENT_COLORS = { neutral: 'text', warning: 'warning', error: 'error', brand: 'onPrimary' };

export function Badge({ label, icon, tone = 'neutral' }) {
    const styles = useStyles();
    const color = CONTENT_COLORS[tone];
    return (
        <View style={[styles.badge, styles[tone]]}>
            {icon && <Icon name={icon} size="xs" color={color} />}
            <AppText
                variant="badge"
                color={color}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={styles.label}
            >
                {label}
            </AppText>
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        maxWidth: '100%',
        minHeight: sizes.badge,
        paddingHorizontal: spacing.pill,
        borderRadius: radii.pill,
    },
    neutral: { backgroundColor: colors.surfaceVariant },
    warning: { backgroundColor: colors.warningContainer },
    error: { backgroundColor: colors.errorContainer },
    brand: { backgroundColor: colors.brandOverlay },
    label: { flexShrink: 1 },
}));
