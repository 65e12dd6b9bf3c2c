import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { useLocale } from '../../state/locale_context';
import { createStylesHook } from '../../theme/theme_context';
import { radii, sizes } from '../../theme/tokens';

export function DateTile({ instant }) {
    const styles = useStyles();
    const { formatPattern } = useLocale();
    return (
        <View style={styles.tile}>
            <AppText variant="microStrong" color="textMuted" allowFontScaling={false}>
                {formatPattern(instant, 'month')}
            </AppText>
            <AppText variant="dayNumber" allowFontScaling={false}>
                {formatPattern(instant, 'day')}
            </AppText>
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    tile: {
        height: sizes.avatar,
        aspectRatio: 1,
        justifyContent: 'center',
        alignItems: 'center',
        borderRadius: radii.small,
        backgroundColor: colors.surfaceVariant,
    },
}));
