import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { discardDraft } from '../../core/vault/drafts';
import { useCore } from '../../state/core_context';
import { useAction, useRunCommand } from '../../state/use_action';
import { useDraftForm } from '../../state/use_draft_form';

/** `useDraftForm`, plus saving and the question asked on leaving with changes. */
export function useEditor({ saveRecord, savedAction, ...formOptions }) {
    const core = useCore();
    const navigation = useNavigation();
    const runCommand = useRunCommand();
    const form = useDraftForm(formOptions);
    const [blockedAction, setBlockedAction] = useState(null);

    // A locked draft is already stored, so leaving it loses nothing.
    usePreventRemove(form.hasChanges && !form.isDraftLocked, ({ data }) => {
        if (form.isClosed()) {
            navigation.dispatch(data.action);
        } else {
            setBlockedAction(data.action);
        }
    });

    /** Leaves without asking: by the action that was blocked, or else by `defaultAction`. */
    function closeEditor(defaultAction = CommonActions.goBack()) {
        if (!form.isClosed()) {
            form.markClosed();
            navigation.dispatch(blockedAction ?? defaultAction);
        }
    }

    const save = useAction(() => {
        setBlockedAction(null);
        saveRecord(core, { ...form.values, id: formOptions.owner.id });
        closeEditor(savedAction);
    });

    function discardChanges() {
        setBlockedAction(null);
        runCommand(() => {
            discardDraft(core, formOptions.owner.id);
            closeEditor();
        });
    }

    function setValues(changes) {
        form.setValues(changes);
        save.clearErrors(...Object.keys(changes));
    }

    return {
        ...form,
        setValues,
        save,
        closeEditor,
        discardChanges,
        isLeaving: blockedAction !== null && !form.isDraftLocked,
        cancelLeaving: () => setBlockedAction(null),
    };
}
