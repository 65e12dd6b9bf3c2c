import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import { syncAccountOrder } from '../accounts/account_order';
import { commitWrite, TOPICS } from '../database/commit_write';
import { parseInput } from '../validation';
import { LANGUAGE_PREFERENCES, resolveLocale } from './language';

export const AUTO_LOCK_MINUTES = [1, 5, 15];

const DEFAULT_PREFERENCES = { language: 'system', autoLockMin: 1 };

const preferencesSchema = z.object({
    language: z.enum(LANGUAGE_PREFERENCES),
    autoLockMin: z.literal(AUTO_LOCK_MINUTES),
});

/** Reads the copy that is available without a vault or a working database. */
export async function readPreferenceCopy(adapters) {
    const stored = await adapters.preferences.read().catch(adapters.crashReports.recordError);
    return preferencesSchema.safeParse(stored).data ?? DEFAULT_PREFERENCES;
}

export function getVaultPreferences(db) {
    return db.getFirst('SELECT language, autoLockMin FROM Vault');
}

/** Reads the device's language, zone and clock format again, and sorts accounts to match. */
export function refreshLocale(core) {
    const locale = resolveLocale(core.locale, core.preferenceStore.getState().language);
    if (!shallow(locale, core.localeStore.getState())) {
        core.localeStore.setState(locale);
    }
    // Also with an unchanged locale, to retry a sort that could not be written.
    syncAccountOrder(core);
}

/** Saves `language` or `autoLockMin`. The Vault row is authoritative, and applies at once. */
export async function savePreferences(core, changes) {
    const preferences = parseInput(preferencesSchema, {
        ...core.preferenceStore.getState(),
        ...changes,
    });
    commitWrite(core, [TOPICS.preferences], () => {
        core.db.run('UPDATE Vault SET language = ?, autoLockMin = ?', [
            preferences.language,
            preferences.autoLockMin,
        ]);
    });
    await applyPreferences(core, preferences);
}

/** Applies values already committed to the Vault row, and updates their copy. Never rejects. */
export async function applyPreferences(core, preferences) {
    core.preferenceStore.setState(preferences);
    refreshLocale(core);
    await core.preferences.write(preferences).catch(core.crashReports.recordError);
}
