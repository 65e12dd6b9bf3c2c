import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { ErrorBanner } from '../../components/error_banner';
import { unlockVault } from '../../core/vault/unlock';
import { useCore } from '../../state/core_context';
import { useOpenFlow } from '../../state/ui_context';
import { useAction } from '../../state/use_action';
import { useLockout } from '../../state/use_lockout';
import { useLockEffect } from '../../state/use_session';
import { CurrentPasswordField, isPasswordRejection } from './current_password_field';

export function UnlockForm({ onClose }) {
    const { t } = useTranslation();
    const core = useCore();
    const openFlow = useOpenFlow();
    const { lockoutSeconds } = useLockout();
    const [password, setPassword] = useState('');

    const unlock = useAction(async () => {
        await unlockVault(core, password);
        onClose();
    });

    useLockEffect(() => setPassword(''));

    function handleChangeText(text) {
        setPassword(text);
        unlock.clearErrors('currentPassword');
    }

    function handleForgotPassword() {
        onClose();
        openFlow('forgotPassword');
    }

    return (
        <>
            <CurrentPasswordField
                autoFocus
                label={t('unlock.masterPassword')}
                value={password}
                failure={unlock.error}
                error={unlock.getFieldError('currentPassword')}
                onChangeText={handleChangeText}
                enterKeyHint="go"
                submitBehavior="submit"
                onSubmitEditing={unlock.run}
            />
            {!isPasswordRejection(unlock.error) && <ErrorBanner message={unlock.errorMessage} />}
            <View>
                <Button
                    label={t('unlock.action')}
                    isBusy={unlock.isBusy}
                    isDisabled={lockoutSeconds > 0}
                    onPress={unlock.run}
                />
                <Button
                    variant="text"
                    label={t('unlock.forgot.title')}
                    onPress={handleForgotPassword}
                />
            </View>
        </>
    );
}
