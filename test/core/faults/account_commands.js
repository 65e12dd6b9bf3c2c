import fc from 'fast-check';

import { deleteAccount, saveAccount } from '../../../core/accounts/accounts';
import { deleteGroup, saveGroup } from '../../../core/accounts/groups';
import { accountIds, groupIds, names, secrets } from './arbitraries';
import { deleteModelNote } from './model';

export const ACCOUNT_COMMANDS = {
    saveGroup: {
        weight: 2,
        input: { id: groupIds, name: names },
        run: ({ core }, group) => saveGroup(core, group),
        getError({ vault }, { id, name }) {
            const isDuplicate = Object.values(vault.groups).some(
                (group) => group.id !== id && group.name.toLowerCase() === name.toLowerCase(),
            );
            return isDuplicate ? 'invalidInput' : null;
        },
        apply({ vault }, { id, name }) {
            vault.groups[id] = { id, name };
        },
    },

    deleteGroup: {
        weight: 1,
        input: { id: groupIds },
        run: ({ core }, { id }) => deleteGroup(core, id),
        apply({ vault }, { id }) {
            delete vault.groups[id];
            for (const account of Object.values(vault.accounts)) {
                if (account.groupId === id) {
                    account.groupId = null;
                }
            }
        },
    },

    saveAccount: {
        weight: 8,
        input: {
            id: accountIds,
            name: names,
            groupId: fc.option(groupIds),
            password: fc.oneof(fc.constant(undefined), secrets),
        },
        run: ({ core }, account) => saveAccount(core, account),
        getError({ drafts, isUnlocked }, { id, password }) {
            const needsKey = password !== undefined || id in drafts;
            return needsKey && !isUnlocked ? 'locked' : null;
        },
        apply({ vault, drafts }, { id, name, groupId, password }) {
            delete drafts[id];
            vault.accounts[id] = {
                id,
                name,
                groupId: groupId in vault.groups ? groupId : null,
                password: password ?? vault.accounts[id]?.password ?? '',
            };
        },
    },

    deleteAccount: {
        weight: 2,
        input: { id: accountIds },
        run: ({ core }, { id }) => deleteAccount(core, id),
        getError: ({ isUnlocked }) => (isUnlocked ? null : 'locked'),
        apply(model, { id }) {
            delete model.vault.accounts[id];
            delete model.drafts[id];
            for (const note of Object.values(model.vault.notes)) {
                note.accountIds = note.accountIds.filter((accountId) => accountId !== id);
                if (note.accountIds.length === 0) {
                    deleteModelNote(model, note.id);
                }
            }
        },
    },
};
