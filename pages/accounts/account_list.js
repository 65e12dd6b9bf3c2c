import { useTranslation } from 'react-i18next';

import { ADD_BUTTON_CLEARANCE } from '../../components/add_button';
import { CardSegment } from '../../components/card_segment';
import { createSectionItems } from '../../components/list_items';
import { VirtualList } from '../../components/virtual_list';
import { listAccountSections } from '../../core/accounts/account_lists';
import { usePageLimit, useQuery } from '../../state/use_query';
import { AccountRow } from './account_row';

function renderAccountItem({ record, segment }) {
    return (
        <CardSegment {...segment}>
            <AccountRow account={record} />
        </CardSegment>
    );
}

export function AccountList() {
    const { t } = useTranslation();
    const { limit, extendLimit } = usePageLimit();
    const sections = useQuery(listAccountSections, { limit });
    const items = sections.flatMap(({ name, accountCount, accounts }) =>
        createSectionItems(
            { label: name ?? t('groups.ungrouped'), count: accountCount },
            'account',
            accounts,
        ),
    );

    return (
        <VirtualList
            items={items}
            renderers={{ account: renderAccountItem }}
            paddingBottom={ADD_BUTTON_CLEARANCE}
            onEndReached={() => extendLimit(items.length - sections.length)}
        />
    );
}
