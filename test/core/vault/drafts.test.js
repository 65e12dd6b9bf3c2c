import { deleteAccount, readAccountPassword, saveAccount } from '../../../core/accounts/accounts';
import { deleteNote, getNote, saveNote } from '../../../core/notes/notes';
import { MINUTE_MS } from '../../../core/reminders/durations';
import {
    decryptDraft,
    discardDraft,
    getDraft,
    getLatestDraftRecord,
} from '../../../core/vault/drafts';
import { lockVault } from '../../../core/vault/session';
import { unlockVault } from '../../../core/vault/unlock';
import { MASTER_PASSWORD } from '../../../dev/test_logins';
import { findInDatabaseFile } from '../../support/database_inspection';
import { captureError } from '../../support/errors';
import { addAccount, addDraft, addNote, corruptSecret } from '../../support/records';
import { restartCore, startTestVault } from '../../support/test_core';

const FORM = { password: 'typed but unsaved' };

let core;

beforeEach(async () => {
    core = await startTestVault();
});

test('returns after the process is killed in the background', async () => {
    core.draftRequests.subscribe(() => addDraft(core, { id: 'new', form: FORM }));
    core.appState.setState('background');
    core.clock.advance(6 * MINUTE_MS);

    const restartedCore = await restartCore(core);
    await unlockVault(restartedCore, MASTER_PASSWORD);

    expect(decryptDraft(restartedCore, getDraft(restartedCore, 'new'))).toEqual(FORM);
    expect(findInDatabaseFile(restartedCore, [FORM.password])).toEqual([]);
});

test('is requested before a lock removes the key', async () => {
    core.draftRequests.subscribe(() => addDraft(core, { id: 'new', form: FORM }));

    lockVault(core);
    await unlockVault(core, MASTER_PASSWORD);

    expect(decryptDraft(core, getDraft(core, 'new'))).toEqual(FORM);
});

test('keeps input that could not be saved', () => {
    const form = { name: '', content: `\ud83d${'a'.repeat(20_000)}` };

    const id = addDraft(core, { kind: 'note', form });

    expect(decryptDraft(core, getDraft(core, id))).toEqual(form);
});

test('replaces the previous draft of the record', () => {
    const id = addDraft(core, { form: { password: 'earlier' } });

    addDraft(core, { id, form: FORM });

    expect(decryptDraft(core, getDraft(core, id))).toEqual(FORM);
});

test('decrypts to null when damaged', () => {
    const id = addDraft(core, { form: FORM });

    corruptSecret(core, { kind: 'draft', id });

    expect(decryptDraft(core, getDraft(core, id))).toBeNull();
});

describe('getLatestDraftRecord', () => {
    test('returns null without a draft', () => {
        expect(getLatestDraftRecord(core)).toBeNull();
    });

    test('returns no name for a record that was never saved', () => {
        const id = addDraft(core, { form: { name: 'Mail' } });

        expect(getLatestDraftRecord(core)).toEqual({ kind: 'account', id, name: null });
    });

    test('names the record of the newest draft', () => {
        addDraft(core, { form: FORM });
        core.clock.advance(1000);

        const id = addDraft(core, { id: addNote(core), kind: 'note', form: {} });

        expect(getLatestDraftRecord(core)).toEqual({ kind: 'note', id, name: 'PIN' });
    });
});

describe('a record with a draft', () => {
    let ids;

    beforeEach(() => {
        const accountId = addAccount(core, { password: 'saved' });
        ids = { account: accountId, note: addNote(core, { accountIds: [accountId] }) };
        addDraft(core, { id: ids.account, form: FORM });
        addDraft(core, { id: ids.note, kind: 'note', form: { content: '4821' } });
    });

    const DRAFT_REMOVALS = [
        ['account', 'saving it', (id) => saveAccount(core, { id, name: 'Bank' })],
        ['account', 'deleting it', (id) => deleteAccount(core, id)],
        ['account', 'discarding it', (id) => discardDraft(core, id)],
        ['note', 'saving it', (id) => saveNote(core, getNote(core, id))],
        ['note', 'deleting it', (id) => deleteNote(core, id)],
        ['note', 'deleting its only account', () => deleteAccount(core, ids.account)],
    ];

    test('keeps its saved secret', () => {
        expect(readAccountPassword(core, ids.account)).toBe('saved');
    });

    test.each(DRAFT_REMOVALS)('%s: %s removes the draft', (kind, _, removeDraft) => {
        removeDraft(ids[kind]);

        expect(getDraft(core, ids[kind])).toBeNull();
    });

    test.each(DRAFT_REMOVALS)('%s: %s needs unlock', (kind, _, removeDraft) => {
        lockVault(core);

        expect(captureError(() => removeDraft(ids[kind])).code).toBe('locked');
        expect(getDraft(core, ids[kind])).not.toBeNull();
    });
});
