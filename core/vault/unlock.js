import { CoreError, ValidationError } from '../errors';
import { deriveKey, isKeyValid } from './keys';
import { assertNotLockedOut, recordFailedAttempt, resetLockout } from './lockout';
import { getLockCount, replaceKey } from './session';
import { getVault } from './vault';

function requireVault(core) {
    const vault = getVault(core);
    if (vault === null) {
        throw new CoreError('notFound', 'The Vault table has no row');
    }
    return vault;
}

/** Reads the Vault row again, since a restore or an erase can happen during a derivation. */
export function isVaultKey(core, key) {
    return isKeyValid(core.crypto, key, requireVault(core).verifier);
}

/** Derives a key for `verifyCandidateKey`. Throws `lockedOut`. */
export async function deriveCandidateKey(core, masterPassword) {
    assertNotLockedOut(core);
    if (masterPassword === '') {
        throw new ValidationError({ currentPassword: { code: 'passwordRequired' } });
    }
    return deriveKey(core.crypto, masterPassword, requireVault(core));
}

/** Counts the attempt. Throws `lockedOut` or `wrongPassword`, and then zeroes `key`. */
export function verifyCandidateKey(core, key) {
    try {
        // A concurrent attempt can start the lockout during the derivation.
        assertNotLockedOut(core);
        if (!isVaultKey(core, key)) {
            recordFailedAttempt(core);
            throw new CoreError('wrongPassword', 'key does not decrypt the verifier');
        }
    } catch (error) {
        key.fill(0);
        throw error;
    }
    resetLockout(core);
}

export async function unlockVault(core, masterPassword) {
    const lockCount = getLockCount(core);
    const key = await deriveCandidateKey(core, masterPassword);
    // With an `await` between these two calls, a password change could make the key obsolete.
    verifyCandidateKey(core, key);
    replaceKey(core, key, lockCount);
}
