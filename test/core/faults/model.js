import { MASTER_PASSWORD } from '../../../dev/test_logins';

/** What the app should hold, in plaintext. Collections other than `todos` are keyed by id. */
export function createModel() {
    return {
        /** All that a backup holds and a restore replaces. */
        vault: {
            password: MASTER_PASSWORD,
            preferences: { language: 'system', autoLockMin: 1 },
            groups: {},
            accounts: {},
            notes: {},
            todos: [],
        },
        /** A copy of `vault` for each backup slot. */
        backups: {},
        drafts: {},
        isUnlocked: true,
        timeZone: 'UTC',
        widgetNoteId: null,
    };
}

export function deleteModelNote(model, id) {
    delete model.vault.notes[id];
    delete model.drafts[id];
}

export function listRemindingNotes(model) {
    return Object.values(model.vault.notes).filter((note) => note.remind);
}
