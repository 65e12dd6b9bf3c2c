import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '../../components/delete_dialog';
import { MenuButton } from '../../components/menu_button';
import { linkNote, unlinkNote } from '../../core/notes/note_links';
import { deleteNote } from '../../core/notes/notes';
import { useCore } from '../../state/core_context';
import { useShowToast } from '../../state/ui_context';
import { useRunCommand, useRunUndoable } from '../../state/use_action';
import { useUnlockedPrompt } from '../../state/use_session';

/** Deletes `note`, which is `{ id, name, accountCount }`, or unlinks a shared one from `account`. */
export function NoteMenu({ note, account, isCompact, onDeleted }) {
    const { t } = useTranslation();
    const core = useCore();
    const runCommand = useRunCommand();
    const runUndoable = useRunUndoable();
    const showToast = useShowToast();
    const deletePrompt = useUnlockedPrompt(t('unlock.reasons.delete', { name: note.name }));

    function handleUnlink() {
        const link = { accountId: account.id, noteId: note.id };
        runUndoable({
            task: () => unlinkNote(core, link),
            undo: () => linkNote(core, link),
            message: t('notes.unlink.done'),
        });
    }

    function handleDelete() {
        runCommand(() => {
            deleteNote(core, note.id);
            onDeleted?.();
            showToast({ message: t('notes.delete.done') });
        });
    }

    const unlinkItem = {
        icon: 'link-variant-off',
        label: t('notes.unlink.action'),
        description: t('notes.unlink.hint'),
        onPress: handleUnlink,
    };
    const deleteItem = {
        icon: 'trash-can-outline',
        label: t('notes.delete.action'),
        isDestructive: true,
        onPress: deletePrompt.open,
    };
    const { accountCount } = note;
    const isShared = accountCount > 1;

    return (
        <>
            <MenuButton
                isCompact={isCompact}
                title={note.name}
                items={account && isShared ? [unlinkItem, deleteItem] : [deleteItem]}
            />
            {deletePrompt.isOpen && (
                <DeleteDialog
                    name={note.name}
                    message={
                        isShared
                            ? t('notes.delete.sharedMessage', { accountCount })
                            : t('notes.delete.message')
                    }
                    onConfirm={handleDelete}
                    onDismiss={deletePrompt.close}
                />
            )}
        </>
    );
}
