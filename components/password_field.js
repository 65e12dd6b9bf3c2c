import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { IconButton } from './icon_button';
import { SECRET_INPUT_PROPS } from './input';
import { PasswordText } from './password_text';
import { TextField } from './text_field';

/** Has a reveal button when `onToggleReveal` is given. */
export function PasswordField({ isRevealed, onToggleReveal, children, ...props }) {
    const { t } = useTranslation();
    return (
        <TextField
            {...SECRET_INPUT_PROPS}
            variant="password"
            autoCapitalize="none"
            secureTextEntry={!isRevealed}
            // Otherwise an Android keyboard can learn a revealed password as a word.
            keyboardType={isRevealed ? 'visible-password' : 'default'}
            preview={isRevealed && props.value !== '' && <PasswordText password={props.value} />}
            {...props}
        >
            {children}
            {onToggleReveal && (
                <View style={styles.toggle}>
                    <IconButton
                        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                        variant="muted"
                        label={t(isRevealed ? 'passwords.hide' : 'passwords.reveal')}
                        onPress={onToggleReveal}
                    />
                </View>
            )}
        </TextField>
    );
}

const styles = StyleSheet.create({
    toggle: { marginRight: -spacing.md },
});
