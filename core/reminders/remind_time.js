import { getSetting, writeSettingRow } from '../settings/setting_rows';
import { getNextOccurrence } from './recurrence';

// A repeat's `nextRemindAt` skips occurrences once the clock is set back past the time at which it
// was computed. `repeatsComputedAt` is the latest such time, or null if unknown, as after a restore.

/** Whether every repeat must be computed again, and not only those that are due. */
export function needsRepeatRecomputation(core, now) {
    const computedAt = getSetting(core, 'repeatsComputedAt');
    return computedAt === null || now < computedAt;
}

/** Returns the `nextRemindAt` to store for `note`. Call inside the transaction that stores it. */
export function computeNextRemindAt(core, note) {
    if (!note.remind) {
        return null;
    }
    const now = core.clock.getNow();
    if (note.repeat !== 'none' && !needsRepeatRecomputation(core, now)) {
        writeSettingRow(core, 'repeatsComputedAt', now);
    }
    return getNextOccurrence(note, now);
}
