import { useEffect, useEffectEvent } from 'react';

const SPINNER_STYLE = { alignSelf: 'center' };
// The range that Android's dialog has by default.
const MIN_DATE = new Date('1900-01-01T00:00:00Z');
const MAX_DATE = new Date('2100-12-31T23:59:00Z');

export function createIosDatePicker(DateTimePicker) {
    return function IosDatePicker({ mode, value, timeZone, language, colorScheme, onChange }) {
        return (
            <DateTimePicker
                // The other displays do not reliably follow `locale`.
                display="spinner"
                mode={mode}
                value={new Date(value)}
                minimumDate={MIN_DATE}
                maximumDate={MAX_DATE}
                timeZoneName={timeZone}
                locale={language}
                themeVariant={colorScheme}
                onValueChange={(event, date) => onChange(date.getTime())}
                style={SPINNER_STYLE}
            />
        );
    };
}

/**
 * Opens one dialog for each `mode`. The library's own component reopens it whenever a callback
 * changes identity, which resets the owner's selection on every render of the parent.
 */
export function createAndroidDatePicker(DateTimePickerAndroid) {
    return function AndroidDatePicker({
        mode,
        value,
        timeZone,
        uses24HourClock,
        onChange,
        onDismiss,
    }) {
        const handleChange = useEffectEvent((date) => onChange(date.getTime()));
        const handleDismiss = useEffectEvent(() => onDismiss());
        const openDialog = useEffectEvent(() =>
            DateTimePickerAndroid.open({
                mode,
                value: new Date(value),
                timeZoneName: timeZone,
                is24Hour: uses24HourClock,
                onValueChange: (event, date) => handleChange(date),
                onDismiss: () => handleDismiss(),
                onError: () => handleDismiss(),
            }),
        );

        useEffect(() => {
            openDialog();
            return () => {
                DateTimePickerAndroid.dismiss(mode);
            };
        }, [mode]);

        return null;
    };
}
