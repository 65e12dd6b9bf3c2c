import { useTranslation } from 'react-i18next';

import { Card } from '../../components/card';
import { ErrorBanner } from '../../components/error_banner';
import { NavigationRow } from '../../components/navigation_row';
import { useRequestUnlock } from '../../state/use_session';

/** Replaces an editor's secret field while its `status` is `locked` or `unreadable`. */
export function UnavailableSecret({ status, lockedLabel, unlockReason, onReplace }) {
    const { t } = useTranslation();
    const requestUnlock = useRequestUnlock();

    if (status === 'unreadable') {
        return (
            <ErrorBanner
                message={t('editor.unreadableSecret')}
                action={{ label: t('editor.replaceSecret'), onPress: onReplace }}
            />
        );
    }
    return (
        <Card>
            <NavigationRow
                icon="lock-outline"
                label={lockedLabel}
                description={t('editor.unlockHint')}
                onPress={() => requestUnlock(unlockReason)}
            />
        </Card>
    );
}
