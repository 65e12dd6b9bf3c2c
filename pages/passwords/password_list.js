import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/avatar';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { ListRow } from '../../components/list_row';
import { searchAccountsWithPassword } from '../../core/accounts/account_lists';
import { spacing } from '../../theme/tokens';
import { SearchableList } from '../search/searchable_list';
import { PasswordButtons } from './password_buttons';
import { StoredPassword } from './stored_password';
import { usePasswordActions } from './use_password_actions';

export function PasswordList({ onAddAccount }) {
    const { t } = useTranslation();
    const actions = usePasswordActions();

    function renderRow(account) {
        const isRevealed = actions.revealedAccountId === account.id;
        return (
            <ListRow
                leading={<Avatar account={account} />}
                title={account.name}
                subtitle={
                    <StoredPassword
                        accountId={account.id}
                        isRevealed={isRevealed}
                        variant="passwordSmall"
                        maskColor="textMuted"
                    />
                }
                actions={
                    <View style={styles.buttons}>
                        <PasswordButtons account={account} actions={actions} variant="muted" />
                    </View>
                }
            />
        );
    }

    return (
        <SearchableList
            search={searchAccountsWithPassword}
            searchLabel={t('passwords.search')}
            renderRow={renderRow}
            emptyState={
                <EmptyState
                    icon="key-outline"
                    title={t('passwords.empty.title')}
                    message={t('passwords.empty.message')}
                >
                    <Button icon="plus" label={t('accounts.add')} onPress={onAddAccount} />
                </EmptyState>
            }
        />
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', paddingRight: spacing.xs },
});
