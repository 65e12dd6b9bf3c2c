import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/caption';
import { Chip } from '../../components/chip';
import { ChipRow } from '../../components/chip_row';
import { OptionRow } from '../../components/option_row';
import { createTimeFormatter } from '../../core/reminders/time_formatter';
import { getNextWholeHour } from '../../core/reminders/time_zone';
import { useCore } from '../../state/core_context';
import { useLocale } from '../../state/locale_context';
import { spacing } from '../../theme/tokens';
import { NoteTimePicker } from './note_time_picker';

export function NoteTimeRow({ schedule: { noteTime, timeZone }, onChange }) {
    const { t } = useTranslation();
    const { clock } = useCore();
    const locale = useLocale();
    // The picker modes still to show, in order.
    const [pendingModes, setPendingModes] = useState([]);

    function handlePick(pickedTime) {
        if (pickedTime !== noteTime) {
            onChange({ noteTime: pickedTime, timeZone: locale.timeZone });
        }
        setPendingModes(pendingModes.slice(1));
    }

    function renderValueChip(mode, value) {
        return (
            <Chip
                label={value}
                aria-label={t(`notes.schedule.change.${mode}`, { value })}
                onPress={() => setPendingModes([mode])}
            />
        );
    }

    return (
        <>
            <OptionRow icon="calendar-clock-outline" label={t('notes.schedule.noteTime')}>
                {noteTime === null ? (
                    <Chip
                        icon="plus"
                        label={t('notes.schedule.set')}
                        onPress={() => setPendingModes(['date', 'time'])}
                    />
                ) : (
                    <ChipRow>
                        {renderValueChip('date', locale.formatPattern(noteTime, 'date'))}
                        {renderValueChip('time', locale.formatTime(noteTime))}
                    </ChipRow>
                )}
            </OptionRow>
            {noteTime !== null && timeZone !== locale.timeZone && (
                <View style={styles.timeZone}>
                    <Caption icon="earth" numberOfLines={0}>
                        {t('notes.schedule.otherZone', {
                            timeZone,
                            time: createTimeFormatter({ ...locale, timeZone }).formatTime(noteTime),
                        })}
                    </Caption>
                </View>
            )}
            {pendingModes.length > 0 && (
                <NoteTimePicker
                    mode={pendingModes[0]}
                    isLastStep={pendingModes.length === 1}
                    initialTime={noteTime ?? getNextWholeHour(clock.getNow(), locale.timeZone)}
                    onPick={handlePick}
                    onDismiss={() => setPendingModes([])}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    timeZone: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
