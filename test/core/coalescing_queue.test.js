import { createCoalescingQueue } from '../../core/coalescing_queue';
import { flushPromises } from '../support/test_core';

test('shares one run among requests made before it starts', async () => {
    const queue = createCoalescingQueue();
    const task = jest.fn();

    await Promise.all([queue.enqueue(task), queue.enqueue(task), queue.enqueue(task)]);

    expect(task).toHaveBeenCalledTimes(1);
});

test('starts a run requested during another only when that one ends', async () => {
    const queue = createCoalescingQueue();
    const events = [];
    async function recordRun() {
        events.push('start');
        await flushPromises();
        events.push('end');
    }
    queue.enqueue(recordRun);
    await Promise.resolve();

    await queue.enqueue(recordRun);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
});
