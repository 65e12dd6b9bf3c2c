/** Returns what the synchronous `task` throws, and fails if it returns. */
export function captureError(task) {
    try {
        task();
    } catch (error) {
        return error;
    }
    throw new Error('Expected task to throw, but it returned');
}
