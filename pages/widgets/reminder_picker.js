import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { bindWidget, searchBindableNotes } from '../../core/widgets/bindings';
import { useCore } from '../../state/core_context';
import { useShowToast } from '../../state/ui_context';
import { useRunCommand } from '../../state/use_action';
import { NoteRow } from '../notes/note_row';
import { TimeMonitor } from '../reminders/time_monitor';
import { SearchableList } from '../search/searchable_list';

export function ReminderPicker({ widgetId }) {
    const { t } = useTranslation();
    const core = useCore();
    const navigation = useNavigation();
    const runCommand = useRunCommand();
    const showToast = useShowToast();

    function handleSelect(note) {
        runCommand(() => {
            bindWidget(core, { widgetId, noteId: note.id });
            navigation.goBack();
            showToast({ tone: 'success', message: t('widgets.chooser.done', { name: note.name }) });
        });
    }

    return (
        <SearchableList
            search={searchBindableNotes}
            searchLabel={t('widgets.chooser.search')}
            renderRow={(note) => (
                <NoteRow
                    note={note}
                    badge={<TimeMonitor dueAt={note.nextRemindAt} />}
                    onPress={() => handleSelect(note)}
                />
            )}
            emptyState={
                <EmptyState
                    icon="bell-outline"
                    title={t('reminders.empty.title')}
                    message={t('widgets.chooser.emptyMessage')}
                >
                    <Button
                        label={t('reminders.empty.action')}
                        onPress={() => navigation.popTo('Tabs', { screen: 'Accounts' })}
                    />
                </EmptyState>
            }
        />
    );
}
