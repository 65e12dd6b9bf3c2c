import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/app_text';
import { Caption } from '../../components/caption';
import { Touchable } from '../../components/touchable';
import { useLocale } from '../../state/locale_context';
import { useTick } from '../../state/tick_context';
import { createStylesHook } from '../../theme/theme_context';
import { spacing } from '../../theme/tokens';

export function RecentlyDueRow({ note }) {
    const navigation = useNavigation();
    const styles = useStyles();
    const { formatDateTime } = useLocale();
    const dueTime = useTick((now) => formatDateTime(note.lastDueAt, now));

    return (
        <Touchable
            onPress={() => navigation.navigate('NoteEdit', { noteId: note.id })}
            style={styles.row}
        >
            <AppText numberOfLines={1} style={styles.name}>
                {note.name}
            </AppText>
            <Caption>{dueTime}</Caption>
        </Touchable>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        columnGap: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.outline,
    },
    name: { flex: 1, minWidth: '45%' },
}));
