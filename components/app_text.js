import { Text } from 'react-native';

import { useTheme } from '../theme/theme_context';
import { typography } from '../theme/tokens';

/** `variant` names a typography token, and `color` a theme color. */
export function AppText({ variant = 'body', color = 'text', style, ...props }) {
    const { colors } = useTheme();
    return <Text style={[typography[variant], { color: colors[color] }, style]} {...props} />;
}
