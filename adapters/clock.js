export function createClockAdapter(nativeModule) {
    return {
        getNow: () => Date.now(),
        getElapsedRealtimeMs: () => nativeModule.getElapsedRealtimeMs(),
        /** Returns the function that cancels the timer. */
        startTimer(callback, delayMs) {
            const timerId = setTimeout(callback, delayMs);
            return () => clearTimeout(timerId);
        },
    };
}
