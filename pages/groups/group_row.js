import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/caption';
import { IconTile } from '../../components/icon_tile';
import { ListRow } from '../../components/list_row';

export function GroupRow({ group, ...rowProps }) {
    const { t } = useTranslation();
    return (
        <ListRow
            leading={<IconTile icon="folder-outline" hue="blue" />}
            title={group.name}
            subtitle={<Caption>{t('accounts.count', { count: group.accountCount })}</Caption>}
            {...rowProps}
        />
    );
}
