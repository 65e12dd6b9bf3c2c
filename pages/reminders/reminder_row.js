import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/caption';
import { ListRow } from '../../components/list_row';
import { spacing } from '../../theme/tokens';
import { describeAccounts } from '../notes/describe_accounts';
import { DateTile } from './date_tile';
import { ReminderMenu } from './reminder_menu';
import { TimeMonitor } from './time_monitor';

export function ReminderRow({ note }) {
    const navigation = useNavigation();
    return (
        <ListRow
            leading={<DateTile instant={note.nextRemindAt} />}
            title={note.name}
            subtitle={
                <Caption icon={note.repeat !== 'none' && 'repeat'}>
                    {describeAccounts(note)}
                </Caption>
            }
            badge={<TimeMonitor dueAt={note.nextRemindAt} />}
            actions={
                <View style={styles.menu}>
                    <ReminderMenu isCompact note={note} />
                </View>
            }
            onPress={() => navigation.navigate('NoteEdit', { noteId: note.id })}
        />
    );
}

const styles = StyleSheet.create({
    menu: { marginLeft: -spacing.lg },
});
