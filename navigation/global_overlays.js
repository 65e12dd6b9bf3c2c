import { useEffect } from 'react';

import { subscribeToTopics, TOPICS } from '../core/database/commit_write';
import { BackupFlow } from '../pages/backup/backup_flow';
import { VaultRestoreFlow } from '../pages/backup/vault_restore_flow';
import { ForgotPasswordFlow } from '../pages/unlock/forgot_password_flow';
import { UnlockSheet } from '../pages/unlock/unlock_sheet';
import { useCore } from '../state/core_context';
import { useUi } from '../state/ui_context';

const FLOWS = { backup: BackupFlow, forgotPassword: ForgotPasswordFlow, restore: VaultRestoreFlow };

/** The sheets that any screen can open. */
export function GlobalOverlays() {
    const core = useCore();
    const { flow, closeFlow, unlockRequest, hideToast } = useUi();
    const Flow = FLOWS[flow];

    // An Undo from before a restore or an erase must not write into the new data.
    useEffect(() => subscribeToTopics(core, [TOPICS.vault], hideToast), [core, hideToast]);

    return (
        <>
            {Flow && <Flow onClose={closeFlow} />}
            {unlockRequest && (
                <UnlockSheet reason={unlockRequest.reason} onClose={unlockRequest.resolve} />
            )}
        </>
    );
}
