import { createFakeAdapters } from '../fakes';

let links, scheduler;

beforeEach(async () => {
    ({ links, scheduler } = await createFakeAdapters());
});

test('returns the URL that launched the app', async () => {
    links.setInitialUrl('hushbell://todos');

    expect(await links.getInitialUrl()).toBe('hushbell://todos');
});

test.each([
    ['note-1@1800000000000', 'hushbell://notes/note-1'],
    ['renewal@1800000000000', 'hushbell://reminders'],
])('maps a launch from notification %s to %s', async (notificationId, expected) => {
    scheduler.tapNotification(notificationId);

    expect(await links.getInitialUrl()).toBe(expected);
});

test('returns a notification tap only once', async () => {
    scheduler.tapNotification('note-1@1800000000000');
    await links.getInitialUrl();

    expect(await links.getInitialUrl()).toBeNull();
});

test('passes URLs and notification taps to a subscriber', () => {
    const listener = jest.fn();
    links.subscribe(listener);

    links.open('hushbell://todos');
    scheduler.tapNotification('note-1@1800000000000');

    expect(listener.mock.calls).toEqual([['hushbell://todos'], ['hushbell://notes/note-1']]);
});

test('passes nothing on after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = links.subscribe(listener);

    unsubscribe();
    links.open('hushbell://todos');
    scheduler.tapNotification('note-1@1800000000000');

    expect(listener).not.toHaveBeenCalled();
});
