import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme_context';
import { iconSizes, radii, sizes } from '../theme/tokens';

/** An icon at the size of an Avatar, tinted with the named `hue` if there is one. */
export function IconTile({ icon, hue }) {
    const { colors, hues } = useTheme();
    const { text, background } = hues[hue] ?? {
        text: colors.textMuted,
        background: colors.surfaceVariant,
    };
    return (
        <View aria-hidden style={[styles.tile, { backgroundColor: background }]}>
            <MaterialDesignIcons name={icon} size={iconSizes.md} color={text} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        width: sizes.avatar,
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.small,
    },
});
