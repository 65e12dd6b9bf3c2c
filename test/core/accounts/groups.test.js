import { listAccountSections } from '../../../core/accounts/account_lists';
import { deleteGroup, listGroups, saveGroup } from '../../../core/accounts/groups';
import { captureError } from '../../support/errors';
import { addAccount, addGroup } from '../../support/records';
import { createTestVault } from '../../support/test_core';

let core;

beforeEach(async () => {
    core = await createTestVault();
});

test('lists groups in creation order with their account counts', () => {
    addAccount(core, { groupId: addGroup(core, 'Work') });
    addGroup(core, 'Family');

    expect(listGroups(core)).toMatchObject([
        { name: 'Work', accountCount: 1 },
        { name: 'Family', accountCount: 0 },
    ]);
});

test('filters groups by a query', () => {
    addGroup(core, 'Work');
    addGroup(core, 'Family');

    expect(listGroups(core, { query: 'FAM' })).toMatchObject([{ name: 'Family' }]);
});

test('keeps the position of a renamed group', () => {
    const id = addGroup(core, 'Work');
    addGroup(core, 'Family');

    saveGroup(core, { id, name: 'Office' });

    expect(listGroups(core)).toMatchObject([{ name: 'Office' }, { name: 'Family' }]);
});

test('renames a group to another case of its own name', () => {
    saveGroup(core, { id: addGroup(core, 'work'), name: 'Work' });

    expect(listGroups(core)).toMatchObject([{ name: 'Work' }]);
});

test.each([
    ['Work', ' WORK '],
    ['Work', 'Ｗｏｒｋ'],
    ['Caf\u00e9', 'CAFE\u0301'],
    ['Работа', 'РАБОТА'],
    ['οδος', 'ΟΔΟΣ'],
])('with a group %j, rejects %j as a duplicate', (existingName, name) => {
    addGroup(core, existingName);

    expect(captureError(() => addGroup(core, name)).fieldErrors).toEqual({
        name: { code: 'duplicateGroup' },
    });
});

test.each([
    ['blank', ' \n', { code: 'required' }],
    ['41 characters long', 'a'.repeat(41), { code: 'tooLong', maxLength: 40 }],
])('rejects a name that is %s', (_, name, expectedError) => {
    expect(captureError(() => addGroup(core, name)).fieldErrors).toEqual({ name: expectedError });
});

test('moves the accounts of a deleted group to Ungrouped', () => {
    const groupId = addGroup(core, 'Work');
    addAccount(core, { name: 'Mail', groupId });
    addAccount(core, { name: 'VPN', groupId });

    deleteGroup(core, groupId);

    expect(listAccountSections(core, { limit: 50 })).toMatchObject([
        { id: null, accounts: [{ name: 'Mail' }, { name: 'VPN' }] },
    ]);
});
