import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/avatar';
import { Caption } from '../../components/caption';
import { ListRow } from '../../components/list_row';
import { TimeMonitor } from '../reminders/time_monitor';

export function AccountRow({ account }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <ListRow
            leading={<Avatar account={account} />}
            title={account.name}
            subtitle={<Caption>{t('notes.count', { count: account.noteCount })}</Caption>}
            badge={
                account.nextRemindAt !== null && (
                    <TimeMonitor isCompact dueAt={account.nextRemindAt} />
                )
            }
            onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
        />
    );
}
