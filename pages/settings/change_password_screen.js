import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { FormScrollView } from '../../components/form_scroll_view';
import { Screen } from '../../components/screen';
import { StackHeader } from '../../components/stack_header';
import { changeMasterPassword } from '../../core/vault/change_password';
import { useCore } from '../../state/core_context';
import { useAction } from '../../state/use_action';
import { useLockEffect } from '../../state/use_session';
import { spacing } from '../../theme/tokens';
import { NewPasswordFields } from '../setup/new_password_fields';
import { CurrentPasswordField } from '../unlock/current_password_field';
import { PasswordChangeFailure } from './password_change_failure';
import { PasswordChangedState } from './password_changed_state';

const EMPTY_FORM = { currentPassword: '', password: '', confirmation: '' };

export function ChangePasswordScreen() {
    const { t } = useTranslation();
    const core = useCore();
    const newPasswordRef = useRef(null);
    const [form, setForm] = useState(EMPTY_FORM);
    const [isChanged, setIsChanged] = useState(false);

    const change = useAction(async () => {
        await changeMasterPassword(core, form);
        setForm(EMPTY_FORM);
        setIsChanged(true);
    });

    useLockEffect(() => setForm(EMPTY_FORM));

    function handleCurrentPasswordChange(currentPassword) {
        setForm((previous) => ({ ...previous, currentPassword }));
        change.clearErrors('currentPassword');
    }

    return (
        <Screen>
            <StackHeader title={t('settings.changePassword.title')} />
            {isChanged ? (
                <PasswordChangedState />
            ) : (
                <FormScrollView contentStyle={styles.form}>
                    <CurrentPasswordField
                        autoFocus
                        label={t('settings.changePassword.current')}
                        value={form.currentPassword}
                        failure={change.error}
                        error={change.getFieldError('currentPassword')}
                        onChangeText={handleCurrentPasswordChange}
                        enterKeyHint="next"
                        submitBehavior="submit"
                        onSubmitEditing={() => newPasswordRef.current.focus()}
                    />
                    <NewPasswordFields
                        ref={newPasswordRef}
                        label={t('settings.changePassword.new')}
                        form={form}
                        setForm={setForm}
                        action={change}
                    />
                    <Banner
                        icon="information-outline"
                        message={t('settings.changePassword.backupNotice')}
                    />
                    <PasswordChangeFailure action={change} />
                    <Button
                        label={t('settings.changePassword.submit')}
                        isBusy={change.isBusy}
                        onPress={change.run}
                    />
                </FormScrollView>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    form: { gap: spacing.md },
});
