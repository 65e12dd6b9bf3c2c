import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { decryptDraft, encryptDraft, getDraft, saveDraft } from '../core/vault/drafts';
import { isUnlocked } from '../core/vault/session';
import { useCore } from './core_context';
import { useRunCommand } from './use_action';
import { useSecret } from './use_secret';
import { useIsUnlocked } from './use_session';

/**
 * The form of an account or note editor: `savedValues`, under the stored draft, under what was
 * typed since. Edits are encrypted as a draft before a lock and on leaving the foreground.
 *
 * `values[secretField]` is set only once the secret is edited, so that a save otherwise leaves
 * the ciphertext untouched. `secret` is the `{ status, text }` to display.
 */
export function useDraftForm({ owner, isNew, savedValues, secretField }) {
    const core = useCore();
    const runCommand = useRunCommand();
    const hasKey = useIsUnlocked();
    const savedSecret = useSecret(owner);
    const [draft, setDraft] = useState(() => getDraft(core, owner.id));
    const [typedValues, setTypedValues] = useState({});
    const isClosedRef = useRef(false);

    const draftValues = useMemo(
        () => (draft && hasKey ? decryptDraft(core, draft) : {}),
        [core, draft, hasKey],
    );
    const edits = { ...draftValues, ...typedValues };
    const values = { ...savedValues, ...edits };
    const baseline = { ...savedValues, [secretField]: savedSecret.text };
    const hasChanges =
        draft !== null ||
        Object.keys(edits).some((field) => !shallow(edits[field], baseline[field]));

    const storeDraft = useEffectEvent(() => {
        if (isClosedRef.current || !isUnlocked(core)) {
            return;
        }
        if (hasChanges && Object.keys(typedValues).length > 0) {
            // The ciphertext also stays in memory, so the edits survive a lock on a full disk.
            const nextDraft = encryptDraft(core, { ...owner, form: isNew ? values : edits });
            setDraft(nextDraft);
            runCommand(() => saveDraft(core, nextDraft));
        }
        setTypedValues({});
    });

    useEffect(() => core.draftRequests.subscribe(() => storeDraft()), [core]);

    return {
        values,
        secret:
            secretField in edits ? { status: 'readable', text: edits[secretField] } : savedSecret,
        hasChanges,
        isDraftLocked: draft !== null && !hasKey,
        isDraftUnreadable: draftValues === null,
        setValues: (changes) => setTypedValues((previous) => ({ ...previous, ...changes })),
        isClosed: () => isClosedRef.current,
        /** Stops further drafts while a saved or discarded editor animates out. */
        markClosed() {
            isClosedRef.current = true;
        },
    };
}
