import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { ErrorBanner } from '../../components/error_banner';
import { IconTile } from '../../components/icon_tile';
import { Sheet } from '../../components/sheet';
import { BACKUP_STAGES, createBackup } from '../../core/backup/create_backup';
import { useCore } from '../../state/core_context';
import { useAction } from '../../state/use_action';
import { useRequestUnlock } from '../../state/use_session';
import { useStage } from '../../state/use_stage';
import { BackupReadySheet } from './backup_ready_sheet';
import { StageProgress } from './stage_progress';

export function BackupFlow({ onClose }) {
    const { t } = useTranslation();
    const core = useCore();
    const requestUnlock = useRequestUnlock();
    const { stage, onStage } = useStage(BACKUP_STAGES);
    const [backup, setBackup] = useState(null);
    const create = useAction(async () => setBackup(await createBackup(core, { onStage })));
    const startCreation = useEffectEvent(create.run);

    useEffect(() => {
        startCreation();
    }, []);

    async function handleRetry() {
        if (await requestUnlock(t('backup.unlockReason'))) {
            create.run();
        }
    }

    if (backup) {
        return <BackupReadySheet backup={backup} onClose={onClose} />;
    }
    return (
        <Sheet
            title={t(create.error ? 'backup.failedTitle' : 'backup.busyTitle')}
            leading={<IconTile icon="tray-arrow-up" hue="blue" />}
            onDismiss={create.error ? onClose : undefined}
        >
            {create.error ? (
                <>
                    <ErrorBanner message={create.errorMessage} />
                    <Button label={t('common.retry')} onPress={handleRetry} />
                </>
            ) : (
                <StageProgress stages={BACKUP_STAGES} stage={stage} />
            )}
        </Sheet>
    );
}
