import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { Screen } from '../../components/screen';
import { RecoveryRestoreFlow } from '../backup/recovery_restore_flow';

export function DatabaseFailureScreen({ adapters, error, onRetry }) {
    const { t } = useTranslation();
    const [isRestoreOpen, setIsRestoreOpen] = useState(false);
    const [isRestored, setIsRestored] = useState(false);
    const cause = error.code === 'databaseTooNew' ? 'databaseTooNew' : 'databaseUnreadable';

    return (
        <Screen>
            {!isRestored && (
                <EmptyState
                    tone="error"
                    icon="database-alert-outline"
                    title={t(`errors.screens.${cause}.title`)}
                    message={t(`errors.screens.${cause}.message`)}
                >
                    <Button label={t('common.retry')} onPress={onRetry} />
                    <Button
                        variant="text"
                        label={t('backup.restore.title')}
                        onPress={() => setIsRestoreOpen(true)}
                    />
                </EmptyState>
            )}
            {isRestoreOpen && (
                <RecoveryRestoreFlow
                    adapters={adapters}
                    onRestored={() => setIsRestored(true)}
                    onClose={isRestored ? onRetry : () => setIsRestoreOpen(false)}
                />
            )}
        </Screen>
    );
}
