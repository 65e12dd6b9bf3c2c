import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { createStylesHook } from '../../theme/theme_context';
import { radii, sizes, spacing } from '../../theme/tokens';

/** One tile for each entry of `countRecords`. */
export function RecordCounts({ counts }) {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <View style={styles.tiles}>
            {Object.entries(counts).map(([kind, count]) => (
                <View key={kind} accessible style={styles.tile}>
                    <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
                        {t('backup.records.total', { total: count })}
                    </AppText>
                    <AppText
                        variant="caption"
                        color="textMuted"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {t(`backup.records.${kind}`, { count })}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    tiles: { flexDirection: 'row', gap: spacing.sm },
    tile: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: sizes.row,
        paddingVertical: spacing.sm,
        borderRadius: radii.small,
        borderWidth: 1,
        borderColor: colors.outline,
    },
}));
