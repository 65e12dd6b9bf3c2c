import { useTranslation } from 'react-i18next';

import { useOpenFlow } from '../../state/ui_context';
import { useRequestUnlock } from '../../state/use_session';

export function useStartBackup() {
    const { t } = useTranslation();
    const openFlow = useOpenFlow();
    const requestUnlock = useRequestUnlock();

    return async function startBackup() {
        if (await requestUnlock(t('backup.unlockReason'))) {
            openFlow('backup');
        }
    };
}
