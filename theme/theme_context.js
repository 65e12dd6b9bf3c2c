import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkPalette, lightPalette } from './palettes';

const THEMES = {
    dark: { colorScheme: 'dark', ...darkPalette },
    light: { colorScheme: 'light', ...lightPalette },
};

export const APPEARANCES = ['dark', 'light', 'system'];

const ThemeContext = createContext(THEMES.dark);

export function ThemeProvider({ appearance, children }) {
    const deviceScheme = useColorScheme() === 'light' ? 'light' : 'dark';
    const theme = THEMES[appearance === 'system' ? deviceScheme : appearance];
    return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
    return useContext(ThemeContext);
}

/** Returns a hook for the styles of `defineStyles(theme)`, which are built once per theme. */
export function createStylesHook(defineStyles) {
    const styleSheets = {};
    return function useStyles() {
        const theme = useTheme();
        styleSheets[theme.colorScheme] ??= StyleSheet.create(defineStyles(theme));
        return styleSheets[theme.colorScheme];
    };
}
