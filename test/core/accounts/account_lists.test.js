import {
    listAccountsByIds,
    listAccountSections,
    searchAccounts,
    searchAccountsWithPassword,
} from '../../../core/accounts/account_lists';
import { saveAccount } from '../../../core/accounts/accounts';
import { searchNames } from '../../../core/accounts/name_search';
import { HOUR_MS } from '../../../core/reminders/durations';
import { addAccount, addGroup, addNote, addReminder } from '../../support/records';
import { createTestVault } from '../../support/test_core';

let core;

beforeEach(async () => {
    core = await createTestVault();
});

function searchAccountNames(query) {
    return searchAccounts(core, { query, limit: 50 }).map((account) => account.name);
}

describe('listAccountSections', () => {
    test('omits empty groups and puts the ungrouped section last', () => {
        addAccount(core, { name: 'Bank' });
        addGroup(core, 'Empty');
        addAccount(core, { name: 'Mail', groupId: addGroup(core, 'Work') });

        expect(listAccountSections(core, { limit: 50 })).toMatchObject([
            { name: 'Work', accounts: [{ name: 'Mail' }] },
            { name: null, accounts: [{ name: 'Bank' }] },
        ]);
    });

    test('applies the limit across sections and keeps their full counts', () => {
        addAccount(core, { name: 'Mail', groupId: addGroup(core, 'Work') });
        addAccount(core, { name: 'Shop' });
        addAccount(core, { name: 'Bank' });

        expect(listAccountSections(core, { limit: 2 })).toMatchObject([
            { accountCount: 1, accounts: [{ name: 'Mail' }] },
            { accountCount: 2, accounts: [{ name: 'Bank' }] },
        ]);
    });

    test('gives each account its note count and earliest reminder', () => {
        const accountIds = [addAccount(core)];
        addNote(core, { accountIds });
        addReminder(core, { accountIds, dueInMs: 5 * HOUR_MS });
        addReminder(core, { accountIds, dueInMs: 2 * HOUR_MS });

        expect(listAccountSections(core, { limit: 50 })[0].accounts).toMatchObject([
            { noteCount: 3, nextRemindAt: Date.parse('2027-01-08T11:41Z') },
        ]);
    });
});

describe('searchAccounts', () => {
    const NAMES = [
        '青山銀行',
        '海風電信',
        'Bank',
        '100% Fund',
        'a_b',
        "O'Neil",
        '"Q"',
        'c\\d',
        '{{x}}',
        'Caf\u00e9',
        'ΚΟΣΜΟΣ',
        'ＶＰＮ',
    ];

    test.each([
        ['銀', '青山銀行'],
        [' BANK ', 'Bank'],
        ['ｂａｎｋ', 'Bank'],
        ['bank\0', 'Bank'],
        ['vpn', 'ＶＰＮ'],
        ['cafe\u0301', 'Caf\u00e9'],
        ['ΚΟΣ', 'ΚΟΣΜΟΣ'],
        ['%', '100% Fund'],
        ['100', '100% Fund'],
        ['_', 'a_b'],
        ["'", "O'Neil"],
        ['"', '"Q"'],
        ['\\', 'c\\d'],
        ['{{x}}', '{{x}}'],
    ])('the query %j finds only %j', (query, expectedName) => {
        NAMES.forEach((name) => addAccount(core, { name }));

        expect(searchAccountNames(query)).toEqual([expectedName]);
    });

    test('finds a renamed account by its new name only', () => {
        saveAccount(core, { id: addAccount(core, { name: 'Bank' }), name: 'Mail' });

        expect(searchAccountNames('bank')).toEqual([]);
        expect(searchAccountNames('mail')).toEqual(['Mail']);
    });
});

test('searchAccountsWithPassword lists the matches that have a password', () => {
    const id = addAccount(core, { name: 'Bank 1', password: 'p@ss' });
    addAccount(core, { name: 'Bank 2', password: '' });
    addAccount(core, { name: 'Mail', password: 'p@ss' });

    expect(searchAccountsWithPassword(core, { query: 'bank', limit: 50 })).toEqual([
        { id, name: 'Bank 1' },
    ]);
});

test('listAccountsByIds skips repeated and missing ids', () => {
    const id = addAccount(core);

    expect(listAccountsByIds(core, [id, 'missing', id])).toEqual([{ id, name: 'Bank' }]);
});

test.each([
    [1, []],
    [2, [{ name: 'Bank PIN' }]],
])('searchNames fills a limit of %i with accounts before notes', (limit, expectedNotes) => {
    addNote(core, { name: 'Bank PIN', accountIds: [addAccount(core, { name: 'Bank' })] });

    expect(searchNames(core, { query: 'bank', limit })).toMatchObject({
        accounts: [{ name: 'Bank' }],
        notes: expectedNotes,
    });
});
