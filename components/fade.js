import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntrance } from './use_entrance';

/** A view that fades in on mount. */
export function Fade({ style, children }) {
    const opacity = useEntrance(0, 1);
    const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    return <Animated.View style={[style, opacityStyle]}>{children}</Animated.View>;
}
