import { useTranslation } from 'react-i18next';

import { countRecords } from '../../core/backup/backup_status';
import { hasCurrentSalt, restoreBackup } from '../../core/backup/restore_backup';
import { hasVault } from '../../core/vault/vault';
import { useCore } from '../../state/core_context';
import { useQuery } from '../../state/use_query';
import { RestoreFlow } from './restore_flow';

/** Restores into the open database. */
export function VaultRestoreFlow({ onClose }) {
    const { t } = useTranslation();
    const core = useCore();
    const isSetUp = useQuery(hasVault);
    const recordCounts = useQuery(countRecords);

    const target = {
        warning: t(isSetUp ? 'backup.replace.warning' : 'backup.replace.firstRunWarning'),
        recordCounts: isSetUp ? recordCounts : null,
        isEmpty: !isSetUp,
        isUnderLockout: (backup) => hasCurrentSalt(core, backup),
        restore: (request) => restoreBackup(core, request),
    };
    return <RestoreFlow target={target} onClose={onClose} />;
}
