import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { FieldError } from '../../components/field_error';
import { PasswordField } from '../../components/password_field';
import { Shake } from '../../components/shake';
import { SECOND_MS } from '../../core/reminders/durations';
import { LOCKOUT_MS } from '../../core/vault/lockout';
import { useCore } from '../../state/core_context';
import { useLockout } from '../../state/use_lockout';
import { useRevealToggle } from '../../state/use_secret';
import { spacing } from '../../theme/tokens';

export function isPasswordRejection(error) {
    return error?.code === 'wrongPassword' || error?.code === 'lockedOut';
}

/** Takes this vault's master password. Shows the lockout, and `failure` if it is a rejection. */
export function CurrentPasswordField({ failure, ...fieldProps }) {
    const { t } = useTranslation();
    const { haptics } = useCore();
    const { lockoutSeconds, remainingAttemptCount } = useLockout();
    const revealProps = useRevealToggle();
    const rejection = isPasswordRejection(failure) ? failure : null;
    const isLockedOut = lockoutSeconds > 0;

    useEffect(() => {
        if (rejection) {
            haptics.signalError();
        }
    }, [haptics, rejection]);

    return (
        <View style={styles.field}>
            <Shake trigger={rejection}>
                <PasswordField
                    {...revealProps}
                    isInvalid={rejection !== null}
                    editable={!isLockedOut}
                    {...fieldProps}
                />
            </Shake>
            {(rejection || isLockedOut) && (
                <View style={styles.status}>
                    <FieldError message={rejection && t('errors.wrongPassword')} />
                    <AppText
                        variant="detail"
                        color={isLockedOut ? 'warning' : 'textMuted'}
                        style={styles.hint}
                    >
                        {isLockedOut
                            ? t('unlock.lockedOut', { seconds: lockoutSeconds })
                            : t('unlock.attemptsLeft', {
                                  count: remainingAttemptCount,
                                  seconds: LOCKOUT_MS / SECOND_MS,
                              })}
                    </AppText>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    status: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    hint: { paddingHorizontal: spacing.xs, fontVariant: ['tabular-nums'] },
});
