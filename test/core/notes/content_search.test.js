import { continueContentSearch, INITIAL_CONTENT_SEARCH } from '../../../core/notes/content_search';
import { deleteNote } from '../../../core/notes/notes';
import { lockVault } from '../../../core/vault/session';
import { captureError } from '../../support/errors';
import { addAccount, addNote, corruptSecret } from '../../support/records';
import { createTestVault } from '../../support/test_core';

let core;

beforeEach(async () => {
    core = await createTestVault();
});

function addNotes(contents) {
    const accountIds = [addAccount(core)];
    return contents.map((content) => addNote(core, { content, accountIds }));
}

function completeSearch(query, initialProgress = INITIAL_CONTENT_SEARCH) {
    let progress = initialProgress;
    while (!progress.isComplete) {
        progress = continueContentSearch(core, query, progress);
    }
    return progress;
}

test.each([
    ['PASSPORT', 'my passport number'],
    ['銀', '青山銀行'],
    ['4821', '４８２１'],
    ['.*', 'a.*b'],
])('the query %j finds only %j', (query, content) => {
    const [expectedId] = addNotes([content, 'other text', '']);

    expect(completeSearch(query).noteIds).toEqual([expectedId]);
});

test('counts a damaged note and searches the others', () => {
    const [damagedId, intactId] = addNotes(['code 1', 'code 2']);
    corruptSecret(core, { kind: 'note', id: damagedId });

    expect(completeSearch('code')).toMatchObject({ noteIds: [intactId], unreadableCount: 1 });
});

describe('over several batches', () => {
    let noteIds;
    let progress;

    beforeEach(() => {
        noteIds = addNotes(Array(400).fill('door code'));
        progress = continueContentSearch(core, 'door', INITIAL_CONTENT_SEARCH);
    });

    test('decrypts 200 notes in a batch', () => {
        expect(core.crypto.callCounts.decrypt).toBe(200);
    });

    test('keeps no plaintext between batches', () => {
        expect(JSON.stringify(progress)).not.toContain('door');
    });

    test('finds each note once', () => {
        expect(completeSearch('door', progress).noteIds).toEqual(noteIds);
    });

    test('skips no note when an earlier one is deleted', () => {
        deleteNote(core, noteIds[0]);

        expect(completeSearch('door', progress).noteIds).toEqual(noteIds);
    });

    test('stops at a lock', () => {
        lockVault(core);

        expect(captureError(() => completeSearch('door', progress)).code).toBe('locked');
    });
});
