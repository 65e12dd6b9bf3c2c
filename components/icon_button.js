import { createStylesHook } from '../theme/theme_context';
import { radii } from '../theme/tokens';
import { Icon } from './icon';
import { Touchable } from './touchable';

const ICON_COLORS = { plain: 'text', muted: 'textMuted', surface: 'text', tonal: 'accent' };

export function IconButton({
    icon,
    label,
    variant = 'plain',
    color = ICON_COLORS[variant],
    onPress,
}) {
    const styles = useStyles();
    if (!label) {
        throw new TypeError(`IconButton with icon ${icon} requires a label`);
    }
    return (
        <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
            <Icon name={icon} color={color} />
        </Touchable>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    surface: { backgroundColor: colors.surface },
    tonal: { backgroundColor: colors.accentContainer },
}));
