import {
    listAccountSections,
    searchAccounts,
    searchAccountsWithPassword,
} from '../../../core/accounts/account_lists';
import { getAccount, listExclusiveNotes } from '../../../core/accounts/accounts';
import { listAccountNotes, searchNotes } from '../../../core/notes/note_lists';
import { getNote } from '../../../core/notes/notes';
import { listRecentlyDue } from '../../../core/reminders/recently_due';
import {
    advanceRepeats,
    hasReminderDueBetween,
    listReminders,
} from '../../../core/reminders/reminders';
import { explainQueries } from '../../support/database_inspection';
import { addAccount, addNote, editNote } from '../../support/records';
import { createTestVault } from '../../support/test_core';

const PAGE = { query: 'a', limit: 50 };
const LARGE_TABLE_SCAN = /^SCAN (Account|Note|AccountNote|link)\b/;

let vaultCore;
let accountId;
let noteId;

beforeAll(async () => {
    vaultCore = await createTestVault();
    accountId = addAccount(vaultCore);
    noteId = addNote(vaultCore, { accountIds: [accountId] });
});

test.each([
    ['getAccount', (core) => getAccount(core, accountId)],
    ['getNote', (core) => getNote(core, noteId)],
    ['saveNote', (core) => editNote(core, noteId, { content: '4821' })],
    ['listAccountSections', (core) => listAccountSections(core, PAGE)],
    ['listAccountNotes', (core) => listAccountNotes(core, { accountId, limit: 50 })],
    ['listExclusiveNotes', (core) => listExclusiveNotes(core, accountId)],
    ['listReminders', (core) => listReminders(core, PAGE)],
    ['listRecentlyDue', (core) => listRecentlyDue(core, PAGE)],
    ['advanceRepeats', (core) => advanceRepeats(core, core.clock.getNow())],
    ['hasReminderDueBetween', (core) => hasReminderDueBetween(core, 0, 1000)],
])('%s scans no large table', (_, runQuery) => {
    const steps = explainQueries(vaultCore, runQuery);

    expect(steps).not.toEqual([]);
    expect(steps.filter((step) => LARGE_TABLE_SCAN.test(step.detail))).toEqual([]);
});

test.each(
    Object.entries({
        searchAccounts,
        searchAccountsWithPassword,
        searchNotes,
        listReminders,
        listRecentlyDue,
    }),
)('%s reads its page in index order, without a sort', (_, listPage) => {
    const steps = explainQueries(vaultCore, (core) => listPage(core, PAGE));
    const outerSteps = steps.filter((step) => step.parent === 0);

    expect(outerSteps).not.toEqual([]);
    expect(outerSteps.filter((step) => step.detail.includes('TEMP B-TREE'))).toEqual([]);
});

test('listAccountSections reads each section from the group index', () => {
    const steps = explainQueries(vaultCore, (core) => listAccountSections(core, PAGE));

    expect(steps.map((step) => step.detail)).toContain(
        'SEARCH Account USING INDEX AccountByGroup (groupId=?)',
    );
});
