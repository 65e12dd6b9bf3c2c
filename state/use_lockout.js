import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { SECOND_MS } from '../core/reminders/durations';
import { getLockoutRemainingMs, getRemainingAttemptCount } from '../core/vault/lockout';
import { useCore } from './core_context';

function subscribeToCountdown(core, listener) {
    let cancelTimer;

    function handleTick() {
        cancelTimer?.();
        listener();
        const remainingMs = getLockoutRemainingMs(core);
        if (remainingMs > 0) {
            cancelTimer = core.clock.startTimer(handleTick, remainingMs % SECOND_MS || SECOND_MS);
        }
    }

    handleTick();
    const unsubscribe = core.lockoutStore.subscribe(handleTick);
    return () => {
        cancelTimer?.();
        unsubscribe();
    };
}

/** `lockoutSeconds` counts down, and is 0 while attempts are allowed. */
export function useLockout() {
    const core = useCore();
    const subscribe = useCallback((listener) => subscribeToCountdown(core, listener), [core]);
    return {
        lockoutSeconds: useSyncExternalStore(subscribe, () =>
            Math.ceil(getLockoutRemainingMs(core) / SECOND_MS),
        ),
        remainingAttemptCount: useStore(core.lockoutStore, () => getRemainingAttemptCount(core)),
    };
}
