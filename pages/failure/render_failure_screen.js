import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { Screen } from '../../components/screen';

export function RenderFailureScreen({ onRetry }) {
    const { t } = useTranslation();
    return (
        <Screen>
            <EmptyState
                tone="error"
                icon="alert-circle-outline"
                title={t('errors.screens.render.title')}
                message={t('errors.screens.render.message')}
            >
                <Button label={t('common.retry')} onPress={onRetry} />
            </EmptyState>
        </Screen>
    );
}
