import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { Icon } from '../../components/icon';
import { SheetFrame } from '../../components/sheet_frame';
import { linkNote, unlinkNote } from '../../core/notes/note_links';
import { searchNotes } from '../../core/notes/note_lists';
import { useCore } from '../../state/core_context';
import { useRunUndoable } from '../../state/use_action';
import { SearchableList } from '../search/searchable_list';
import { NoteRow } from './note_row';

export function LinkNoteSheet({ account, onDismiss }) {
    const { t } = useTranslation();
    const core = useCore();
    const runUndoable = useRunUndoable();

    function handleSelect(note) {
        const link = { accountId: account.id, noteId: note.id };
        onDismiss();
        runUndoable({
            task: () => linkNote(core, link),
            undo: () => unlinkNote(core, link),
            message: t('notes.link.done'),
        });
    }

    return (
        <SheetFrame
            isTall
            title={t('notes.link.title')}
            subtitle={t('notes.link.hint')}
            onDismiss={onDismiss}
        >
            <SearchableList
                search={searchNotes}
                params={{ excludedAccountId: account.id }}
                searchLabel={t('notes.link.search')}
                renderRow={(note) => (
                    <NoteRow
                        note={note}
                        badge={<Icon name="plus" color="accent" />}
                        onPress={() => handleSelect(note)}
                    />
                )}
                emptyState={
                    <EmptyState
                        icon="link-variant"
                        title={t('notes.link.emptyTitle')}
                        message={t('notes.link.emptyMessage')}
                    >
                        <Button label={t('common.done')} onPress={onDismiss} />
                    </EmptyState>
                }
            />
        </SheetFrame>
    );
}
