import { searchAccountsWithPassword } from '../../../core/accounts/account_lists';
import { readAccountPassword } from '../../../core/accounts/accounts';
import { eraseVault } from '../../../core/vault/erase';
import { getRemainingAttemptCount } from '../../../core/vault/lockout';
import { isUnlocked, lockVault, requireKey } from '../../../core/vault/session';
import { unlockVault } from '../../../core/vault/unlock';
import {
    COMPOSED_MASTER_PASSWORD,
    DECOMPOSED_MASTER_PASSWORD,
    MASTER_PASSWORD,
    PADDED_MASTER_PASSWORD,
    WRONG_MASTER_PASSWORD,
} from '../../../dev/test_logins';
import { attemptUnlock, changeToNewPassword } from '../../support/master_password';
import { addAccount } from '../../support/records';
import { createTestVault, restartCore } from '../../support/test_core';

async function createLockedVault(options) {
    return restartCore(await createTestVault(options));
}

describe('unlockVault', () => {
    test('unlocks with the master password', async () => {
        const core = await createLockedVault();

        await unlockVault(core, MASTER_PASSWORD);

        expect(isUnlocked(core)).toBe(true);
    });

    test('stays locked with a wrong password', async () => {
        const core = await createLockedVault();

        expect(await attemptUnlock(core, WRONG_MASTER_PASSWORD)).toBe('wrongPassword');
        expect(isUnlocked(core)).toBe(false);
    });

    test('accepts the decomposed form of a composed password', async () => {
        const core = await createLockedVault({ password: COMPOSED_MASTER_PASSWORD });

        expect(await attemptUnlock(core, DECOMPOSED_MASTER_PASSWORD)).toBe('unlocked');
    });

    test('never trims the password', async () => {
        const core = await createLockedVault({ password: PADDED_MASTER_PASSWORD });

        expect(await attemptUnlock(core, PADDED_MASTER_PASSWORD.trim())).toBe('wrongPassword');
        expect(await attemptUnlock(core, PADDED_MASTER_PASSWORD)).toBe('unlocked');
    });

    test('stays locked after a lock during key derivation', async () => {
        const core = await createLockedVault();

        const unlocking = unlockVault(core, MASTER_PASSWORD);
        lockVault(core);
        await unlocking;

        expect(isUnlocked(core)).toBe(false);
    });

    test('counts no attempt against a vault erased during key derivation', async () => {
        const core = await createLockedVault();

        const attempt = attemptUnlock(core, MASTER_PASSWORD);
        eraseVault(core);

        expect(await attempt).toBe('notFound');
        expect(getRemainingAttemptCount(core)).toBe(5);
    });

    test('keeps a working key after two concurrent calls', async () => {
        const core = await createTestVault();
        const accountId = addAccount(core, { password: 'p@ss' });
        lockVault(core);

        await Promise.all([unlockVault(core, MASTER_PASSWORD), unlockVault(core, MASTER_PASSWORD)]);

        expect(readAccountPassword(core, accountId)).toBe('p@ss');
    });

    test.each([0, 1, 2, 3, 4, 5, 6, 7])(
        'never installs the old key when started %i microtasks into a password change',
        async (microtaskCount) => {
            const core = await createTestVault();
            const accountId = addAccount(core, { password: 'p@ss' });

            const change = changeToNewPassword(core);
            for (let index = 0; index < microtaskCount; index += 1) {
                await Promise.resolve();
            }
            await Promise.all([change, attemptUnlock(core, MASTER_PASSWORD)]);

            expect(readAccountPassword(core, accountId)).toBe('p@ss');
        },
    );

    test('reveals one of 5,000 passwords with one derivation and two decryptions', async () => {
        const firstCore = await createTestVault();
        for (let index = 0; index < 5000; index += 1) {
            addAccount(firstCore, { name: `Account ${5000 - index}`, password: 'p@ss' });
        }
        const core = await restartCore(firstCore);

        await unlockVault(core, MASTER_PASSWORD);
        const [account] = searchAccountsWithPassword(core, { query: '', limit: 50 });
        readAccountPassword(core, account.id);

        expect(core.crypto.callCounts).toEqual({ deriveKey: 1, decrypt: 2, encrypt: 0 });
    });
});

describe('lockVault', () => {
    test('zeroes the key', async () => {
        const core = await createTestVault();
        const key = requireKey(core);

        lockVault(core);

        expect(key).toEqual(new Uint8Array(32));
    });

    test('locks even if an editor fails to store its draft', async () => {
        const core = await createTestVault();
        core.draftRequests.subscribe(() => {
            throw new Error('Failed to store the draft');
        });

        lockVault(core);

        expect(isUnlocked(core)).toBe(false);
    });
});
