import { useEffect } from 'react';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from 'react-native-reanimated';

import { durations } from '../theme/tokens';

const OFFSETS = [-10, 8, -5, 0];
const STEP = { duration: durations.mediumMs / OFFSETS.length };

/** Shakes its children each time `trigger` changes to a truthy value. */
export function Shake({ trigger, children }) {
    const offset = useSharedValue(0);
    const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    useEffect(() => {
        if (trigger) {
            offset.set(withSequence(...OFFSETS.map((value) => withTiming(value, STEP))));
        }
    }, [offset, trigger]);

    return <Animated.View style={style}>{children}</Animated.View>;
}
