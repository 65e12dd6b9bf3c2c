import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/icon_button';

/** `actions` comes from `usePasswordActions`. */
export function PasswordButtons({ account, actions, variant }) {
    const { t } = useTranslation();
    const isRevealed = actions.revealedAccountId === account.id;
    const { name } = account;

    return (
        <>
            <IconButton
                icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                variant={variant}
                label={t(isRevealed ? 'passwords.hideFor' : 'passwords.revealFor', { name })}
                onPress={() => actions.toggleReveal(account)}
            />
            <IconButton
                icon="content-copy"
                variant={variant}
                label={t('passwords.copyFor', { name })}
                onPress={() => actions.copyPassword(account)}
            />
        </>
    );
}
