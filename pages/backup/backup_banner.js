import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { dismissBackupBanner, getBackupBannerDueAt } from '../../core/backup/backup_status';
import { useCore } from '../../state/core_context';
import { useTick } from '../../state/tick_context';
import { useRunCommand } from '../../state/use_action';
import { useCoreValue } from '../../state/use_core_value';
import { useStartBackup } from './use_start_backup';

export function BackupBanner({ style }) {
    const { t } = useTranslation();
    const core = useCore();
    const runCommand = useRunCommand();
    const startBackup = useStartBackup();
    const dueAt = useCoreValue(getBackupBannerDueAt);
    const isDue = useTick((now) => dueAt !== null && now >= dueAt);

    if (!isDue) {
        return null;
    }
    return (
        <Banner
            icon="tray-arrow-up"
            message={t('backup.banner')}
            action={{ label: t('backup.backUpNow'), onPress: startBackup }}
            onDismiss={() => runCommand(() => dismissBackupBanner(core))}
            style={style}
        />
    );
}
