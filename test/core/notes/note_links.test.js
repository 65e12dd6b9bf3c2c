import { linkNote, listLinkedAccountIds, unlinkNote } from '../../../core/notes/note_links';
import { listAccountNotes } from '../../../core/notes/note_lists';
import { lockVault } from '../../../core/vault/session';
import { captureError } from '../../support/errors';
import { addAccount, addNote, editNote } from '../../support/records';
import { createTestVault } from '../../support/test_core';

let core;
let bankId;
let mailId;
let noteId;

// The vault is locked, since links need no key.
beforeEach(async () => {
    core = await createTestVault();
    bankId = addAccount(core, { name: 'Bank' });
    mailId = addAccount(core, { name: 'Mail' });
    noteId = addNote(core, { accountIds: [bankId] });
    lockVault(core);
});

test('shows an edit of a shared note under its other account', () => {
    linkNote(core, { accountId: mailId, noteId });

    editNote(core, noteId, { name: 'Recovery code' });

    expect(listAccountNotes(core, { accountId: mailId, limit: 50 })).toMatchObject([
        { id: noteId, name: 'Recovery code', accountCount: 2 },
    ]);
});

test('keeps an unlinked note under its other account', () => {
    linkNote(core, { accountId: mailId, noteId });

    unlinkNote(core, { accountId: bankId, noteId });

    expect(listLinkedAccountIds(core, noteId)).toEqual([mailId]);
});

test('refuses to remove the last link', () => {
    const error = captureError(() => unlinkNote(core, { accountId: bankId, noteId }));

    expect(error.code).toBe('lastLink');
    expect(listLinkedAccountIds(core, noteId)).toEqual([bankId]);
});

test('ignores a link that already exists', () => {
    linkNote(core, { accountId: bankId, noteId });

    expect(listLinkedAccountIds(core, noteId)).toEqual([bankId]);
});

test.each(['accountId', 'noteId'])('refuses a link with an unknown %s', (field) => {
    const link = { accountId: mailId, noteId, [field]: 'missing' };

    expect(captureError(() => linkNote(core, link)).code).toBe('notFound');
});

test('replaces the links when the note is saved', () => {
    editNote(core, noteId, { accountIds: [mailId] });

    expect(listLinkedAccountIds(core, noteId)).toEqual([mailId]);
});
