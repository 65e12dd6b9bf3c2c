import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { ErrorBanner } from '../../components/error_banner';
import { IconTile } from '../../components/icon_tile';
import { Sheet } from '../../components/sheet';
import { RESTORE_STAGES } from '../../core/backup/restore_backup';
import { useLocale } from '../../state/locale_context';
import { useAction } from '../../state/use_action';
import { useStage } from '../../state/use_stage';
import { BackupPasswordForm } from './backup_password_form';

// Another attempt with the same file cannot succeed after these.
const FILE_ERROR_CODES = ['backupCorrupt', 'backupInvalid', 'backupUnknownTimeZone'];

export function BackupPasswordSheet({ backup, target, onRestored, onChooseAnother, onClose }) {
    const { t } = useTranslation();
    const { formatPattern } = useLocale();
    const { stage, onStage } = useStage(RESTORE_STAGES);
    const restore = useAction(async (password) =>
        onRestored(await target.restore({ backup, password, onStage })),
    );
    const isFileRejected = FILE_ERROR_CODES.includes(restore.error?.code);
    const date = formatPattern(backup.exportedAt, 'date');

    return (
        <Sheet
            title={t(isFileRejected ? 'backup.restore.failedTitle' : 'backup.password.title')}
            subtitle={!isFileRejected && t('backup.password.hint', { date })}
            leading={<IconTile icon="file-lock-outline" hue="blue" />}
            onDismiss={restore.isBusy ? undefined : onClose}
        >
            {isFileRejected ? (
                <>
                    <ErrorBanner message={restore.errorMessage} />
                    <Button label={t('backup.restore.chooseAnother')} onPress={onChooseAnother} />
                </>
            ) : (
                <BackupPasswordForm
                    action={restore}
                    stage={stage}
                    isUnderLockout={target.isUnderLockout(backup)}
                />
            )}
        </Sheet>
    );
}
