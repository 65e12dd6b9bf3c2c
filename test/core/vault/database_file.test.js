import { saveAccount } from '../../../core/accounts/accounts';
import { deleteNote, saveNote } from '../../../core/notes/notes';
import { eraseVault } from '../../../core/vault/erase';
import { requireKey } from '../../../core/vault/session';
import { getVault } from '../../../core/vault/vault';
import { NEW_MASTER_PASSWORD } from '../../../dev/test_logins';
import { createBackupText, restoreText } from '../../support/backups';
import { findInDatabaseFile } from '../../support/database_inspection';
import { changeToNewPassword } from '../../support/master_password';
import { addAccount, addDraft, addNote, getCiphertext } from '../../support/records';
import { createTestVault } from '../../support/test_core';

test('holds names, but no password, note content, draft text or key', async () => {
    const core = await createTestVault({ password: NEW_MASTER_PASSWORD });
    addAccount(core, { name: 'Visible name', password: 'account password' });
    addNote(core, { content: '保險箱 note content' });
    addDraft(core, { form: { name: 'draft name', password: 'draft password' } });
    const key = Buffer.from(requireKey(core));

    const foundValues = findInDatabaseFile(core, [
        'Visible name',
        'account password',
        '保險箱',
        'note content',
        'draft name',
        'draft password',
        NEW_MASTER_PASSWORD,
        key,
        key.toString('hex'),
        key.toString('base64'),
    ]);

    expect(foundValues).toEqual(['Visible name']);
});

// Rows that grow make SQLite move cells between pages, which leaves copies in unused space.
describe('after rows have moved between pages', () => {
    const RECORD_COUNT = 400;
    let core;
    let records;

    // A prefix is searched for, because a long ciphertext is split across pages.
    function getCipherPrefix(kind, id) {
        return getCiphertext(core, { kind, id }).cipher.slice(0, 16);
    }

    function saveSecrets(record, { password, content }) {
        const { accountId, noteId } = record;
        saveAccount(core, { id: accountId, name: 'Harbor Bank', password });
        saveNote(core, { id: noteId, name: 'Card PIN', accountIds: [accountId], content });
        record.accountCiphers.push(getCipherPrefix('account', accountId));
        record.noteCiphers.push(getCipherPrefix('note', noteId));
    }

    function listCiphers(selectedRecords) {
        return selectedRecords.flatMap((record) => [
            ...record.accountCiphers,
            ...record.noteCiphers,
        ]);
    }

    beforeEach(async () => {
        core = await createTestVault();
        records = Array.from({ length: RECORD_COUNT }, (_, index) => {
            const record = {
                accountId: core.crypto.createUuid(),
                noteId: core.crypto.createUuid(),
                accountCiphers: [],
                noteCiphers: [],
            };
            saveSecrets(record, {
                password: 'p'.repeat(8 + (index % 30)),
                content: 'c'.repeat(1 + ((index * 137) % 700)),
            });
            return record;
        });
        for (let index = 0; index < RECORD_COUNT; index += 2) {
            saveSecrets(records[index], {
                password: 'p'.repeat(8 + ((index * 7) % 90)),
                content: 'c'.repeat(1 + ((index * 311) % 1500)),
            });
        }
    });

    test('holds no old ciphertext, salt or verifier after a password change', async () => {
        const { kdfSalt, verifier } = getVault(core);

        await changeToNewPassword(core);

        expect(findInDatabaseFile(core, [...listCiphers(records), kdfSalt, verifier])).toHaveLength(
            0,
        );
    });

    test('holds no ciphertext of the replaced vault after a restore', async () => {
        await restoreText(core, await createBackupText(await createTestVault()));

        expect(findInDatabaseFile(core, listCiphers(records))).toHaveLength(0);
    });

    test('holds no ciphertext, name or verifier after an erase', () => {
        const values = [
            ...listCiphers(records),
            'Harbor Bank',
            'harbor bank',
            'Card PIN',
            'card pin',
            getVault(core).verifier,
        ];

        eraseVault(core);

        expect(findInDatabaseFile(core, values)).toHaveLength(0);
    });
});

test('overwrites the row of a deleted note', async () => {
    const core = await createTestVault();
    const id = addNote(core, { content: '4821' });
    const { cipher } = getCiphertext(core, { kind: 'note', id });

    deleteNote(core, id);

    expect(findInDatabaseFile(core, [cipher])).toHaveLength(0);
});

test('erases the vault even if the file cannot be rebuilt', async () => {
    const core = await createTestVault();
    jest.spyOn(core.db, 'execute').mockImplementation(() => {
        throw new Error('database or disk is full');
    });

    eraseVault(core);

    expect(getVault(core)).toBeNull();
});
