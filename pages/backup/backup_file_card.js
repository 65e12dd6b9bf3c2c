import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Icon } from '../../components/icon';
import { useLocale } from '../../state/locale_context';
import { createStylesHook } from '../../theme/theme_context';
import { radii, spacing } from '../../theme/tokens';

export function BackupFileCard({ fileName, exportedAt }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { formatPattern, formatTime } = useLocale();

    return (
        <View accessible style={styles.card}>
            <Icon name="file-lock-outline" size="lg" color="accent" />
            <View style={styles.text}>
                <AppText variant="label">
                    {t('time.dayAndTime', {
                        day: formatPattern(exportedAt, 'date'),
                        time: formatTime(exportedAt),
                    })}
                </AppText>
                <AppText variant="caption" color="textMuted" numberOfLines={2}>
                    {fileName}
                </AppText>
            </View>
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radii.small,
        borderWidth: 1,
        borderColor: colors.outline,
    },
    text: { flex: 1 },
}));
