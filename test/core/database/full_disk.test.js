import { inspect } from 'node:util';

import { deleteAccount, readAccountPassword, saveAccount } from '../../../core/accounts/accounts';
import { deleteGroup, saveGroup } from '../../../core/accounts/groups';
import { linkNote } from '../../../core/notes/note_links';
import { deleteNote } from '../../../core/notes/notes';
import { HOUR_MS } from '../../../core/reminders/durations';
import { setNoteRemind } from '../../../core/reminders/reminders';
import { discardDraft } from '../../../core/vault/drafts';
import { eraseVault } from '../../../core/vault/erase';
import { lockVault } from '../../../core/vault/session';
import { unlockVault } from '../../../core/vault/unlock';
import { MASTER_PASSWORD } from '../../../dev/test_logins';
import { dumpTables, setDiskFull } from '../../support/database_inspection';
import { captureError } from '../../support/errors';
import {
    addAccount,
    addDraft,
    addGroup,
    addNote,
    addReminder,
    editNote,
    readNoteContent,
} from '../../support/records';
import { createTestVault, restartCore } from '../../support/test_core';

const LONG_CONTENT = 'door code '.repeat(1000);

let groupId;
let bankId;
let mailId;
let noteId;

async function createPopulatedVault() {
    const core = await createTestVault();
    groupId = addGroup(core, 'Work');
    bankId = addAccount(core, { name: 'Bank', groupId, password: 'p@ss' });
    mailId = addAccount(core, { name: 'Mail' });
    noteId = addReminder(core, {
        content: '4821',
        dueInMs: HOUR_MS,
        repeat: 'daily',
        accountIds: [bankId],
    });
    addDraft(core, { id: bankId, form: { password: 'unsaved' } });
    addDraft(core, { id: noteId, kind: 'note', form: { content: 'unsaved' } });
    return core;
}

test.each([
    ['saveAccount', (core) => saveAccount(core, { id: bankId, name: 'Savings', password: 'new' })],
    ['deleteAccount', (core) => deleteAccount(core, bankId)],
    ['saveGroup', (core) => saveGroup(core, { id: groupId, name: 'Office' })],
    ['deleteGroup', (core) => deleteGroup(core, groupId)],
    ['saveNote', (core) => editNote(core, noteId, { content: 'new', accountIds: [mailId] })],
    ['deleteNote', (core) => deleteNote(core, noteId)],
    ['linkNote', (core) => linkNote(core, { accountId: mailId, noteId })],
    ['setNoteRemind', (core) => setNoteRemind(core, noteId, false)],
    ['discardDraft', (core) => discardDraft(core, noteId)],
    ['eraseVault', eraseVault],
])('%s changes nothing, whichever of its writes fails', async (_, runOperation) => {
    const core = await createPopulatedVault();
    const expectedTables = dumpTables(core);
    const trialCore = await restartCore(core);
    await unlockVault(trialCore, MASTER_PASSWORD);
    runOperation(trialCore);
    expect(trialCore.database.writeCount).toBeGreaterThan(0);

    for (let writeNumber = 1; writeNumber <= trialCore.database.writeCount; writeNumber += 1) {
        core.database.failWrite(writeNumber);

        expect(captureError(() => runOperation(core)).code).toBe('writeFailed');
        expect(dumpTables(core)).toEqual(expectedTables);
    }
});

describe('on SQLITE_FULL', () => {
    let core;

    beforeEach(async () => {
        core = await createPopulatedVault();
        setDiskFull(core, true);
    });

    function saveLongContent() {
        editNote(core, noteId, { content: LONG_CONTENT });
    }

    test.each([
        ['an edit', saveLongContent],
        ['a new note', () => addNote(core, { content: LONG_CONTENT, accountIds: [bankId] })],
        [
            'a draft',
            () => addDraft(core, { id: noteId, kind: 'note', form: { content: LONG_CONTENT } }),
        ],
    ])('%s fails and changes nothing', (_, save) => {
        const expectedTables = dumpTables(core);

        expect(captureError(save).code).toBe('writeFailed');
        expect(dumpTables(core)).toEqual(expectedTables);
        expect(core.db.getFirst('PRAGMA integrity_check')).toEqual({ integrity_check: 'ok' });
    });

    test('the error and its causes hold no plaintext', () => {
        expect(inspect(captureError(saveLongContent), { depth: null })).not.toContain('door code');
    });

    test('the vault still unlocks and reads', async () => {
        captureError(saveLongContent);
        lockVault(core);

        await unlockVault(core, MASTER_PASSWORD);

        expect(readAccountPassword(core, bankId)).toBe('p@ss');
    });

    test('the same save succeeds once there is space', () => {
        captureError(saveLongContent);
        setDiskFull(core, false);

        saveLongContent();

        expect(readNoteContent(core, noteId)).toBe(LONG_CONTENT);
    });
});
