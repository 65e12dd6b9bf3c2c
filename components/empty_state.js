import { ScrollView, View } from 'react-native';

import { createStylesHook } from '../theme/theme_context';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { Icon } from './icon';

const OUTER_CIRCLE_SIZE = 148;
const INNER_CIRCLE_SIZE = 104;

/** `children` are the next actions. `isCompact` keeps them clear of an open keyboard. */
export function EmptyState({ icon, tone = 'accent', title, message, isCompact, children }) {
    const styles = useStyles();
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={isCompact ? styles.compactSpaceAbove : styles.spaceAbove} />
            {isCompact ? (
                <View style={[styles.compactCircle, styles[tone]]}>
                    <Icon name={icon} size="lg" color={tone} />
                </View>
            ) : (
                <View style={styles.illustration}>
                    <View style={[styles.outerCircle, styles[tone]]} />
                    <View style={[styles.innerCircle, styles[tone]]}>
                        <Icon name={icon} size="xl" color={tone} />
                    </View>
                </View>
            )}
            <AppText role="heading" variant="heading" style={styles.text}>
                {title}
            </AppText>
            <AppText color="textMuted" style={styles.text}>
                {message}
            </AppText>
            <View style={styles.actions}>{children}</View>
            <View style={styles.spaceBelow} />
        </ScrollView>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.xxl,
        paddingVertical: spacing.sm,
    },
    spaceAbove: { flexGrow: 1 },
    compactSpaceAbove: { height: spacing.lg },
    compactCircle: { marginBottom: spacing.sm, padding: spacing.lg, borderRadius: radii.pill },
    spaceBelow: { flexGrow: 2 },
    illustration: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.lg },
    outerCircle: {
        width: OUTER_CIRCLE_SIZE,
        aspectRatio: 1,
        borderRadius: radii.pill,
        opacity: 0.5,
    },
    innerCircle: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        width: INNER_CIRCLE_SIZE,
        aspectRatio: 1,
        borderRadius: radii.pill,
    },
    accent: { backgroundColor: colors.accentContainer },
    error: { backgroundColor: colors.errorContainer },
    text: { maxWidth: '100%', textAlign: 'center' },
    actions: { maxWidth: '100%', gap: spacing.sm, marginTop: spacing.lg },
}));
