/** Keeps the splash screen up from this call until `hide`. */
export function createSplashAdapter(SplashScreen) {
    SplashScreen.preventAutoHideAsync();
    return { hide: () => SplashScreen.hide() };
}
