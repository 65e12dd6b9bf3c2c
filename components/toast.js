import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme_context';
import { radii, sizes, spacing, typography } from '../theme/tokens';
import { AppText } from './app_text';
import { Icon } from './icon';
import { useAnnouncement } from './use_announcement';

const ICONS = { success: 'check-circle', error: 'alert-circle' };

/** The height that a toast takes above the tab bar. */
export const TOAST_CLEARANCE = sizes.button + spacing.lg;

/** `tone` is `success`, `error` or undefined. `action` is `{ label, onPress }`. */
export function Toast({ message, tone, action, onDismiss }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    useAnnouncement(message);

    return (
        <KeyboardStickyView
            pointerEvents="box-none"
            offset={{ opened: sizes.tabBar + insets.bottom }}
            style={StyleSheet.absoluteFill}
        >
            <Snackbar
                visible
                elevation={0}
                accessibilityLiveRegion="none"
                duration={
                    action || tone === 'error' ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT
                }
                action={
                    action && {
                        ...action,
                        labelStyle: styles.actionLabel,
                        contentStyle: styles.action,
                    }
                }
                onDismiss={onDismiss}
                wrapperStyle={styles.wrapper}
                style={styles.toast}
            >
                <View style={styles.content}>
                    {tone && <Icon name={ICONS[tone]} size="sm" color={tone} />}
                    <AppText variant="detail" style={styles.message}>
                        {message}
                    </AppText>
                </View>
            </Snackbar>
        </KeyboardStickyView>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    wrapper: { bottom: sizes.tabBar + spacing.xs },
    toast: {
        alignItems: 'center',
        minHeight: sizes.button,
        margin: spacing.gutter,
        borderRadius: radii.field,
        backgroundColor: colors.surfaceVariant,
        boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    message: { flex: 1 },
    action: { minHeight: sizes.touchTarget },
    actionLabel: { ...typography.label, color: colors.accent },
}));
