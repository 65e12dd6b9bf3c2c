import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { useAnnouncement } from './use_announcement';

export function FieldError({ message }) {
    useAnnouncement(message);
    if (!message) {
        return null;
    }
    return (
        <AppText role="alert" variant="detail" color="error" style={styles.message}>
            {message}
        </AppText>
    );
}

const styles = StyleSheet.create({
    message: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
