import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { useStartBackup } from '../backup/use_start_backup';

export function PasswordChangedState() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const startBackup = useStartBackup();

    return (
        <EmptyState
            icon="lock-check-outline"
            title={t('settings.changePassword.doneTitle')}
            message={t('settings.changePassword.doneMessage')}
        >
            <Button icon="tray-arrow-up" label={t('backup.backUpNow')} onPress={startBackup} />
            <Button variant="text" label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
    );
}
