/** React Native can also report `unknown` or `extension`, and neither is on screen. */
function normalizeState(state) {
    return state === 'active' || state === 'background' ? state : 'inactive';
}

export function createAppStateAdapter(AppState) {
    return {
        getState: () => normalizeState(AppState.currentState),
        subscribe(listener) {
            const subscription = AppState.addEventListener('change', (state) =>
                listener(normalizeState(state)),
            );
            return () => subscription.remove();
        },
    };
}
