import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { LinkButton } from '../../components/link_button';
import { clearRecentlyDue, listRecentlyDue } from '../../core/reminders/recently_due';
import { useCore } from '../../state/core_context';
import { useRunCommand } from '../../state/use_action';
import { useQuery } from '../../state/use_query';
import { spacing } from '../../theme/tokens';
import { RecentlyDueRow } from './recently_due_row';

const INITIAL_LIMIT = 3;
const LIMIT_STEP = 20;

/** Repeats that came due and have already moved on to their next occurrence. */
export function RecentlyDueCard() {
    const { t } = useTranslation();
    const core = useCore();
    const runCommand = useRunCommand();
    const [limit, setLimit] = useState(INITIAL_LIMIT);
    const { notes, totalCount } = useQuery(listRecentlyDue, { limit });
    const otherCount = totalCount - notes.length;

    if (totalCount === 0) {
        return null;
    }
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <Icon name="history" size="sm" color="warning" />
                <AppText role="heading" variant="label" color="warning" style={styles.title}>
                    {t('reminders.recentlyDue')}
                </AppText>
                <LinkButton
                    label={t('reminders.clear')}
                    onPress={() => runCommand(() => clearRecentlyDue(core))}
                />
            </View>
            {notes.map((note) => (
                <RecentlyDueRow key={note.id} note={note} />
            ))}
            {otherCount > 0 && (
                <View style={styles.header}>
                    <LinkButton
                        icon="chevron-down"
                        label={t('common.others', { otherCount })}
                        onPress={() => setLimit(limit + LIMIT_STEP)}
                    />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginBottom: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
});
