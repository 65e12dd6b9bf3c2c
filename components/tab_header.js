import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, sizes, spacing } from '../theme/tokens';
import { AppText } from './app_text';

/** `children` are the buttons at the end. */
export function TabHeader({ title, subtitle, children }) {
    return (
        <View style={styles.header}>
            <View style={styles.titles}>
                <AppText
                    role="heading"
                    variant="tabTitle"
                    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                    {title}
                </AppText>
                {subtitle && <AppText color="textMuted">{subtitle}</AppText>}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: sizes.header,
        paddingHorizontal: spacing.gutter,
        paddingVertical: spacing.md,
    },
    titles: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: spacing.md,
    },
});
