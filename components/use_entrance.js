import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../theme/tokens';

const ENTRANCE = { duration: durations.mediumMs, easing: Easing.out(Easing.cubic) };

/**
 * Returns a shared value that animates from `start` to `end` on mount. Unlike an `entering`
 * layout animation, it lets a field take focus and the keyboard move the view meanwhile.
 */
export function useEntrance(start, end) {
    const value = useSharedValue(start);
    useEffect(() => {
        value.set(withTiming(end, ENTRANCE));
    }, [value, end]);
    return value;
}
