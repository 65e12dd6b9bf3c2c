import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { NavigationRow } from '../../components/navigation_row';
import { spacing } from '../../theme/tokens';
import { PasswordButtons } from '../passwords/password_buttons';
import { StoredPassword } from '../passwords/stored_password';
import { usePasswordActions } from '../passwords/use_password_actions';

export function PasswordCard({ account, onAddPassword }) {
    const { t } = useTranslation();
    const actions = usePasswordActions();

    if (!account.hasPassword) {
        return (
            <Card>
                <NavigationRow
                    icon="key-plus"
                    label={t('accounts.addPassword')}
                    onPress={onAddPassword}
                />
            </Card>
        );
    }
    return (
        <Card style={styles.card}>
            <View style={styles.text}>
                <Caption>{t('accounts.password')}</Caption>
                <StoredPassword
                    accountId={account.id}
                    isRevealed={actions.revealedAccountId === account.id}
                />
            </View>
            <PasswordButtons account={account} actions={actions} variant="tonal" />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
    text: { flex: 1, gap: spacing.xxs },
});
