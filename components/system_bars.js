import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import { useTheme } from '../theme/theme_context';

export function SystemBars() {
    const iconStyle = useTheme().colorScheme === 'dark' ? 'light' : 'dark';
    return (
        <>
            <StatusBar style={iconStyle} />
            <NavigationBar style={iconStyle} />
        </>
    );
}
