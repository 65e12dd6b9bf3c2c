import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { Touchable } from './touchable';

const MIN_TEXT_WIDTH = 112;

/**
 * `leading`, `title`, `subtitle` and `badge` form one press target, and `actions` are separate
 * buttons after it. The badge moves under the text when the row is too narrow for both.
 */
export function ListRow({ leading, title, subtitle, badge, actions, ...touchableProps }) {
    const Body = touchableProps.onPress ? Touchable : View;
    return (
        <View style={[styles.row, actions && styles.rowWithActions]}>
            <Body style={styles.body} {...touchableProps}>
                {leading}
                <View style={styles.content}>
                    <View style={styles.text}>
                        <AppText variant="bodyStrong" numberOfLines={2}>
                            {title}
                        </AppText>
                        {subtitle}
                    </View>
                    {badge}
                </View>
            </Body>
            {actions}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
    rowWithActions: { paddingRight: 0 },
    body: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.row,
        paddingLeft: spacing.md,
        paddingVertical: spacing.md,
    },
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.xs,
    },
    text: { flex: 1, minWidth: MIN_TEXT_WIDTH },
});
