import { createStore } from 'zustand/vanilla';

import { createCoalescingQueue } from './coalescing_queue';
import { openDatabase } from './database/open_database';
import { createEmitter } from './emitter';
import { resolveLocale } from './settings/language';
import { getVaultPreferences, readPreferenceCopy } from './settings/preferences';
import { getSetting } from './settings/setting_rows';

/**
 * Returns `core`, the first argument of every core function: the adapters, the connection and
 * the in-memory state. Throws `databaseTooNew` or `databaseUnreadable`.
 */
export async function openCore(adapters) {
    const db = openDatabase(adapters.database);
    const preferences = getVaultPreferences(db) ?? (await readPreferenceCopy(adapters));
    const { recordError } = adapters.crashReports;

    return {
        ...adapters,
        db,

        /** Emits the changed TOPICS after each commit. */
        changes: createEmitter(recordError),
        /** Emits before a lock and on leaving the foreground, so that editors store drafts. */
        draftRequests: createEmitter(recordError),
        /** Emits when the app returns to the foreground. */
        resumes: createEmitter(recordError),

        sessionStore: createStore(() => ({ key: null, lockCount: 0, isCovered: false })),
        lockoutStore: createStore(() => getSetting({ db }, 'lockout')),
        preferenceStore: createStore(() => preferences),
        localeStore: createStore(() => resolveLocale(adapters.locale, preferences.language)),
        notificationStore: createStore(() => ({
            permission: 'granted',
            canScheduleExactAlarms: true,
            hasFailed: false,
        })),
        notificationQueue: createCoalescingQueue(),
        widgetQueue: createCoalescingQueue(),
    };
}
