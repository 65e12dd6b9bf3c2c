import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';

export function ChipRow(props) {
    return <View style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexShrink: 1,
        flexWrap: 'wrap',
        columnGap: spacing.xs + spacing.xxs,
    },
});
