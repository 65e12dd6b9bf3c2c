import { MINUTE_MS } from '../reminders/durations';
import { lockVault } from './session';

/**
 * Covers the screen when the app leaves the foreground, and locks before uncovering it if the
 * absence reached `autoLockMin`. Timers stop in the background, so the check runs on resume.
 */
export function startAutoLock(core) {
    let leftAtElapsedMs = null;

    function handleSuspend() {
        leftAtElapsedMs ??= core.clock.getElapsedRealtimeMs();
        core.sessionStore.setState({ isCovered: true });
        core.draftRequests.emit();
    }

    function handleResume() {
        const timeoutMs = core.preferenceStore.getState().autoLockMin * MINUTE_MS;
        if (
            leftAtElapsedMs !== null &&
            core.clock.getElapsedRealtimeMs() - leftAtElapsedMs >= timeoutMs
        ) {
            lockVault(core);
        }
        leftAtElapsedMs = null;
        core.sessionStore.setState({ isCovered: false });
    }

    return core.appState.subscribe((state) =>
        state === 'active' ? handleResume() : handleSuspend(),
    );
}
