import { View } from 'react-native';

import { createStylesHook } from '../theme/theme_context';
import { iconSizes, sizes, spacing } from '../theme/tokens';

/** A line that starts under a row's text. `inset` names what precedes the text. */
export function Divider({ inset = 'icon' }) {
    const styles = useStyles();
    return <View style={[styles.line, styles[inset]]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
    line: { height: 1, backgroundColor: colors.outline },
    icon: { marginLeft: spacing.lg + iconSizes.md + spacing.md },
    avatar: { marginLeft: spacing.md + sizes.avatar + spacing.md },
}));
