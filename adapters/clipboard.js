/** iOS expires the copied item itself, and a read would show the paste prompt. */
export function createIosClipboardAdapter(nativeModule) {
    return { copySecret: (text, timeoutMs) => nativeModule.copySensitiveText(text, timeoutMs) };
}

/**
 * Compares and clears in the foreground. In the background no timer runs and the clipboard reads
 * as empty, so the work that `copySensitiveText` enqueues clears it there.
 */
export function createAndroidClipboardAdapter({ Clipboard, nativeModule, appState, clock }) {
    let pendingCopy = null;
    let cancelTimer = null;

    async function clearIfUnchanged() {
        if (appState.getState() !== 'active') {
            return;
        }
        const { text } = pendingCopy;
        pendingCopy = null;
        try {
            const currentText = await Clipboard.getStringAsync();
            // A copy made during the read has its own timeout.
            if (currentText === text && !pendingCopy) {
                await Clipboard.setStringAsync('');
            }
        } catch {
            // The native work is the second attempt, and there is no caller to report to.
        }
    }

    function restartTimer() {
        cancelTimer?.();
        const remainingMs = pendingCopy.deadlineMs - clock.getElapsedRealtimeMs();
        cancelTimer = clock.startTimer(clearIfUnchanged, Math.max(remainingMs, 0));
    }

    appState.subscribe((state) => {
        if (state === 'active' && pendingCopy) {
            restartTimer();
        }
    });

    return {
        async copySecret(text, timeoutMs) {
            await nativeModule.copySensitiveText(text, timeoutMs);
            pendingCopy = { text, deadlineMs: clock.getElapsedRealtimeMs() + timeoutMs };
            restartTimer();
        },
    };
}
