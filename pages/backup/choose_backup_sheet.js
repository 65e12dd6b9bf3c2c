import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/app_text';
import { Button } from '../../components/button';
import { ErrorBanner } from '../../components/error_banner';
import { IconTile } from '../../components/icon_tile';
import { Sheet } from '../../components/sheet';
import { pickBackup } from '../../core/backup/backup_file';
import { useCore } from '../../state/core_context';
import { useAction } from '../../state/use_action';

export function ChooseBackupSheet({ onChoose, onClose }) {
    const { t } = useTranslation();
    const core = useCore();

    const pick = useAction(async () => {
        const backup = await pickBackup(core);
        if (backup) {
            onChoose(backup);
        }
    });

    return (
        <Sheet
            title={t('backup.restore.title')}
            leading={<IconTile icon="backup-restore" hue="blue" />}
            onDismiss={onClose}
        >
            <AppText color="textMuted">{t('backup.restore.message')}</AppText>
            <ErrorBanner message={pick.errorMessage} />
            <Button
                icon="file-search-outline"
                label={t(pick.isBusy ? 'backup.stages.reading' : 'backup.restore.choose')}
                isBusy={pick.isBusy}
                onPress={pick.run}
            />
        </Sheet>
    );
}
