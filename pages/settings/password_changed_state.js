import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';

export function PasswordChangedState() {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <EmptyState
            icon="lock-check-outline"
            title={t('settings.changePassword.doneTitle')}
            message={t('settings.changePassword.doneMessage')}
        >
            <Button variant="text" label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
    );
}
