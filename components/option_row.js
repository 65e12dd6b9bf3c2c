import { StyleSheet, View } from 'react-native';

import { iconSizes, sizes, spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { Icon } from './icon';
import { Touchable } from './touchable';

/**
 * A row of a settings card or a menu. `children` follow the label and wrap under it when they do
 * not fit; `trailing` stays at the end.
 */
export function OptionRow({
    icon,
    label,
    description,
    isDestructive,
    trailing,
    children,
    ...touchableProps
}) {
    const Row = touchableProps.onPress ? Touchable : View;
    return (
        <Row style={styles.row} {...touchableProps}>
            <View style={styles.icon}>
                {icon && <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />}
            </View>
            <View style={styles.content}>
                <View style={styles.text}>
                    <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
                    {description && (
                        <AppText variant="caption" color="textMuted">
                            {description}
                        </AppText>
                    )}
                </View>
                {children}
            </View>
            {trailing}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: sizes.optionRow,
        paddingLeft: spacing.lg,
        paddingRight: spacing.md,
        paddingVertical: spacing.xs,
    },
    icon: { width: iconSizes.md, marginRight: spacing.sm },
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    text: { flexShrink: 1, paddingVertical: spacing.xs },
});
