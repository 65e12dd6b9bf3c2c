import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { BrandBackdrop } from '../../components/brand_backdrop';
import { Caption } from '../../components/caption';
import { Touchable } from '../../components/touchable';
import { useLocale } from '../../state/locale_context';
import { useTick } from '../../state/tick_context';
import { radii, spacing } from '../../theme/tokens';
import { describeAccounts } from '../notes/describe_accounts';
import { CountdownBlocks } from './countdown_blocks';
import { ReminderMenu } from './reminder_menu';
import { TimeMonitor } from './time_monitor';

const CIRCLE_RADII = [130, 195, 265];

export function NextReminderCard({ note, hasTopMargin }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDateTime } = useLocale();
    const dueTime = useTick((now) => formatDateTime(note.nextRemindAt, now));
    const details = [
        describeAccounts(note),
        dueTime,
        note.repeat !== 'none' && t(`notes.repeats.${note.repeat}`),
    ];

    return (
        <View style={[styles.card, hasTopMargin && styles.topMargin]}>
            <BrandBackdrop circleRadii={CIRCLE_RADII} />
            <Touchable
                onPress={() => navigation.navigate('NoteEdit', { noteId: note.id })}
                style={styles.body}
            >
                <View style={styles.header}>
                    <Caption color="onBrandMuted">{t('reminders.upNext')}</Caption>
                    <TimeMonitor tone="brand" dueAt={note.nextRemindAt} />
                </View>
                <AppText variant="heading" color="onPrimary" numberOfLines={2}>
                    {note.name}
                </AppText>
                <Caption color="onBrandMuted" numberOfLines={0}>
                    {details.filter(Boolean).join(' · ')}
                </Caption>
                <CountdownBlocks dueAt={note.nextRemindAt} />
            </Touchable>
            <View style={styles.menu}>
                <ReminderMenu note={note} color="onPrimary" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { overflow: 'hidden', borderRadius: radii.hero },
    topMargin: { marginTop: spacing.md },
    body: { gap: spacing.xxs, padding: spacing.lg, paddingTop: spacing.md },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
        paddingRight: spacing.xxl,
    },
    menu: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
