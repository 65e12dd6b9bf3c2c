import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { ChoiceChips } from '../../components/choice_chips';
import { Divider } from '../../components/divider';
import { FieldError } from '../../components/field_error';
import { LinkButton } from '../../components/link_button';
import { OptionRow } from '../../components/option_row';
import { SectionLabel } from '../../components/section_label';
import { SwitchRow } from '../../components/switch_row';
import { EMPTY_SCHEDULE, isNoteTimeMissing } from '../../core/notes/notes';
import { requestNotificationPermission } from '../../core/reminders/notifications';
import { REPEATS } from '../../core/reminders/recurrence';
import { useCore } from '../../state/core_context';
import { spacing } from '../../theme/tokens';
import { NoteTimeRow } from './note_time_row';
import { ScheduleSummary } from './schedule_summary';

export function ScheduleCard({ schedule, onChange }) {
    const { t } = useTranslation();
    const core = useCore();
    const hasNoteTime = schedule.noteTime !== null;

    function handleRemindChange(remind) {
        onChange({ remind });
        if (remind) {
            requestNotificationPermission(core);
        }
    }

    return (
        <>
            <SectionLabel label={t('notes.schedule.title')}>
                {hasNoteTime && (
                    <LinkButton
                        label={t('notes.schedule.clear')}
                        onPress={() => onChange(EMPTY_SCHEDULE)}
                    />
                )}
            </SectionLabel>
            <Card>
                <NoteTimeRow schedule={schedule} onChange={onChange} />
                {isNoteTimeMissing(schedule) && (
                    <View style={styles.inset}>
                        <FieldError message={t('errors.fields.noteTimeRequired')} />
                    </View>
                )}
                <Divider />
                <SwitchRow
                    icon="bell-outline"
                    label={t('notes.schedule.remind')}
                    isOn={schedule.remind}
                    onChange={handleRemindChange}
                />
                <Divider />
                <OptionRow icon="repeat" label={t('notes.schedule.repeat')} />
                <View style={styles.inset}>
                    <ChoiceChips
                        label={t('notes.schedule.repeat')}
                        options={REPEATS.map((value) => ({
                            value,
                            label: t(`notes.repeats.${value}`),
                        }))}
                        value={schedule.repeat}
                        onChange={(repeat) => onChange({ repeat })}
                    />
                </View>
                {hasNoteTime && <ScheduleSummary schedule={schedule} />}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    inset: { marginTop: -spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
