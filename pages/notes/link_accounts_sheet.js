import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { SheetFrame } from '../../components/sheet_frame';
import { searchAccounts } from '../../core/accounts/account_lists';
import { AccountMatchRow } from '../accounts/account_match_row';
import { NoAccountsState } from '../accounts/no_accounts_state';
import { SearchableList } from '../search/searchable_list';

export function LinkAccountsSheet({ linkedAccounts, onToggle, onDismiss }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    function renderRow(account) {
        const isLinked = linkedAccounts.some(({ id }) => id === account.id);
        return (
            <AccountMatchRow
                account={account}
                role="checkbox"
                aria-checked={isLinked}
                aria-label={account.name}
                badge={
                    <Icon
                        name={isLinked ? 'check-circle' : 'circle-outline'}
                        color={isLinked ? 'accent' : 'textMuted'}
                    />
                }
                onPress={() => onToggle(account.id)}
            />
        );
    }

    return (
        <SheetFrame
            isTall
            title={t('notes.accounts.title')}
            subtitle={t('accounts.count', { count: linkedAccounts.length })}
            trailing={<Button isCompact label={t('common.done')} onPress={onDismiss} />}
            onDismiss={onDismiss}
        >
            <SearchableList
                search={searchAccounts}
                searchLabel={t('notes.accounts.search')}
                renderRow={renderRow}
                emptyState={<NoAccountsState onAdd={() => navigation.navigate('AccountEdit')} />}
            />
        </SheetFrame>
    );
}
