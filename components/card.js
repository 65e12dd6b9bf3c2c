import { View } from 'react-native';

import { createStylesHook } from '../theme/theme_context';
import { radii } from '../theme/tokens';

export function Card({ style, ...props }) {
    const styles = useStyles();
    return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStylesHook(({ colors }) => ({
    card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
}));
