import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/caption';
import { Icon } from '../../components/icon';
import { useLocale } from '../../state/locale_context';
import { useTick } from '../../state/tick_context';
import { spacing, typography } from '../../theme/tokens';

export function NoteCardFooter({ note }) {
    const { t } = useTranslation();
    const { formatDateTime } = useLocale();
    const noteTime = useTick((now) => note.noteTime !== null && formatDateTime(note.noteTime, now));

    return (
        <View style={styles.footer}>
            {noteTime && <Caption numberOfLines={2}>{noteTime}</Caption>}
            {note.repeat !== 'none' && (
                <View role="img" aria-label={t(`notes.repeats.${note.repeat}`)}>
                    <Icon name="repeat" size="xs" color="textMuted" />
                </View>
            )}
            {note.accountCount > 1 && (
                <View role="img" aria-label={t('accounts.count', { count: note.accountCount })}>
                    <Caption icon="link-variant">{note.accountCount}</Caption>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.xs,
        minHeight: typography.caption.lineHeight,
    },
});
