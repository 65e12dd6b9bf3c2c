import { useState } from 'react';

import { BackupPasswordSheet } from './backup_password_sheet';
import { ChooseBackupSheet } from './choose_backup_sheet';
import { ReplaceDataDialog } from './replace_data_dialog';
import { RestoreSummarySheet } from './restore_summary_sheet';

/**
 * The steps of a restore. None reads the database, which may not open; `target` stands for it:
 * - `warning`: translated text on what is replaced, and optionally its `recordCounts`
 * - `isEmpty`: true at first run, when there is no data to lose
 * - `isUnderLockout(backup)`: whether the vault's lockout covers the backup's password
 * - `restore(request)`: has the arguments and result of `restoreBackup`
 */
export function RestoreFlow({ target, onClose }) {
    const [{ step, backup, recordCounts }, setState] = useState({ step: 'choose' });

    switch (step) {
        case 'choose':
            return (
                <ChooseBackupSheet
                    onChoose={(chosenBackup) => setState({ step: 'confirm', backup: chosenBackup })}
                    onClose={onClose}
                />
            );
        case 'confirm':
            return (
                <ReplaceDataDialog
                    backup={backup}
                    target={target}
                    onConfirm={() => setState({ step: 'password', backup })}
                    onClose={onClose}
                />
            );
        case 'password':
            return (
                <BackupPasswordSheet
                    backup={backup}
                    target={target}
                    onRestored={(counts) => setState({ step: 'summary', recordCounts: counts })}
                    onChooseAnother={() => setState({ step: 'choose' })}
                    onClose={onClose}
                />
            );
        case 'summary':
            return <RestoreSummarySheet recordCounts={recordCounts} onClose={onClose} />;
    }
}
