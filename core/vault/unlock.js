import { CoreError, ValidationError } from '../errors';
import { deriveKey, isKeyValid } from './keys';
import { getLockoutRemainingMs, recordFailedAttempt, resetLockout } from './lockout';
import { getLockCount, replaceKey } from './session';
import { getVault } from './vault';

/** Reads the Vault row again, since a restore or an erase can happen during a derivation. */
export function isVaultKey(core, key) {
    const vault = getVault(core);
    return vault !== null && isKeyValid(core.crypto, key, vault.verifier);
}

/** Returns the vault's key, counting the attempt. Throws `lockedOut` or `wrongPassword`. */
export async function verifyMasterPassword(core, masterPassword) {
    const remainingMs = getLockoutRemainingMs(core);
    if (remainingMs > 0) {
        throw new CoreError('lockedOut', `Password attempts are disabled for ${remainingMs} ms`);
    }
    if (masterPassword === '') {
        throw new ValidationError({ currentPassword: { code: 'passwordRequired' } });
    }
    const key = await deriveKey(core.crypto, masterPassword, getVault(core));
    if (!isVaultKey(core, key)) {
        recordFailedAttempt(core);
        throw new CoreError('wrongPassword', 'masterPassword does not decrypt the verifier');
    }
    resetLockout(core);
    return key;
}

export async function unlockVault(core, masterPassword) {
    const lockCount = getLockCount(core);
    replaceKey(core, await verifyMasterPassword(core, masterPassword), lockCount);
}
