import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/tokens';

/** Keeps the focused field, and the error under it, above the keyboard. */
export function FormScrollView({ contentStyle, ...props }) {
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAwareScrollView
            bottomOffset={sizes.row}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.xl },
                contentStyle,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.xxs },
});
