import { Pressable, StyleSheet } from 'react-native';

import { opacities, sizes } from '../theme/tokens';

/** A Pressable with press feedback and the minimum touch target. */
export function Touchable({ role = 'button', style, ...props }) {
    return (
        <Pressable
            role={role}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
    pressed: { opacity: opacities.pressed },
});
