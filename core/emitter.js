/** A listener's exception goes to `onError`, so it cannot interrupt the code that emits. */
export function createEmitter(onError) {
    const listeners = new Set();
    let eventCount = 0;
    return {
        getEventCount: () => eventCount,
        subscribe(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
        emit(event) {
            eventCount += 1;
            for (const listener of listeners) {
                try {
                    listener(event);
                } catch (error) {
                    onError(error);
                }
            }
        },
    };
}
