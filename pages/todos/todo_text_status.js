import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/field_error';
import { LengthCounter } from '../../components/length_counter';
import { countCodePoints } from '../../core/text';
import { MAX_LENGTHS } from '../../core/validation';
import { spacing } from '../../theme/tokens';

const COUNTER_MIN_LENGTH = 150;

/** The error under a todo's field, and its counter once `text` nears the limit. */
export function TodoTextStatus({ text, errorMessage, style }) {
    const length = countCodePoints(text);
    const hasCounter = length >= COUNTER_MIN_LENGTH;
    if (!errorMessage && !hasCounter) {
        return null;
    }
    return (
        <View style={[styles.status, style]}>
            <View style={styles.error}>
                <FieldError message={errorMessage} />
            </View>
            {hasCounter && <LengthCounter length={length} maxLength={MAX_LENGTHS.todoText} />}
        </View>
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.xs },
    error: { flex: 1 },
});
