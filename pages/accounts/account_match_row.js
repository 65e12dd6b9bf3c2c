import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/avatar';
import { Caption } from '../../components/caption';
import { ListRow } from '../../components/list_row';

/** A result of `searchAccounts`. The group tells accounts of the same name apart. */
export function AccountMatchRow({ account, ...rowProps }) {
    const { t } = useTranslation();
    return (
        <ListRow
            leading={<Avatar account={account} />}
            title={account.name}
            subtitle={
                <Caption icon="folder-outline">
                    {account.groupName ?? t('groups.ungrouped')}
                </Caption>
            }
            {...rowProps}
        />
    );
}
