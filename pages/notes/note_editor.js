import { useEffect } from 'react';

import { saveNote } from '../../core/notes/notes';
import { acknowledgeDueNote } from '../../core/reminders/recently_due';
import { useCore } from '../../state/core_context';
import { EditorFrame } from '../editor/editor_frame';
import { useEditor } from '../editor/use_editor';
import { ColorButton } from './color_button';
import { LinkedAccounts } from './linked_accounts';
import { NoteMenu } from './note_menu';
import { NoteTextFields } from './note_text_fields';
import { ScheduleCard } from './schedule_card';

export function NoteEditor({ form }) {
    const core = useCore();
    const editor = useEditor({ ...form, secretField: 'content', saveRecord: saveNote });
    const { values, setValues, save } = editor;
    const { owner, savedValues } = form;

    useEffect(() => acknowledgeDueNote(core, owner.id), [core, owner.id]);

    return (
        <EditorFrame
            editor={editor}
            headerButtons={
                <>
                    <ColorButton color={values.color} onChange={(color) => setValues({ color })} />
                    {!form.isNew && (
                        <NoteMenu
                            note={{ ...savedValues, accountCount: savedValues.accountIds.length }}
                            onDeleted={editor.closeEditor}
                        />
                    )}
                </>
            }
        >
            <NoteTextFields editor={editor} updatedAt={savedValues.updatedAt} />
            <ScheduleCard schedule={values} onChange={setValues} />
            <LinkedAccounts
                accountIds={values.accountIds}
                error={save.getFieldError('accountIds')}
                onChange={(accountIds) => setValues({ accountIds })}
            />
        </EditorFrame>
    );
}
