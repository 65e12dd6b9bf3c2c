import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/caption';
import { PasswordText } from '../../components/password_text';
import { useSecret } from '../../state/use_secret';

/** An account's password: decrypted while `isRevealed`, and masked otherwise. */
export function StoredPassword({ accountId, isRevealed, ...textProps }) {
    const { t } = useTranslation();
    const secret = useSecret({ kind: 'account', id: accountId }, isRevealed);

    if (secret.status === 'unreadable') {
        return (
            <Caption icon="alert-circle-outline" color="error">
                {t('errors.cannotDecrypt')}
            </Caption>
        );
    }
    return <PasswordText password={secret.text ?? null} {...textProps} />;
}
