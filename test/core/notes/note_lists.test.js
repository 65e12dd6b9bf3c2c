import { listAccountNotes, listNotesByIds, searchNotes } from '../../../core/notes/note_lists';
import { addAccount, addNote, editNote } from '../../support/records';
import { createTestVault } from '../../support/test_core';

let core;
let accountId;

beforeEach(async () => {
    core = await createTestVault();
    accountId = addAccount(core, { name: 'Mail' });
});

function addNotes(...names) {
    return names.map((name) => addNote(core, { name, accountIds: [accountId] }));
}

function getNames(notes) {
    return notes.map((note) => note.name);
}

test('listAccountNotes returns the newest notes, whichever was edited last', () => {
    const [firstId] = addNotes('First', 'Second', 'Third');
    core.clock.advance(1000);

    editNote(core, firstId, { color: 'rose' });

    expect(getNames(listAccountNotes(core, { accountId, limit: 2 }))).toEqual(['Third', 'Second']);
});

test('listNotesByIds returns the existing notes in the order of the ids', () => {
    const [firstId, secondId] = addNotes('First', 'Second');

    expect(getNames(listNotesByIds(core, [secondId, 'missing', firstId]))).toEqual([
        'Second',
        'First',
    ]);
});

test('a summary names the account that sorts first', () => {
    const id = addNote(core, { accountIds: [accountId, addAccount(core, { name: 'Bank' })] });

    expect(listNotesByIds(core, [id])).toMatchObject([{ accountName: 'Bank', accountCount: 2 }]);
});

describe('searchNotes', () => {
    test('returns the last edited match first', () => {
        const [cardId] = addNotes('Card PIN', 'SIM PIN', 'Address');
        core.clock.advance(1000);

        editNote(core, cardId, { color: 'rose' });

        expect(getNames(searchNotes(core, { query: 'pin', limit: 50 }))).toEqual([
            'Card PIN',
            'SIM PIN',
        ]);
    });

    test('does not match content', () => {
        addNote(core, { content: 'passport' });

        expect(searchNotes(core, { query: 'passport', limit: 50 })).toEqual([]);
    });

    test('omits the notes linked to excludedAccountId', () => {
        const otherId = addAccount(core);
        addNote(core, { name: 'Shared', accountIds: [accountId, otherId] });
        addNote(core, { name: 'Other', accountIds: [otherId] });

        const notes = searchNotes(core, { query: '', limit: 50, excludedAccountId: accountId });

        expect(getNames(notes)).toEqual(['Other']);
    });
});
