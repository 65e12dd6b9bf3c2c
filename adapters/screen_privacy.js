const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacyAdapter({ ScreenCapture, platform }) {
    let requestCount = 0;

    return {
        /** Call on every mount of the app: Android can recreate the window and keep the runtime. */
        async enable() {
            if (platform === 'ios') {
                await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
                return;
            }
            // The library ignores a key that it has seen, which would leave a new window exposed.
            requestCount += 1;
            await ScreenCapture.preventScreenCaptureAsync(`window-${requestCount}`);
        },
    };
}
