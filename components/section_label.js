import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { AppText } from './app_text';

/** `count` or `children` go at the end. */
export function SectionLabel({ label, count, children }) {
    return (
        <View style={styles.section}>
            <AppText role="heading" variant="label" color="textMuted" style={styles.label}>
                {label}
            </AppText>
            {count !== undefined && (
                <AppText variant="label" color="textMuted">
                    {count}
                </AppText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.touchTarget + spacing.sm,
        paddingHorizontal: spacing.xs,
        paddingTop: spacing.sm,
    },
    label: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: spacing.sm },
});
