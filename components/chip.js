import { View } from 'react-native';

import { createStylesHook } from '../theme/theme_context';
import { radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const CONTENT_COLORS = { neutral: 'text', selected: 'onPrimary', accent: 'accent' };

export function Chip({ label, icon, trailingIcon, tone = 'neutral', ...touchableProps }) {
    const styles = useStyles();
    const color = CONTENT_COLORS[tone];
    return (
        <Touchable aria-label={label} style={styles.target} {...touchableProps}>
            <View style={[styles.chip, styles[tone]]}>
                {icon && <Icon name={icon} size="sm" color={color} />}
                <AppText
                    variant="captionStrong"
                    color={color}
                    numberOfLines={1}
                    style={styles.label}
                >
                    {label}
                </AppText>
                {trailingIcon && <Icon name={trailingIcon} size="sm" color={color} />}
            </View>
        </Touchable>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    target: { justifyContent: 'center', maxWidth: '100%' },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        minHeight: sizes.chip,
        paddingHorizontal: spacing.pill,
        borderRadius: radii.pill,
    },
    neutral: { backgroundColor: colors.surfaceVariant },
    selected: { backgroundColor: colors.primary },
    accent: { backgroundColor: colors.accentContainer },
    label: { flexShrink: 1 },
}));
