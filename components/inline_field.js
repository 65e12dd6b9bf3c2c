import { View } from 'react-native';

import { createStylesHook } from '../theme/theme_context';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon } from './icon';
import { Input } from './input';

/** The one-line field above a list. Its `label` is also its placeholder. */
export function InlineField({ icon, iconColor = 'textMuted', label, children, ...inputProps }) {
    const styles = useStyles();
    return (
        <View style={styles.field}>
            <Icon name={icon} color={iconColor} />
            <Input label={label} placeholder={label} style={styles.input} {...inputProps} />
            {children}
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: spacing.gutter,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xxs,
        borderRadius: radii.field,
        backgroundColor: colors.surface,
    },
    input: { flex: 1, minWidth: 0, minHeight: sizes.searchField, marginLeft: spacing.md },
}));
