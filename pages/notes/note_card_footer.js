import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/caption';
import { Icon } from '../../components/icon';
import { capitalizeFirstLetter } from '../../core/text';
import { useLocale } from '../../state/locale_context';
import { useTick } from '../../state/tick_context';
import { spacing, typography } from '../../theme/tokens';

export function NoteCardFooter({ note }) {
    const { t } = useTranslation();
    const { formatDay, formatTime } = useLocale();
    const day = useTick(
        (now) => note.noteTime !== null && capitalizeFirstLetter(formatDay(note.noteTime, now)),
    );

    // A narrow card wraps after the day, so that the time stays whole beside its icons.
    return (
        <View style={styles.footer}>
            {day && <Caption>{t('time.dayBeforeTime', { day })}</Caption>}
            <View style={styles.details}>
                {day && <Caption>{formatTime(note.noteTime)}</Caption>}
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
    details: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
