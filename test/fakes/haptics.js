export function createFakeHaptics() {
    const haptics = {
        errorCount: 0,
        signalError() {
            haptics.errorCount += 1;
        },
        signalSelection() {},
    };
    return haptics;
}
