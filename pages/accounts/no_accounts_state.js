import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';

export function NoAccountsState({ onAdd }) {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="shield-account-outline"
            title={t('accounts.empty.title')}
            message={t('accounts.empty.message')}
        >
            <Button icon="plus" label={t('accounts.add')} onPress={onAdd} />
        </EmptyState>
    );
}
