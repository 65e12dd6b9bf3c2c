import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../components/password_field';
import { Shake } from '../../components/shake';
import { useCore } from '../../state/core_context';
import { useRevealToggle } from '../../state/use_secret';
import { isPasswordRejection } from '../unlock/current_password_field';

/** Takes a password that the lockout does not cover. Shows `failure` if it is a rejection. */
export function BackupPasswordField({ failure, error, ...fieldProps }) {
    const { t } = useTranslation();
    const { haptics } = useCore();
    const revealProps = useRevealToggle();
    const rejection = isPasswordRejection(failure) ? failure : null;

    useEffect(() => {
        if (rejection) {
            haptics.signalError();
        }
    }, [haptics, rejection]);

    return (
        <Shake trigger={rejection}>
            <PasswordField
                {...revealProps}
                error={rejection ? t('backup.password.wrong') : error}
                {...fieldProps}
            />
        </Shake>
    );
}
