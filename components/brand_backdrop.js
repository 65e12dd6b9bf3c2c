import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../theme/theme_context';

const CENTER_INSET = 20;

/** Fills its parent with navy under concentric circles, centered near the top right corner. */
export function BrandBackdrop({ circleRadii = [130, 195, 265, 340] }) {
    const styles = useStyles();
    return (
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
            {circleRadii.map((radius) => (
                <View
                    key={radius}
                    style={[
                        styles.circle,
                        {
                            top: CENTER_INSET - radius,
                            right: CENTER_INSET - radius,
                            width: 2 * radius,
                            borderRadius: radius,
                        },
                    ]}
                />
            ))}
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    backdrop: { overflow: 'hidden', backgroundColor: colors.brandBackground },
    circle: { position: 'absolute', aspectRatio: 1, backgroundColor: colors.brandCircle },
}));
