import { View } from 'react-native';

/** A test picks with `fireEvent(picker, 'change', epochMs)` and cancels with `'dismiss'`. */
export function FakeDatePicker({ mode, value, onChange, onDismiss }) {
    return (
        <View
            aria-label={`${mode} picker`}
            value={value}
            onChange={onChange}
            onDismiss={onDismiss}
        />
    );
}
