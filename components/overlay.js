import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme_context';
import { durations, spacing } from '../theme/tokens';
import { Fade } from './fade';
import { useIsOverlayCovered } from './overlay_host';

const EXIT = FadeOut.duration(durations.shortMs);

/**
 * The modal layer of a sheet or a dialog; without `onDismiss` it cannot be closed. It uses a
 * Portal, since the app switcher's privacy cover misses native modals. A Portal renders its
 * children one pass late, so keep a text field's state in a component inside the overlay.
 */
export function Overlay({ justifyContent, onDismiss, children }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isCovered = useIsOverlayCovered();
    const navigation = useContext(NavigationContext);
    const requestDismiss = useEffectEvent(() => onDismiss?.());

    useLayoutEffect(() => {
        Keyboard.dismiss();
    }, []);

    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            requestDismiss();
            return true;
        });
        return () => subscription.remove();
    }, []);

    // A notification or a widget can open another screen under the overlay.
    useEffect(() => navigation?.addListener('blur', () => requestDismiss()), [navigation]);

    return (
        <Portal>
            <View
                role="dialog"
                aria-modal
                accessibilityViewIsModal={!isCovered}
                aria-hidden={isCovered}
                onAccessibilityEscape={onDismiss}
                style={styles.overlay}
            >
                <Animated.View exiting={EXIT} style={StyleSheet.absoluteFill}>
                    <Fade style={styles.scrim}>
                        {onDismiss && (
                            <Pressable
                                role="button"
                                aria-label={t('common.close')}
                                onPress={onDismiss}
                                style={styles.overlay}
                            />
                        )}
                    </Fade>
                </Animated.View>
                <KeyboardAvoidingView
                    behavior="padding"
                    pointerEvents="box-none"
                    style={[
                        styles.overlay,
                        { justifyContent, paddingTop: insets.top + spacing.lg },
                    ]}
                >
                    {children}
                </KeyboardAvoidingView>
            </View>
        </Portal>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    overlay: { flex: 1, overflow: 'hidden' },
    scrim: { flex: 1, backgroundColor: colors.scrim },
}));
