import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { createStylesHook } from '../../theme/theme_context';
import { MAX_CHROME_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';

/** Numbers the translated `steps`. */
export function WidgetSteps({ steps }) {
    const styles = useStyles();

    return (
        <View style={styles.steps}>
            {steps.map((step, index) => (
                <View accessible key={step} style={styles.step}>
                    <View style={styles.number}>
                        <AppText
                            variant="label"
                            color="accent"
                            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                        >
                            {index + 1}
                        </AppText>
                    </View>
                    <AppText style={styles.text}>{step}</AppText>
                </View>
            ))}
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    steps: { gap: spacing.md },
    step: { flexDirection: 'row', gap: spacing.md },
    number: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.badge,
        height: sizes.badge,
        borderRadius: radii.pill,
        backgroundColor: colors.accentContainer,
    },
    text: { flex: 1, paddingTop: spacing.xxs },
}));
