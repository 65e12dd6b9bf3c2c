import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/app_text';
import { Button } from '../../components/button';
import { ErrorBanner } from '../../components/error_banner';
import { IconTile } from '../../components/icon_tile';
import { Sheet } from '../../components/sheet';
import { confirmBackup } from '../../core/backup/backup_status';
import { saveBackupToDirectory, shareBackup } from '../../core/backup/deliver_backup';
import { useCore } from '../../state/core_context';
import { useShowToast } from '../../state/ui_context';
import { useAction } from '../../state/use_action';
import { BackupFileCard } from './backup_file_card';
import { RecordCounts } from './record_counts';

/** Hands out a created backup. The file is encrypted, so this needs no key. */
export function BackupReadySheet({ backup, onClose }) {
    const { t } = useTranslation();
    const core = useCore();
    const showToast = useShowToast();
    const [isShared, setIsShared] = useState(false);
    const [taskName, setTaskName] = useState(null);
    const { canSaveToDirectory } = core.files;

    function closeWithToast(message) {
        onClose();
        showToast({ tone: 'success', message });
    }

    const tasks = {
        async share() {
            await shareBackup(core, backup, t('backup.shareTitle'));
            setIsShared(true);
        },
        async save() {
            if (await saveBackupToDirectory(core, backup)) {
                closeWithToast(t('backup.saved'));
            }
        },
        confirm() {
            confirmBackup(core, backup);
            closeWithToast(t('backup.confirmed'));
        },
    };
    const action = useAction((name) => {
        setTaskName(name);
        return tasks[name]();
    });
    const getButtonProps = (name) => ({
        isBusy: action.isBusy && taskName === name,
        onPress: () => action.run(name),
    });
    const openShareSheet = useEffectEvent(() => action.run('share'));

    useEffect(() => {
        if (!canSaveToDirectory) {
            openShareSheet();
        }
    }, [canSaveToDirectory]);

    return (
        <Sheet
            title={t(isShared ? 'backup.shared.title' : 'backup.ready.title')}
            leading={<IconTile icon="tray-arrow-up" hue="blue" />}
            onDismiss={onClose}
        >
            <AppText color="textMuted">
                {t(isShared ? 'backup.shared.message' : 'backup.ready.message')}
            </AppText>
            <BackupFileCard fileName={backup.file.name} exportedAt={backup.exportedAt} />
            {!isShared && <RecordCounts counts={backup.recordCounts} />}
            <ErrorBanner message={action.errorMessage} />
            {isShared && (
                <Button label={t('backup.shared.confirm')} {...getButtonProps('confirm')} />
            )}
            {canSaveToDirectory && (
                <Button
                    variant={isShared ? 'secondary' : 'primary'}
                    icon="folder-outline"
                    label={t('backup.save')}
                    {...getButtonProps('save')}
                />
            )}
            <Button
                variant={isShared || canSaveToDirectory ? 'secondary' : 'primary'}
                icon="export-variant"
                label={t(isShared ? 'backup.shareAgain' : 'backup.share')}
                {...getButtonProps('share')}
            />
        </Sheet>
    );
}
