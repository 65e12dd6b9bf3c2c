import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PasswordField } from '../../components/password_field';
import { useRevealToggle } from '../../state/use_secret';
import { spacing } from '../../theme/tokens';
import { UnavailableSecret } from '../editor/unavailable_secret';
import { GeneratorCard } from '../passwords/generator_card';
import { StrengthMeter } from '../passwords/strength_meter';

export function AccountPasswordEditor({ ref, editor: { secret, setValues, save } }) {
    const { t } = useTranslation();
    const revealProps = useRevealToggle();

    function handleGenerate(password) {
        setValues({ password });
        if (!revealProps.isRevealed) {
            revealProps.onToggleReveal();
        }
    }

    if (secret.status !== 'readable') {
        return (
            <UnavailableSecret
                status={secret.status}
                lockedLabel={t('accounts.passwordLocked')}
                unlockReason={t('unlock.reasons.editPassword')}
                onReplace={() => setValues({ password: '' })}
            />
        );
    }
    return (
        <View style={styles.editor}>
            <PasswordField
                {...revealProps}
                ref={ref}
                label={t('accounts.optionalPassword')}
                value={secret.text}
                error={save.getFieldError('password')}
                onChangeText={(password) => setValues({ password })}
                enterKeyHint="done"
                onSubmitEditing={save.run}
            />
            <StrengthMeter password={secret.text} />
            <GeneratorCard onGenerate={handleGenerate} />
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { gap: spacing.md },
});
