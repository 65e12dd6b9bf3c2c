import { TOPICS, tryCommitWrite } from '../database/commit_write';
import { CoreError } from '../errors';
import { getSetting, writeSettingRow } from '../settings/setting_rows';

export const LOCKOUT_MS = 30_000;

const MAX_FAILED_ATTEMPTS = 5;

// The store is updated even when the write fails, so a full disk neither blocks an unlock nor
// lifts the limit.
function saveLockout(core, lockout) {
    core.lockoutStore.setState(lockout);
    tryCommitWrite(core, [TOPICS.settings], () => writeSettingRow(core, 'lockout', lockout));
}

/** Measured on the monotonic clock, so changing the date neither shortens nor extends it. */
export function getLockoutRemainingMs(core) {
    const { startedAtElapsedMs } = core.lockoutStore.getState();
    if (startedAtElapsedMs === null) {
        return 0;
    }
    const elapsedMs = core.clock.getElapsedRealtimeMs();
    const hasRebooted = elapsedMs < startedAtElapsedMs;
    const waitedMs = hasRebooted ? elapsedMs : elapsedMs - startedAtElapsedMs;
    return Math.max(0, LOCKOUT_MS - waitedMs);
}

/** Throws `lockedOut`. */
export function assertNotLockedOut(core) {
    const remainingMs = getLockoutRemainingMs(core);
    if (remainingMs > 0) {
        throw new CoreError('lockedOut', `Password attempts are disabled for ${remainingMs} ms`);
    }
}

export function getRemainingAttemptCount(core) {
    return MAX_FAILED_ATTEMPTS - core.lockoutStore.getState().failedAttemptCount;
}

/** An attempt that ends during a lockout is not counted, since that would end the lockout. */
export function recordFailedAttempt(core) {
    if (getLockoutRemainingMs(core) > 0) {
        return;
    }
    const failedAttemptCount = core.lockoutStore.getState().failedAttemptCount + 1;
    saveLockout(
        core,
        failedAttemptCount < MAX_FAILED_ATTEMPTS
            ? { failedAttemptCount, startedAtElapsedMs: null }
            : { failedAttemptCount: 0, startedAtElapsedMs: core.clock.getElapsedRealtimeMs() },
    );
}

export function resetLockout(core) {
    const { failedAttemptCount, startedAtElapsedMs } = core.lockoutStore.getState();
    if (failedAttemptCount > 0 || startedAtElapsedMs !== null) {
        saveLockout(core, { failedAttemptCount: 0, startedAtElapsedMs: null });
    }
}

/** Call after a transaction that deleted the `lockout` setting. */
export function reloadLockout(core) {
    core.lockoutStore.setState(getSetting(core, 'lockout'));
}
