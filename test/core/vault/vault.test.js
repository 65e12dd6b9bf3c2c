import { createDecipheriv, pbkdf2Sync } from 'node:crypto';

import { isUnlocked, lockVault } from '../../../core/vault/session';
import { createVault, getVault, hasVault } from '../../../core/vault/vault';
import {
    MASTER_PASSWORD,
    NEW_MASTER_PASSWORD,
    SHORT_MASTER_PASSWORD,
} from '../../../dev/test_logins';
import { attemptUnlock } from '../../support/master_password';
import { addAccount, addDraft, addNote, getCiphertext } from '../../support/records';
import { createTestVault, openTestCore, restartCore } from '../../support/test_core';

function createVaultWithPassword(core, password) {
    return createVault(core, { password, confirmation: password });
}

describe('createVault', () => {
    test('leaves the new vault unlocked', async () => {
        const core = await openTestCore();

        await createVaultWithPassword(core, MASTER_PASSWORD);

        expect(hasVault(core)).toBe(true);
        expect(isUnlocked(core)).toBe(true);
    });

    test('creates a vault that is locked after a restart', async () => {
        const core = await restartCore(await createTestVault());

        expect(hasVault(core)).toBe(true);
        expect(isUnlocked(core)).toBe(false);
    });

    test.each([
        ['5 characters', SHORT_MASTER_PASSWORD, { code: 'tooShort', minLength: 6 }],
        ['5 emoji', '🔑'.repeat(5), { code: 'tooShort', minLength: 6 }],
        ['1,001 characters', 'a'.repeat(1001), { code: 'tooLong', maxLength: 1000 }],
        ['a lone surrogate', `${MASTER_PASSWORD}\ud83d`, { code: 'invalidCharacter' }],
    ])('rejects a password with %s', async (_, password, expectedError) => {
        const core = await openTestCore();

        await expect(createVaultWithPassword(core, password)).rejects.toMatchObject({
            fieldErrors: { password: expectedError },
        });
        expect(hasVault(core)).toBe(false);
    });

    test('rejects a confirmation that differs', async () => {
        const core = await openTestCore();

        const creation = createVault(core, {
            password: MASTER_PASSWORD,
            confirmation: NEW_MASTER_PASSWORD,
        });

        await expect(creation).rejects.toMatchObject({
            fieldErrors: { confirmation: { code: 'passwordMismatch' } },
        });
    });

    test('never replaces an existing vault', async () => {
        const core = await createTestVault();

        await expect(createVaultWithPassword(core, NEW_MASTER_PASSWORD)).rejects.toMatchObject({
            code: 'writeFailed',
        });
        expect(await attemptUnlock(core, MASTER_PASSWORD)).toBe('unlocked');
    });

    test('keeps no key when the write fails', async () => {
        const core = await openTestCore();
        core.database.failWrite(1);

        await expect(createVaultWithPassword(core, MASTER_PASSWORD)).rejects.toMatchObject({
            code: 'writeFailed',
        });
        expect(isUnlocked(core)).toBe(false);
    });

    test('stays locked after a lock during key derivation', async () => {
        const core = await openTestCore();

        const creation = createVaultWithPassword(core, MASTER_PASSWORD);
        lockVault(core);
        await creation;

        expect(hasVault(core)).toBe(true);
        expect(isUnlocked(core)).toBe(false);
    });
});

describe('format version 1', () => {
    function decryptWithNodeCrypto(core, { cipher, nonce }, additionalData) {
        const key = pbkdf2Sync(MASTER_PASSWORD, getVault(core).kdfSalt, 210_000, 32, 'sha256');
        const decipher = createDecipheriv('aes-256-gcm', key, nonce);
        decipher.setAAD(Buffer.from(additionalData)).setAuthTag(cipher.subarray(-16));
        return Buffer.concat([
            decipher.update(cipher.subarray(0, -16)),
            decipher.final(),
        ]).toString();
    }

    test('uses a 16-byte salt and 210,000 iterations', async () => {
        const vault = getVault(await createTestVault());

        expect(vault.kdfSalt).toHaveLength(16);
        expect(vault.kdfIterations).toBe(210_000);
    });

    test('stores the verifier as nonce, ciphertext and tag', async () => {
        const core = await createTestVault();
        const { verifier } = getVault(core);

        const secret = { nonce: verifier.subarray(0, 12), cipher: verifier.subarray(12) };

        expect(decryptWithNodeCrypto(core, secret, '')).toBe('hushbell-vault-v1');
    });

    test.each([
        ['account', (core) => addAccount(core, { password: 'p@ss' }), 'p@ss'],
        ['note', (core) => addNote(core, { content: '密碼 4821' }), '密碼 4821'],
        ['draft', (core) => addDraft(core, { form: { password: 'p@ss' } }), '{"password":"p@ss"}'],
    ])('authenticates a secret with "%s:<id>"', async (kind, addRecord, expectedText) => {
        const core = await createTestVault();
        const id = addRecord(core);

        const secret = getCiphertext(core, { kind, id });

        expect(secret.nonce).toHaveLength(12);
        expect(decryptWithNodeCrypto(core, secret, `${kind}:${id}`)).toBe(expectedText);
    });
});
