import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/icon_button';
import { lockVault } from '../../core/vault/session';
import { useCore } from '../../state/core_context';
import { useIsUnlocked, useRequestUnlock } from '../../state/use_session';

export function LockButton() {
    const { t } = useTranslation();
    const core = useCore();
    const requestUnlock = useRequestUnlock();

    if (useIsUnlocked()) {
        return (
            <IconButton
                icon="lock-open-variant-outline"
                variant="tonal"
                label={t('unlock.lockVault')}
                onPress={() => lockVault(core)}
            />
        );
    }
    return (
        <IconButton
            icon="lock-outline"
            variant="surface"
            label={t('unlock.unlockVault')}
            onPress={() => requestUnlock(t('unlock.reasons.general'))}
        />
    );
}
