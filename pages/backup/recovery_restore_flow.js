import { useTranslation } from 'react-i18next';

import { recoverFromBackup } from '../../core/backup/recovery';
import { RestoreFlow } from './restore_flow';

/** Restores in place of a database that does not open. */
export function RecoveryRestoreFlow({ adapters, onRestored, onClose }) {
    const { t } = useTranslation();

    const target = {
        warning: t('backup.replace.recoveryWarning'),
        isUnderLockout: () => false,
        async restore(request) {
            const recordCounts = await recoverFromBackup(adapters, request);
            onRestored();
            return recordCounts;
        },
    };
    return <RestoreFlow target={target} onClose={onClose} />;
}
