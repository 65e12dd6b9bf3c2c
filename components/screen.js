import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme_context';

/** Pads the top and side safe areas. The tab bar or the scrolled content pads the bottom one. */
export function Screen({ style, children }) {
    const styles = useStyles();
    const { top, left, right } = useSafeAreaInsets();
    const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right };
    return <View style={[styles.screen, safeArea, style]}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
}));
