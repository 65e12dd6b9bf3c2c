import { CoreError } from '../errors';

export function isUnlocked(core) {
    return core.sessionStore.getState().key !== null;
}

/** Throws `locked`. A lock zeroes the returned array, so never hold it across an `await`. */
export function requireKey(core) {
    if (!isUnlocked(core)) {
        throw new CoreError('locked', 'The operation requires an unlocked vault');
    }
    return core.sessionStore.getState().key;
}

export function getLockCount(core) {
    return core.sessionStore.getState().lockCount;
}

/**
 * Makes `key` the session key. `initialLockCount` is `getLockCount` from before the derivation:
 * a vault that was locked meanwhile stays locked.
 */
export function replaceKey(core, key, initialLockCount) {
    if (!isUnlocked(core) && getLockCount(core) !== initialLockCount) {
        key.fill(0);
        return;
    }
    core.sessionStore.getState().key?.fill(0);
    core.sessionStore.setState({ key });
}

export function lockVault(core) {
    core.draftRequests.emit();
    core.sessionStore.getState().key?.fill(0);
    core.sessionStore.setState({ key: null, lockCount: getLockCount(core) + 1 });
}
