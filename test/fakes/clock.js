import { createEmitter } from './emitter';

// Not zero, so that code which mistakes a reading for a duration fails.
const INITIAL_UPTIME_MS = 5_000_000;

export function createFakeClock(initialNow) {
    const advances = createEmitter();
    let now = initialNow;
    let elapsedRealtimeMs = INITIAL_UPTIME_MS;

    return {
        getNow: () => now,
        getElapsedRealtimeMs: () => elapsedRealtimeMs,
        startTimer(callback, delayMs) {
            const deadlineMs = elapsedRealtimeMs + delayMs;
            const subscription = advances.addListener(() => {
                if (elapsedRealtimeMs >= deadlineMs) {
                    subscription.remove();
                    callback();
                }
            });
            return subscription.remove;
        },

        /** Moves both clocks, then fires the timers and notifications that are due. */
        advance(durationMs) {
            now += durationMs;
            elapsedRealtimeMs += durationMs;
            advances.emit();
        },
        /** Changes the wall clock only, as the system's date settings do. */
        setNow(epochMs) {
            now = epochMs;
        },
        /** Restarts the monotonic clock from zero. Open a new core afterwards. */
        reboot() {
            elapsedRealtimeMs = 0;
        },
        addAdvanceListener: advances.addListener,
    };
}
