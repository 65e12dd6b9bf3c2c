import { hasAccounts } from '../../../core/accounts/account_lists';
import {
    copyAccountPassword,
    deleteAccount,
    getAccount,
    listExclusiveNotes,
    readAccountPassword,
    saveAccount,
} from '../../../core/accounts/accounts';
import { deleteGroup } from '../../../core/accounts/groups';
import { getNote } from '../../../core/notes/notes';
import { lockVault } from '../../../core/vault/session';
import { dumpTables } from '../../support/database_inspection';
import { captureError } from '../../support/errors';
import { addAccount, addGroup, addNote, corruptSecret, getCiphertext } from '../../support/records';
import { createTestVault } from '../../support/test_core';

let core;

beforeEach(async () => {
    core = await createTestVault();
});

describe('saveAccount', () => {
    test('stores the name, group and password', () => {
        const groupId = addGroup(core, 'Work');

        const id = addAccount(core, { name: ' Mail ', groupId, password: 'p@ss' });

        expect(getAccount(core, id)).toEqual({
            id,
            name: 'Mail',
            groupId,
            groupName: 'Work',
            hasPassword: true,
        });
    });

    test('allows a repeated name', () => {
        addAccount(core, { name: 'Bank' });
        addAccount(core, { name: 'Bank' });

        expect(dumpTables(core).Account).toHaveLength(2);
    });

    test('creates one account when called twice with one id', () => {
        saveAccount(core, { id: 'new', name: 'Bank' });
        saveAccount(core, { id: 'new', name: 'Bank' });

        expect(dumpTables(core).Account).toHaveLength(1);
    });

    test('accepts each field at its limit in code points', () => {
        const id = addAccount(core, { name: '🏦'.repeat(60), password: '🔑'.repeat(1000) });

        expect(getAccount(core, id).name).toBe('🏦'.repeat(60));
        expect(readAccountPassword(core, id)).toBe('🔑'.repeat(1000));
    });

    test('reports each field that is over its limit', () => {
        const input = { name: 'a'.repeat(61), password: 'a'.repeat(1001) };

        expect(captureError(() => addAccount(core, input)).fieldErrors).toEqual({
            name: { code: 'tooLong', maxLength: 60 },
            password: { code: 'tooLong', maxLength: 1000 },
        });
    });

    test('removes the password when it is empty', () => {
        const id = addAccount(core, { password: 'p@ss' });

        saveAccount(core, { id, name: 'Bank', password: '' });

        expect(getAccount(core, id).hasPassword).toBe(false);
    });

    test('replaces a damaged password', () => {
        const id = addAccount(core, { password: 'p@ss' });
        corruptSecret(core, { kind: 'account', id });

        saveAccount(core, { id, name: 'Bank', password: 'replacement' });

        expect(readAccountPassword(core, id)).toBe('replacement');
    });

    test('ignores a group that was deleted', () => {
        const groupId = addGroup(core, 'Work');
        deleteGroup(core, groupId);

        expect(getAccount(core, addAccount(core, { groupId })).groupId).toBeNull();
    });

    test('renames and regroups while locked without touching the ciphertext', () => {
        const id = addAccount(core, { password: 'p@ss' });
        const expectedSecret = getCiphertext(core, { kind: 'account', id });
        lockVault(core);

        saveAccount(core, { id, name: 'Savings', groupId: addGroup(core, 'Work') });

        expect(getAccount(core, id)).toMatchObject({ name: 'Savings', groupName: 'Work' });
        expect(getCiphertext(core, { kind: 'account', id })).toEqual(expectedSecret);
    });

    test.each(['p@ss', ''])('saves nothing with the password %j while locked', (password) => {
        lockVault(core);

        expect(captureError(() => addAccount(core, { password })).code).toBe('locked');
        expect(hasAccounts(core)).toBe(false);
    });
});

describe('copyAccountPassword', () => {
    test('copies the exact password for 60 s', async () => {
        const copySecret = jest.spyOn(core.clipboard, 'copySecret');

        await copyAccountPassword(core, addAccount(core, { password: '  k9 Tz ' }));

        expect(copySecret).toHaveBeenCalledWith('  k9 Tz ', 60_000);
    });

    test('reports a clipboard failure', async () => {
        jest.spyOn(core.clipboard, 'copySecret').mockRejectedValue(new Error('Unavailable'));
        const id = addAccount(core, { password: 'p@ss' });

        await expect(copyAccountPassword(core, id)).rejects.toMatchObject({ code: 'copyFailed' });
    });

    test('needs unlock', async () => {
        const id = addAccount(core, { password: 'p@ss' });
        lockVault(core);

        await expect(copyAccountPassword(core, id)).rejects.toMatchObject({ code: 'locked' });
    });
});

describe('deleting an account', () => {
    let bankId;
    let mailId;
    let exclusiveNoteId;
    let sharedNoteId;

    beforeEach(() => {
        bankId = addAccount(core, { name: 'Bank' });
        mailId = addAccount(core, { name: 'Mail' });
        exclusiveNoteId = addNote(core, { name: 'PIN', accountIds: [bankId] });
        sharedNoteId = addNote(core, { name: 'Address', accountIds: [bankId, mailId] });
    });

    test('lists the notes that would be left with no account', () => {
        expect(listExclusiveNotes(core, bankId)).toEqual([{ id: exclusiveNoteId, name: 'PIN' }]);
    });

    test('deletes the account with its exclusive notes', () => {
        deleteAccount(core, bankId);

        expect(getAccount(core, bankId)).toBeNull();
        expect(getNote(core, exclusiveNoteId)).toBeNull();
    });

    test('keeps a shared note under its other account', () => {
        deleteAccount(core, bankId);

        expect(getNote(core, sharedNoteId).accountIds).toEqual([mailId]);
    });

    test('needs unlock', () => {
        lockVault(core);

        expect(captureError(() => deleteAccount(core, bankId)).code).toBe('locked');
    });
});
