import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme_context';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { Fade } from './fade';
import { Overlay } from './overlay';

/** `children` are the dialog's fields and buttons, stacked. */
export function Dialog({ title, message, onDismiss, children }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <Overlay justifyContent="center" onDismiss={onDismiss}>
            <Fade style={[styles.dialog, { marginBottom: insets.bottom + spacing.lg }]}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    alwaysBounceVertical={false}
                    contentContainerStyle={styles.content}
                >
                    <AppText role="heading" variant="heading">
                        {title}
                    </AppText>
                    <AppText color="textMuted">{message}</AppText>
                    <View style={styles.controls}>{children}</View>
                </ScrollView>
            </Fade>
        </Overlay>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    dialog: {
        flexShrink: 1,
        overflow: 'hidden',
        marginHorizontal: spacing.xl,
        borderRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    content: { gap: spacing.sm, padding: spacing.xl },
    controls: { gap: spacing.sm, marginTop: spacing.md },
}));
