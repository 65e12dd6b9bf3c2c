import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '../../components/menu_button';
import { setNoteRemind } from '../../core/reminders/reminders';
import { useCore } from '../../state/core_context';
import { useRunUndoable } from '../../state/use_action';
import { usePinFlow } from '../widgets/use_pin_flow';

export function ReminderMenu({ note, ...buttonProps }) {
    const { t } = useTranslation();
    const core = useCore();
    const navigation = useNavigation();
    const runUndoable = useRunUndoable();
    const { startPin, pinSheet } = usePinFlow();

    function dismissReminder() {
        runUndoable({
            task: () => setNoteRemind(core, note.id, false),
            undo: () => setNoteRemind(core, note.id, true),
            message: t('reminders.dismiss.done'),
        });
    }

    const items = [
        {
            icon: 'note-text-outline',
            label: t('reminders.openNote'),
            onPress: () => navigation.navigate('NoteEdit', { noteId: note.id }),
        },
        { icon: 'widgets-outline', label: t('widgets.add.action'), onPress: () => startPin(note) },
        {
            icon: 'bell-off-outline',
            label: t('reminders.dismiss.action'),
            description: t('reminders.dismiss.hint'),
            onPress: dismissReminder,
        },
    ];
    // The key closes the menu if the list recycles this row for another note.
    return (
        <>
            <MenuButton key={note.id} title={note.name} items={items} {...buttonProps} />
            {pinSheet}
        </>
    );
}
