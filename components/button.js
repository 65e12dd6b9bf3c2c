import { createStylesHook } from '../theme/theme_context';
import { opacities, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Touchable } from './touchable';

const CONTENT_COLORS = {
    primary: 'onPrimary',
    secondary: 'text',
    danger: 'onPrimary',
    dangerTonal: 'error',
    text: 'accent',
};

export function Button({
    label,
    icon,
    variant = 'primary',
    isCompact,
    isBusy,
    isDisabled,
    onPress,
}) {
    const styles = useStyles();
    const color = CONTENT_COLORS[variant];

    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isBusy || isDisabled}
            onPress={onPress}
            style={[
                styles.button,
                styles[variant],
                isCompact && styles.compact,
                isDisabled && styles.disabled,
            ]}
        >
            {isBusy && <Spinner color={color} />}
            {icon && !isBusy && <Icon name={icon} color={color} />}
            <AppText variant="bodyStrong" color={color} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        minHeight: sizes.button,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
    },
    compact: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surfaceVariant },
    danger: { backgroundColor: colors.danger },
    dangerTonal: { backgroundColor: colors.errorContainer },
    disabled: { opacity: opacities.disabled },
    label: { flexShrink: 1, textAlign: 'center' },
}));
