import { TextInput } from 'react-native';

import { useTheme } from '../theme/theme_context';
import { getInputStyle, typography } from '../theme/tokens';

/** Turns off suggestions, spell check and autofill. An Android keyboard can ignore this. */
export const SECRET_INPUT_PROPS = {
    autoComplete: 'off',
    autoCorrect: false,
    importantForAutofill: 'no',
    smartInsertDelete: false,
    spellCheck: false,
    textContentType: 'none',
};

/** A themed, borderless TextInput. */
export function Input({ label, variant = 'body', style, ...props }) {
    const { colors, colorScheme } = useTheme();
    const font = typography[variant];
    return (
        <TextInput
            aria-label={label}
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            style={[getInputStyle(font), props.multiline && font, { color: colors.text }, style]}
            {...props}
        />
    );
}
