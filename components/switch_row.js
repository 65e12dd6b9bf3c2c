import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '../theme/theme_context';
import { durations, radii, spacing } from '../theme/tokens';
import { OptionRow } from './option_row';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** An OptionRow that is one switch as a whole. */
export function SwitchRow({ isOn, onChange, ...props }) {
    const styles = useStyles();
    const thumbPosition = useAnimatedStyle(() => ({
        transform: [
            { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.shortMs }) },
        ],
    }));

    return (
        <OptionRow
            role="switch"
            aria-label={props.label}
            accessibilityHint={props.description}
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            trailing={
                <View style={[styles.track, isOn && styles.trackOn]}>
                    <Animated.View style={[styles.thumb, thumbPosition]} />
                </View>
            }
            {...props}
        />
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    track: {
        width: TRACK_WIDTH,
        marginLeft: spacing.sm,
        padding: TRACK_PADDING,
        borderRadius: radii.pill,
        backgroundColor: colors.track,
    },
    trackOn: { backgroundColor: colors.primary },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.onPrimary,
    },
}));
