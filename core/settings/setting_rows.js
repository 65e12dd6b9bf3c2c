const DEFAULT_SETTINGS = {
    appearance: 'dark',
    backupBannerDismissedAt: null,
    crashReportsEnabled: false,
    firstChangeSinceBackupAt: null,
    hideCompletedTodos: false,
    lastBackupAt: null,
    lockout: { failedAttemptCount: 0, startedAtElapsedMs: null },
    pendingWidgetPin: null,
    repeatsComputedAt: null,
    sortLanguage: 'en',
};

export function getSetting(core, name) {
    const row = core.db.getFirst('SELECT value FROM Setting WHERE name = ?', [name]);
    return row ? JSON.parse(row.value) : DEFAULT_SETTINGS[name];
}

/** Call inside a transaction. */
export function writeSettingRow(core, name, value) {
    core.db.run('INSERT OR REPLACE INTO Setting (name, value) VALUES (?, ?)', [
        name,
        JSON.stringify(value),
    ]);
}

/** Returns the setting to its default. Call inside a transaction. */
export function deleteSettingRow(core, name) {
    core.db.run('DELETE FROM Setting WHERE name = ?', [name]);
}
