import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { Screen } from '../../components/screen';
import { StackHeader } from '../../components/stack_header';
import { EMPTY_SCHEDULE, getNote } from '../../core/notes/notes';
import { getDraft } from '../../core/vault/drafts';
import { useCore } from '../../state/core_context';
import { NoteEditor } from './note_editor';

const NEW_NOTE = { name: '', color: null, ...EMPTY_SCHEDULE };

/** Returns null for a `noteId` with neither a note nor a draft, as in an old notification. */
function loadNoteForm(core, { noteId, accountId }) {
    const owner = { kind: 'note', id: noteId ?? core.crypto.createUuid() };
    const note = getNote(core, owner.id);
    if (note) {
        return { owner, isNew: false, savedValues: note };
    }
    if (noteId && getDraft(core, noteId)?.kind !== 'note') {
        return null;
    }
    return {
        owner,
        isNew: true,
        savedValues: { ...NEW_NOTE, accountIds: accountId ? [accountId] : [] },
    };
}

/** Opens the note `noteId`, or a new note linked to `accountId`. */
export function NoteEditScreen({ navigation, route }) {
    const { t } = useTranslation();
    const core = useCore();
    const [form] = useState(() => loadNoteForm(core, route.params));

    if (form) {
        return <NoteEditor form={form} />;
    }
    return (
        <Screen>
            <StackHeader />
            <EmptyState
                icon="note-off-outline"
                title={t('notes.missing.title')}
                message={t('notes.missing.message')}
            >
                <Button
                    label={t('notes.missing.action')}
                    onPress={() => navigation.popTo('Tabs', { screen: 'Reminders' })}
                />
            </EmptyState>
        </Screen>
    );
}
