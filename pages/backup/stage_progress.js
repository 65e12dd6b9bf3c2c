import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Spinner } from '../../components/spinner';
import { useAnnouncement } from '../../components/use_announcement';
import { createStylesHook } from '../../theme/theme_context';
import { radii, sizes, spacing } from '../../theme/tokens';

export function StageProgress({ stages, stage }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const label = t(`backup.stages.${stage}`);
    useAnnouncement(label);

    return (
        <View accessible role="progressbar" aria-label={label} style={styles.progress}>
            <Spinner size="large" />
            <View style={styles.text}>
                <AppText variant="bodyStrong">{label}</AppText>
                <AppText variant="caption" color="accent">
                    {t('backup.step', { step: stages.indexOf(stage) + 1, total: stages.length })}
                </AppText>
            </View>
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    progress: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        minHeight: sizes.row,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.accentContainer,
    },
    text: { flex: 1 },
}));
