import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { ErrorBanner } from '../../components/error_banner';
import { RESTORE_STAGES } from '../../core/backup/restore_backup';
import { useLockEffect } from '../../state/use_session';
import { CurrentPasswordField, isPasswordRejection } from '../unlock/current_password_field';
import { BackupPasswordField } from './backup_password_field';
import { StageProgress } from './stage_progress';

export function BackupPasswordForm({ action, stage, isUnderLockout }) {
    const { t } = useTranslation();
    const [password, setPassword] = useState('');
    const Field = isUnderLockout ? CurrentPasswordField : BackupPasswordField;
    const submitPassword = () => action.run(password);

    useLockEffect(() => setPassword(''));

    function handleChangeText(text) {
        setPassword(text);
        action.clearErrors('password');
    }

    return (
        <>
            <Field
                autoFocus
                label={t('backup.password.label')}
                value={password}
                failure={action.error}
                error={action.getFieldError('password')}
                onChangeText={handleChangeText}
                enterKeyHint="go"
                submitBehavior="submit"
                onSubmitEditing={submitPassword}
            />
            {!isPasswordRejection(action.error) && <ErrorBanner message={action.errorMessage} />}
            {action.isBusy ? (
                <StageProgress stages={RESTORE_STAGES} stage={stage} />
            ) : (
                <Button label={t('backup.password.submit')} onPress={submitPassword} />
            )}
        </>
    );
}
