import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { Icon } from './icon';

/** A line of secondary text, after an optional icon. */
export function Caption({ icon, color = 'textMuted', numberOfLines = 1, children }) {
    return (
        <View style={styles.line}>
            {icon && <Icon name={icon} size="xs" color={color} />}
            <AppText
                variant="caption"
                color={color}
                numberOfLines={numberOfLines}
                style={styles.text}
            >
                {children}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
    text: { flexShrink: 1 },
});
