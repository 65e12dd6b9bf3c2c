import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/theme_context';

export function Spinner({ color = 'accent', size }) {
    const { colors } = useTheme();
    return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
