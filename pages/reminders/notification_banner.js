import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/banner';
import {
    reconcileNotifications,
    requestNotificationPermission,
} from '../../core/reminders/notifications';
import { useCore } from '../../state/core_context';
import { useRunCommand } from '../../state/use_action';
import { spacing } from '../../theme/tokens';

// In order of severity: the banner shows the first that applies.
const PROBLEMS = [
    {
        name: 'denied',
        icon: 'bell-off-outline',
        isPresent: (status) => status.permission === 'denied',
        resolveProblem: (core) => core.scheduler.openSettings(),
    },
    {
        name: 'undetermined',
        icon: 'bell-off-outline',
        isPresent: (status) => status.permission === 'undetermined',
        resolveProblem: requestNotificationPermission,
    },
    {
        name: 'failed',
        icon: 'bell-alert-outline',
        isPresent: (status) => status.hasFailed,
        resolveProblem: reconcileNotifications,
    },
    {
        name: 'inexact',
        icon: 'clock-alert-outline',
        isPresent: (status) => !status.canScheduleExactAlarms,
        resolveProblem: (core) => core.scheduler.openExactAlarmSettings(),
    },
];

export function NotificationBanner() {
    const { t } = useTranslation();
    const core = useCore();
    const runCommand = useRunCommand();
    const problem = useStore(core.notificationStore, (status) =>
        PROBLEMS.find(({ isPresent }) => isPresent(status)),
    );

    if (!problem) {
        return null;
    }
    return (
        <Banner
            icon={problem.icon}
            message={t(`reminders.problems.${problem.name}.message`)}
            action={{
                label: t(`reminders.problems.${problem.name}.action`),
                onPress: () => runCommand(() => problem.resolveProblem(core)),
            }}
            style={styles.banner}
        />
    );
}

const styles = StyleSheet.create({
    banner: { marginBottom: spacing.md },
});
