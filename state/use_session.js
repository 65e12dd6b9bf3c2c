import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { isUnlocked } from '../core/vault/session';
import { useCore } from './core_context';
import { useUi } from './ui_context';

export function useIsUnlocked() {
    return useStore(useCore().sessionStore, (session) => session.key !== null);
}

/** True from leaving the foreground until the auto-lock check on resume. */
export function useIsCovered() {
    return useStore(useCore().sessionStore, (session) => session.isCovered);
}

/** Calls `listener` on each lock, including an auto-lock of a vault that was already locked. */
export function useLockEffect(listener) {
    const { sessionStore } = useCore();
    const handleLock = useEffectEvent(listener);
    useEffect(
        () =>
            sessionStore.subscribe((session, previousSession) => {
                if (session.lockCount !== previousSession.lockCount) {
                    handleLock();
                }
            }),
        [sessionStore],
    );
}

/**
 * Returns `requestUnlock(reason)`, which opens the Unlock sheet if needed, and resolves to whether
 * the vault is unlocked. `reason` is translated text that completes "Unlock".
 */
export function useRequestUnlock() {
    const core = useCore();
    const setUnlockRequest = useUi((ui) => ui.setUnlockRequest);

    return async function requestUnlock(reason) {
        if (!isUnlocked(core)) {
            await new Promise((resolve) => setUnlockRequest({ reason, resolve }));
            setUnlockRequest(null);
        }
        return isUnlocked(core);
    };
}

/** The state of a prompt that needs the key: opening unlocks first, and a lock closes it. */
export function useUnlockedPrompt(reason) {
    const requestUnlock = useRequestUnlock();
    const [isOpen, setIsOpen] = useState(false);
    const close = () => setIsOpen(false);
    useLockEffect(close);
    return { isOpen, open: async () => setIsOpen(await requestUnlock(reason)), close };
}
