import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../components/add_button';
import { IconButton } from '../../components/icon_button';
import { Screen } from '../../components/screen';
import { SearchField } from '../../components/search_field';
import { TabHeader } from '../../components/tab_header';
import { TOAST_CLEARANCE } from '../../components/toast';
import { hasAccounts } from '../../core/accounts/account_lists';
import { useUi } from '../../state/ui_context';
import { useQuery } from '../../state/use_query';
import { SearchResults } from '../search/search_results';
import { LockButton } from '../unlock/lock_button';
import { AccountBanners } from './account_banners';
import { AccountList } from './account_list';
import { NoAccountsState } from './no_accounts_state';

export function AccountsScreen({ navigation }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const deferredQuery = useDeferredValue(query.trim());
    const isEmpty = !useQuery(hasAccounts);
    const isToastShown = useUi((ui) => ui.toast !== null);
    const addAccount = () => navigation.navigate('AccountEdit');

    return (
        <Screen>
            <TabHeader title={t('accounts.title')}>
                <IconButton
                    icon="folder-outline"
                    variant="surface"
                    label={t('groups.manage')}
                    onPress={() => navigation.navigate('Groups')}
                />
                <LockButton />
            </TabHeader>
            <AccountBanners />
            {isEmpty ? (
                <NoAccountsState onAdd={addAccount} />
            ) : (
                <>
                    <SearchField
                        label={t('accounts.search.label')}
                        value={query}
                        onChangeText={setQuery}
                    />
                    {deferredQuery === '' ? (
                        <AccountList />
                    ) : (
                        <SearchResults query={deferredQuery} onClear={() => setQuery('')} />
                    )}
                    {query === '' && (
                        <AddButton
                            label={t('accounts.add')}
                            bottomInset={isToastShown ? TOAST_CLEARANCE : 0}
                            onPress={addAccount}
                        />
                    )}
                </>
            )}
        </Screen>
    );
}
