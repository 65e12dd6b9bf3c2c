import { StatusBar } from 'expo-status-bar';

import { useTheme } from '../theme/theme_context';

export function ThemedStatusBar() {
    const { colorScheme } = useTheme();
    return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}
