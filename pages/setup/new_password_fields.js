import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/icon';
import { PasswordField } from '../../components/password_field';
import { useRevealToggle } from '../../state/use_secret';
import { StrengthMeter } from '../passwords/strength_meter';

/** Edits `form.password` and `form.confirmation`. `action` is the `useAction` that submits them. */
export function NewPasswordFields({ ref, label, form, setForm, action }) {
    const { t } = useTranslation();
    const confirmationRef = useRef(null);
    const revealProps = useRevealToggle();
    const isConfirmed = form.password !== '' && form.password === form.confirmation;

    function handleChange(field, text) {
        setForm((previous) => ({ ...previous, [field]: text }));
        action.clearErrors(field, 'confirmation');
    }

    return (
        <>
            <PasswordField
                {...revealProps}
                ref={ref}
                label={label}
                value={form.password}
                error={action.getFieldError('password')}
                onChangeText={(text) => handleChange('password', text)}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => confirmationRef.current.focus()}
            />
            <StrengthMeter password={form.password} />
            <PasswordField
                ref={confirmationRef}
                isRevealed={revealProps.isRevealed}
                label={t('setup.confirmPassword')}
                value={form.confirmation}
                error={action.getFieldError('confirmation')}
                onChangeText={(text) => handleChange('confirmation', text)}
                enterKeyHint="done"
                onSubmitEditing={action.run}
            >
                {isConfirmed && <Icon name="check-circle" color="success" />}
            </PasswordField>
        </>
    );
}
