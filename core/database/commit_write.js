import { CoreError } from '../errors';
import { getSetting, writeSettingRow } from '../settings/setting_rows';

/** What a write changed. `vault` means that all data was created, restored or erased. */
export const TOPICS = {
    accounts: 'accounts',
    drafts: 'drafts',
    notes: 'notes',
    preferences: 'preferences',
    reminders: 'reminders',
    settings: 'settings',
    todos: 'todos',
    vault: 'vault',
    widgets: 'widgets',
};

export const BACKED_UP_TOPICS = [TOPICS.accounts, TOPICS.notes, TOPICS.todos];

function recordChangeSinceBackup(core) {
    if (getSetting(core, 'firstChangeSinceBackupAt') === null) {
        writeSettingRow(core, 'firstChangeSinceBackupAt', core.clock.getNow());
    }
}

/**
 * Runs `task` in one transaction, then emits `topics` on `core.changes`. On any failure it rolls
 * back, and throws the task's CoreError or `writeFailed`. `onCommit` updates in-memory state that
 * must match the committed rows before any subscriber runs.
 */
export function commitWrite(core, topics, task, { onCommit } = {}) {
    try {
        core.db.runTransaction(() => {
            task();
            if (topics.some((topic) => BACKED_UP_TOPICS.includes(topic))) {
                recordChangeSinceBackup(core);
            }
        });
    } catch (cause) {
        throw cause instanceof CoreError
            ? cause
            : new CoreError('writeFailed', `Failed to write [${topics.join(', ')}]`, { cause });
    }
    onCommit?.();
    core.changes.emit(topics);
}

/** For derived data that is written again later: a full disk must not block what triggered it. */
export function tryCommitWrite(core, topics, task) {
    try {
        commitWrite(core, topics, task);
    } catch (error) {
        core.crashReports.recordError(error);
    }
}

export function subscribeToTopics(core, topics, listener) {
    return core.changes.subscribe((changedTopics) => {
        if (changedTopics.some((topic) => topics.includes(topic))) {
            listener();
        }
    });
}
