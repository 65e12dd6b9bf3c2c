import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../theme/theme_context';
import { radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { Icon } from './icon';
import { IconButton } from './icon_button';
import { LinkButton } from './link_button';
import { useAnnouncement } from './use_announcement';

const MIN_MESSAGE_WIDTH = 168;

/** `tone` is `accent`, `warning` or `error`. `action` is `{ label, onPress }`. */
export function Banner({ tone = 'warning', icon, message, action, onDismiss, style }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const isAlert = tone === 'error';
    useAnnouncement(isAlert && message);

    return (
        <View style={[styles.banner, styles[tone], onDismiss && styles.dismissible, style]}>
            <Icon name={icon} color={tone} />
            <View style={styles.content}>
                <AppText
                    role={isAlert ? 'alert' : undefined}
                    variant="detail"
                    color={tone}
                    style={styles.message}
                >
                    {message}
                </AppText>
                {action && (
                    <View style={styles.action}>
                        <LinkButton color={tone} {...action} />
                    </View>
                )}
            </View>
            {onDismiss && (
                <IconButton
                    icon="close"
                    color={tone}
                    label={t('common.dismiss')}
                    onPress={onDismiss}
                />
            )}
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.button,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.field,
    },
    dismissible: { paddingRight: spacing.xxs },
    accent: { backgroundColor: colors.accentContainer },
    warning: { backgroundColor: colors.warningContainer },
    error: { backgroundColor: colors.errorContainer },
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.md,
        rowGap: spacing.xs,
        paddingLeft: spacing.md,
        paddingVertical: spacing.md,
    },
    message: { flex: 1, minWidth: MIN_MESSAGE_WIDTH },
    action: { flexShrink: 1, marginVertical: -spacing.md },
}));
