/**
 * Serializes runs of one idempotent task that never rejects. Requests made while a run is
 * waiting to start share that run.
 */
export function createCoalescingQueue() {
    let lastRun = Promise.resolve();
    let isRunWaiting = false;
    return {
        enqueue(task) {
            if (!isRunWaiting) {
                isRunWaiting = true;
                lastRun = lastRun.then(() => {
                    isRunWaiting = false;
                    return task();
                });
            }
            return lastRun;
        },
    };
}
