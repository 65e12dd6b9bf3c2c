import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { getOccurrenceAfter, listOccurrences } from '../../core/reminders/recurrence';
import { useLocale } from '../../state/locale_context';
import { useTick } from '../../state/tick_context';
import { createStylesHook } from '../../theme/theme_context';
import { spacing } from '../../theme/tokens';

/** The schedule card's last row: what comes next, or that the reminder's time has passed. */
export function ScheduleSummary({ schedule }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { formatCountdown, formatDay, formatTime } = useLocale();
    const nextAt = useTick((now) => getOccurrenceAfter(schedule, now));

    function describeUpcoming(now) {
        const first = formatDay(nextAt, now);
        if (schedule.repeat === 'none') {
            return t('notes.schedule.once', { day: first, time: formatTime(nextAt) });
        }
        const [second, third] = listOccurrences(schedule, nextAt, 2).map((instant) =>
            formatDay(instant, now),
        );
        return t('notes.schedule.upcoming', { first, second, third });
    }

    const description = useTick((now) => nextAt !== null && describeUpcoming(now));
    const countdown = useTick((now) => nextAt !== null && formatCountdown(nextAt, now));

    if (!schedule.remind && schedule.repeat === 'none') {
        return null;
    }
    if (nextAt === null) {
        return (
            <View style={[styles.summary, styles.past]}>
                <AppText role="alert" variant="detail" color="warning" style={styles.description}>
                    {t('notes.schedule.past')}
                </AppText>
            </View>
        );
    }
    return (
        <View style={styles.summary}>
            <AppText variant="detail" color="accent" style={styles.description}>
                {description}
            </AppText>
            <AppText variant="badge" color="accent">
                {countdown}
            </AppText>
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    summary: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        backgroundColor: colors.accentContainer,
    },
    past: { backgroundColor: colors.warningContainer },
    description: { flex: 1, minWidth: '55%' },
}));
