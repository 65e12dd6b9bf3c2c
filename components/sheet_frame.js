import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideOutDown, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme_context';
import { durations, radii, spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { Overlay } from './overlay';
import { useEntrance } from './use_entrance';

const DISMISS_DISTANCE = 80;
const HANDLE_WIDTH = 36;

/** A bottom sheet that closes when its header is dragged down. `isTall` suits a list. */
export function SheetFrame({ title, subtitle, leading, trailing, isTall, onDismiss, children }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const offset = useEntrance(useWindowDimensions().height, 0);
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

    const dragGesture = Gesture.Pan()
        .enabled(Boolean(onDismiss))
        .runOnJS(true)
        .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
            if (translationY > DISMISS_DISTANCE) {
                onDismiss();
            }
            offset.set(withTiming(0, { duration: durations.shortMs }));
        });

    return (
        <Overlay justifyContent="flex-end" onDismiss={onDismiss}>
            <Animated.View
                exiting={SlideOutDown.duration(durations.shortMs)}
                style={[styles.frame, isTall && styles.tallFrame]}
            >
                <Animated.View
                    style={[
                        styles.sheet,
                        isTall && styles.tallSheet,
                        { paddingBottom: insets.bottom },
                        offsetStyle,
                    ]}
                >
                    <GestureDetector gesture={dragGesture}>
                        <View collapsable={false}>
                            <View style={styles.handle} />
                            <View style={styles.header}>
                                {leading}
                                <View style={styles.titles}>
                                    <AppText role="heading" variant="heading" numberOfLines={2}>
                                        {title}
                                    </AppText>
                                    {subtitle && (
                                        <AppText
                                            variant="detail"
                                            color="textMuted"
                                            numberOfLines={3}
                                        >
                                            {subtitle}
                                        </AppText>
                                    )}
                                </View>
                                {trailing}
                            </View>
                        </View>
                    </GestureDetector>
                    {children}
                </Animated.View>
            </Animated.View>
        </Overlay>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    frame: { flexShrink: 1 },
    tallFrame: { flex: 1 },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    tallSheet: {
        flex: 1,
        backgroundColor: colors.background,
        boxShadow: `0 0 0 1px ${colors.outline}`,
    },
    handle: {
        alignSelf: 'center',
        width: HANDLE_WIDTH,
        height: spacing.xs,
        marginTop: spacing.md,
        borderRadius: radii.pill,
        backgroundColor: colors.track,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.gutter,
        paddingBottom: spacing.md,
    },
    titles: { flex: 1, gap: spacing.xxs },
}));
