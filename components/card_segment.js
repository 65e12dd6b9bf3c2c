import { View } from 'react-native';

import { createStylesHook } from '../theme/theme_context';
import { radii } from '../theme/tokens';
import { Divider } from './divider';

/** One row of a card in a virtualized list, where the rows have no common parent. */
export function CardSegment({ isFirst, isLast, dividerInset = 'avatar', children }) {
    const styles = useStyles();
    return (
        <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <Divider inset={dividerInset} />}
            {children}
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    segment: { overflow: 'hidden', backgroundColor: colors.surface },
    first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
