import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { Screen } from '../../components/screen';

export function DatabaseFailureScreen({ error, onRetry }) {
    const { t } = useTranslation();
    const cause = error.code === 'databaseTooNew' ? 'databaseTooNew' : 'databaseUnreadable';
    return (
        <Screen>
            <EmptyState
                tone="error"
                icon="database-alert-outline"
                title={t(`errors.screens.${cause}.title`)}
                message={t(`errors.screens.${cause}.message`)}
            >
                <Button label={t('common.retry')} onPress={onRetry} />
            </EmptyState>
        </Screen>
    );
}
