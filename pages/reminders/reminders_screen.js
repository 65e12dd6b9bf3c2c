import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { CardSegment } from '../../components/card_segment';
import { EmptyState } from '../../components/empty_state';
import { createSectionItems, createSegmentItems } from '../../components/list_items';
import { Screen } from '../../components/screen';
import { TabHeader } from '../../components/tab_header';
import { VirtualList } from '../../components/virtual_list';
import { DAY_MS } from '../../core/reminders/durations';
import { listReminders } from '../../core/reminders/reminders';
import { useTick } from '../../state/tick_context';
import { usePagedQuery } from '../../state/use_query';
import { LockButton } from '../unlock/lock_button';
import { NextReminderCard } from './next_reminder_card';
import { NotificationBanner } from './notification_banner';
import { RecentlyDueCard } from './recently_due_card';
import { ReminderRow } from './reminder_row';

const WEEK_MS = 7 * DAY_MS;

const RENDERERS = {
    next: ({ note, followsRows }) => <NextReminderCard note={note} hasTopMargin={followsRows} />,
    reminder: ({ record, segment }) => (
        <CardSegment {...segment}>
            <ReminderRow note={record} />
        </CardSegment>
    ),
};

function countDueBy(notes, instant) {
    return notes.filter((note) => note.nextRemindAt <= instant).length;
}

function createItems(t, notes, { overdueCount, dueInWeekCount }) {
    const nextNote = notes[overdueCount];
    const weekStart = overdueCount + 1;
    const laterStart = Math.max(weekStart, dueInWeekCount);
    return [
        ...createSegmentItems('reminder', notes.slice(0, overdueCount)),
        ...(nextNote
            ? [{ type: 'next', key: 'next', note: nextNote, followsRows: overdueCount > 0 }]
            : []),
        ...createSectionItems(
            { label: t('reminders.nextWeek') },
            'reminder',
            notes.slice(weekStart, laterStart),
        ),
        ...createSectionItems({ label: t('reminders.later') }, 'reminder', notes.slice(laterStart)),
    ];
}

export function RemindersScreen({ navigation }) {
    const { t } = useTranslation();
    const { rows: notes, loadMore } = usePagedQuery(listReminders);
    const overdueCount = useTick((now) => countDueBy(notes, now));
    const dueInWeekCount = useTick((now) => countDueBy(notes, now + WEEK_MS));

    return (
        <Screen>
            <TabHeader title={t('reminders.title')}>
                <LockButton />
            </TabHeader>
            {notes.length === 0 ? (
                <EmptyState
                    icon="bell-outline"
                    title={t('reminders.empty.title')}
                    message={t('reminders.empty.message')}
                >
                    <Button
                        label={t('reminders.empty.action')}
                        onPress={() => navigation.navigate('Accounts')}
                    />
                </EmptyState>
            ) : (
                <VirtualList
                    items={createItems(t, notes, { overdueCount, dueInWeekCount })}
                    renderers={RENDERERS}
                    onEndReached={loadMore}
                    ListHeaderComponent={
                        <>
                            <NotificationBanner />
                            <RecentlyDueCard />
                        </>
                    }
                />
            )}
        </Screen>
    );
}
