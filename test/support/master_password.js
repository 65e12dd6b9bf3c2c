import { changeMasterPassword } from '../../core/vault/change_password';
import { unlockVault } from '../../core/vault/unlock';
import { MASTER_PASSWORD, NEW_MASTER_PASSWORD, WRONG_MASTER_PASSWORD } from '../../dev/test_logins';

/** Changes MASTER_PASSWORD to NEW_MASTER_PASSWORD, unless `input` overrides a field. */
export function changeToNewPassword(core, input) {
    return changeMasterPassword(core, {
        currentPassword: MASTER_PASSWORD,
        password: NEW_MASTER_PASSWORD,
        confirmation: NEW_MASTER_PASSWORD,
        ...input,
    });
}

/** Returns `unlocked`, or the code of the error. */
export function attemptUnlock(core, password) {
    return unlockVault(core, password).then(
        () => 'unlocked',
        (error) => error.code,
    );
}

/** Enters a wrong password `attemptCount` times in turn, and returns each error code. */
export async function failUnlock(core, attemptCount) {
    const codes = [];
    while (codes.length < attemptCount) {
        codes.push(await attemptUnlock(core, WRONG_MASTER_PASSWORD));
    }
    return codes;
}
