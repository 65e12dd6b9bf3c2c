import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { getCountdownBlocks } from '../../core/reminders/durations';
import { useTick } from '../../state/tick_context';
import { createStylesHook } from '../../theme/theme_context';
import { MAX_CHROME_FONT_SCALE, radii, spacing } from '../../theme/tokens';

/** Hidden from screen readers, which get the same time from the card's Time Monitor. */
export function CountdownBlocks({ dueAt }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const remainingMs = useTick((now) => dueAt - now);

    return (
        <View aria-hidden style={styles.blocks}>
            {getCountdownBlocks(remainingMs).map(({ unit, count }) => (
                <View key={unit} style={styles.block}>
                    <AppText
                        variant="countdown"
                        color="onPrimary"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        allowFontScaling={false}
                    >
                        {String(count).padStart(2, '0')}
                    </AppText>
                    <AppText
                        variant="caption"
                        color="onPrimary"
                        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    >
                        {t(`time.units.${unit}`, { count })}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    blocks: { flexDirection: 'row', gap: spacing.pill, marginTop: spacing.md },
    block: {
        flex: 1,
        alignItems: 'center',
        paddingVertical: spacing.pill,
        borderRadius: radii.field,
        backgroundColor: colors.brandOverlay,
    },
}));
