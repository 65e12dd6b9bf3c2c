import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from '../theme/theme_context';
import { iconSizes } from '../theme/tokens';

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 'md', color = 'text' }) {
    const { colors } = useTheme();
    return (
        <MaterialDesignIcons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />
    );
}
