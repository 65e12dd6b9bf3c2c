import { useTranslation } from 'react-i18next';

import { NavigationRow } from '../../components/navigation_row';
import { capitalizeFirstLetter } from '../../core/text';
import { useLocale } from '../../state/locale_context';
import { useTick } from '../../state/tick_context';
import { useSetting } from '../../state/use_core_value';
import { useStartBackup } from './use_start_backup';

export function BackupRow() {
    const { t } = useTranslation();
    const { formatAge } = useLocale();
    const startBackup = useStartBackup();
    const lastBackupAt = useSetting('lastBackupAt');
    const age = useTick((now) =>
        lastBackupAt === null ? t('backup.never') : formatAge(lastBackupAt, now),
    );

    return (
        <NavigationRow
            icon="tray-arrow-up"
            label={t('backup.backUp')}
            value={capitalizeFirstLetter(age)}
            onPress={startBackup}
        />
    );
}
