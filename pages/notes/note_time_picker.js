import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { useCore } from '../../state/core_context';
import { useLocale } from '../../state/locale_context';
import { useTheme } from '../../theme/theme_context';

/** The platform's picker: a system dialog on Android, and a control in a sheet on iOS. */
export function NoteTimePicker({ mode, isLastStep, initialTime, onPick, onDismiss }) {
    const { t } = useTranslation();
    const { DatePicker, isDatePickerInline } = useCore();
    const { language, timeZone, uses24HourClock, formatPattern, formatTime } = useLocale();
    const { colorScheme } = useTheme();
    const [time, setTime] = useState(initialTime);
    const pickerProps = {
        mode,
        value: time,
        language,
        timeZone,
        uses24HourClock,
        colorScheme,
        onDismiss,
    };

    function handleDialogChange(pickedTime) {
        setTime(pickedTime);
        onPick(pickedTime);
    }

    if (!isDatePickerInline) {
        return <DatePicker key={mode} {...pickerProps} onChange={handleDialogChange} />;
    }
    return (
        <Sheet
            title={t(`notes.schedule.pick.${mode}`)}
            subtitle={t('time.dayAndTime', {
                day: formatPattern(time, 'weekdayDate'),
                time: formatTime(time),
            })}
            onDismiss={onDismiss}
        >
            <DatePicker key={mode} {...pickerProps} onChange={setTime} />
            <Button
                label={t(isLastStep ? 'common.done' : 'common.next')}
                onPress={() => onPick(time)}
            />
        </Sheet>
    );
}
