import fc from 'fast-check';

import { readBackupFile } from '../../../core/backup/backup_file';
import { confirmBackup } from '../../../core/backup/backup_status';
import { createBackup } from '../../../core/backup/create_backup';
import { restoreBackup } from '../../../core/backup/restore_backup';
import { changeMasterPassword } from '../../../core/vault/change_password';
import { discardDraft } from '../../../core/vault/drafts';
import { lockVault } from '../../../core/vault/session';
import { unlockVault } from '../../../core/vault/unlock';
import { addDraft } from '../../support/records';
import { accountIds, masterPasswords, noteIds, secrets } from './arbitraries';

const recordIds = fc.oneof(accountIds, noteIds);
const backupSlots = fc.nat(1);
/** Null stands for the correct password. */
const guesses = fc.oneof(fc.constant(null), fc.constant(null), masterPasswords);

function getGuessError(vault, guess) {
    return guess === null || guess === vault.password ? null : 'wrongPassword';
}

export const VAULT_COMMANDS = {
    saveDraft: {
        weight: 3,
        input: { id: recordIds, text: secrets },
        run: ({ core }, { id, text }) =>
            addDraft(core, { id, kind: id.split('-')[0], form: { text } }),
        getError: ({ isUnlocked }) => (isUnlocked ? null : 'locked'),
        apply({ drafts }, { id, text }) {
            drafts[id] = { id, form: { text } };
        },
    },

    discardDraft: {
        weight: 2,
        input: { id: recordIds },
        run: ({ core }, { id }) => discardDraft(core, id),
        getError: ({ drafts, isUnlocked }, { id }) =>
            id in drafts && !isUnlocked ? 'locked' : null,
        apply({ drafts }, { id }) {
            delete drafts[id];
        },
    },

    lock: {
        weight: 1,
        input: {},
        run: ({ core }) => lockVault(core),
        apply(model) {
            model.isUnlocked = false;
        },
    },

    unlock: {
        weight: 14,
        input: { guess: guesses },
        run: ({ core }, { guess }, { vault }) => unlockVault(core, guess ?? vault.password),
        getError: ({ vault }, { guess }) => getGuessError(vault, guess),
        apply(model) {
            model.isUnlocked = true;
        },
    },

    changePassword: {
        weight: 3,
        input: { guess: guesses, password: masterPasswords },
        run: ({ core }, { guess, password }, { vault }) =>
            changeMasterPassword(core, {
                currentPassword: guess ?? vault.password,
                password,
                confirmation: password,
            }),
        getError: ({ vault }, { guess }) => getGuessError(vault, guess),
        apply(model, { password }) {
            model.vault.password = password;
            model.isUnlocked = true;
        },
    },

    createBackup: {
        weight: 4,
        input: { slot: backupSlots },
        async run({ core, backups }, { slot }) {
            const backup = await createBackup(core);
            confirmBackup(core, backup);
            backups[slot] = await readBackupFile(core, backup.file);
        },
        getError: ({ isUnlocked }) => (isUnlocked ? null : 'locked'),
        apply({ backups, vault }, { slot }) {
            backups[slot] = structuredClone(vault);
        },
    },

    restoreBackup: {
        weight: 3,
        input: { slot: backupSlots, guess: guesses },
        canRun: ({ backups }, { slot }) => slot in backups,
        run: ({ core, backups }, { slot, guess }, model) =>
            restoreBackup(core, {
                backup: backups[slot],
                password: guess ?? model.backups[slot].password,
            }),
        getError: ({ backups }, { slot, guess }) => getGuessError(backups[slot], guess),
        apply(model, { slot }) {
            model.vault = structuredClone(model.backups[slot]);
            model.drafts = {};
            model.isUnlocked = true;
        },
    },
};
