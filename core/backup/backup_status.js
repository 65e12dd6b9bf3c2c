import { BACKED_UP_TOPICS, commitWrite, subscribeToTopics, TOPICS } from '../database/commit_write';
import { DAY_MS } from '../reminders/durations';
import { deleteSettingRow, getSetting, writeSettingRow } from '../settings/setting_rows';
import { saveSetting } from '../settings/settings';

const BANNER_DELAY_MS = 14 * DAY_MS;
const DATA_TOPICS = [...BACKED_UP_TOPICS, TOPICS.vault];

export function countRecords(core) {
    return core.db.getFirst(
        `SELECT (SELECT count(*) FROM Account) AS accounts, (SELECT count(*) FROM Note) AS notes,
                (SELECT count(*) FROM TodoItem) AS todos`,
    );
}

/** Returns a function that gives the time of the first data change after this call, or null. */
export function trackFirstChange(core) {
    let firstChangeAt = null;
    const unsubscribe = subscribeToTopics(core, DATA_TOPICS, () => {
        firstChangeAt = core.clock.getNow();
        unsubscribe();
    });
    return () => firstChangeAt;
}

/** `firstChangeAt` is null if the backup holds the current data. Call inside a transaction. */
export function writeBackupStatus(core, { exportedAt, firstChangeAt }) {
    writeSettingRow(core, 'lastBackupAt', exportedAt);
    writeSettingRow(core, 'firstChangeSinceBackupAt', firstChangeAt);
    deleteSettingRow(core, 'backupBannerDismissedAt');
}

/** Records that the owner kept the file of `createBackup`. */
export function confirmBackup(core, { exportedAt, getFirstChangeAt }) {
    commitWrite(core, [TOPICS.settings], () => {
        writeBackupStatus(core, { exportedAt, firstChangeAt: getFirstChangeAt() });
    });
}

/** Returns the time from which the banner shows, or null while every change is backed up. */
export function getBackupBannerDueAt(core) {
    const firstChangeAt = getSetting(core, 'firstChangeSinceBackupAt');
    if (firstChangeAt === null) {
        return null;
    }
    return (getSetting(core, 'backupBannerDismissedAt') ?? firstChangeAt) + BANNER_DELAY_MS;
}

export function dismissBackupBanner(core) {
    saveSetting(core, 'backupBannerDismissedAt', core.clock.getNow());
}
