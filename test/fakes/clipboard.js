import { createAndroidClipboardAdapter, createIosClipboardAdapter } from '../../adapters/clipboard';

/** The phone's adapter over a fake system clipboard and a fake of the local native module. */
export function createFakeClipboard({ platform, appState, clock }) {
    let clip = { text: '', isSensitive: false };
    let nativeDelayMs = 0;
    let cancelNativeExpiry = null;

    function canRead() {
        return platform === 'ios' || appState.getState() === 'active';
    }

    function setText(text) {
        clip = { text, isSensitive: false };
    }

    function expireClip() {
        if (clip.isSensitive || !canRead()) {
            setText('');
        }
    }

    const nativeModule = {
        async copySensitiveText(text, timeoutMs) {
            clip = { text, isSensitive: true };
            cancelNativeExpiry?.();
            cancelNativeExpiry = clock.startTimer(expireClip, timeoutMs + nativeDelayMs);
        },
    };
    const Clipboard = {
        getStringAsync: async () => (canRead() ? clip.text : ''),
        setStringAsync: async (text) => setText(text),
    };
    const adapter =
        platform === 'ios'
            ? createIosClipboardAdapter(nativeModule)
            : createAndroidClipboardAdapter({ Clipboard, nativeModule, appState, clock });

    return {
        ...adapter,

        /** What another app would paste. */
        getText: () => clip.text,
        /** Copies `text` as another app would. */
        setText,
        /** Makes the native expiry of later copies run late, as Android's WorkManager may. */
        delayNativeExpiry(delayMs) {
            nativeDelayMs = delayMs;
        },
    };
}
