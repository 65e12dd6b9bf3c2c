import { createStylesHook } from '../theme/theme_context';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** The bottom padding with which a list scrolls clear of the button. */
export const ADD_BUTTON_CLEARANCE = sizes.addButton + 2 * spacing.gutter;

export function AddButton({ label, bottomInset = 0, onPress }) {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            style={[styles.button, { bottom: spacing.gutter + bottomInset }]}
        >
            <Icon name="plus" size="lg" color="onPrimary" />
        </Touchable>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    button: {
        position: 'absolute',
        right: spacing.gutter,
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.addButton,
        height: sizes.addButton,
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
        boxShadow: `0 6px 20px ${colors.primaryShadow}`,
    },
}));
