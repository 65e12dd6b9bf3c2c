import { createEmitter } from './emitter';

export function createFakeAppState() {
    const changes = createEmitter();
    let currentState = 'active';

    return {
        getState: () => currentState,
        subscribe: (listener) => changes.addListener(listener).remove,

        setState(state) {
            if (state !== currentState) {
                currentState = state;
                changes.emit(state);
            }
        },
    };
}
