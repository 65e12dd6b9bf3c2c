import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** A small text action, for section labels, banners and cards. */
export function LinkButton({ label, icon, color = 'accent', onPress }) {
    return (
        <Touchable aria-label={label} onPress={onPress} style={styles.link}>
            {icon && <Icon name={icon} size="sm" color={color} />}
            <AppText variant="label" color={color} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    // The padding widens a short label's touch target without moving the label.
    link: {
        flexDirection: 'row',
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        marginHorizontal: -spacing.sm,
        paddingHorizontal: spacing.sm,
    },
    label: { flexShrink: 1 },
});
