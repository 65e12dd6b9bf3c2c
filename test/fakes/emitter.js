/** An event source with React Native's subscription shape. */
export function createEmitter() {
    const listeners = new Set();

    return {
        addListener(listener) {
            listeners.add(listener);
            return {
                remove() {
                    listeners.delete(listener);
                },
            };
        },
        emit(event) {
            [...listeners].forEach((listener) => listener(event));
        },
    };
}
