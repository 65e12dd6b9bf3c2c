import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { EmptyState } from './empty_state';

/** `children` are actions offered before clearing the search. */
export function NoMatchState({ message, onClear, children }) {
    const { t } = useTranslation();
    return (
        <EmptyState isCompact icon="magnify" title={t('common.noMatches')} message={message}>
            {children}
            <Button variant="text" label={t('common.showAll')} onPress={onClear} />
        </EmptyState>
    );
}
