import { createFakeAdapters } from '../fakes';

const NOW = 1_800_000_000_000;
const FIRE_AT = 1_800_000_060_000;

describe.each(['ios', 'android'])('%s', (platform) => {
    function createAdapters(options) {
        return createFakeAdapters({ platform, now: NOW, ...options });
    }

    test('identifies a notification by its note and time', async () => {
        const { scheduler } = await createAdapters();

        await scheduler.schedule('note-1', 'Renew passport', FIRE_AT);

        expect(await scheduler.listScheduledIds()).toEqual(['note-1@1800000060000']);
    });

    test('replaces the title when an occurrence is scheduled again', async () => {
        const { scheduler } = await createAdapters();
        await scheduler.schedule('note-1', 'Renew passport', FIRE_AT);

        await scheduler.schedule('note-1', 'Renew visa', FIRE_AT);

        expect(scheduler.listPending()).toMatchObject([{ title: 'Renew visa', fireAt: FIRE_AT }]);
    });

    test('cancels by the id that schedule returns', async () => {
        const { scheduler } = await createAdapters();

        await scheduler.cancel(await scheduler.schedule('note-1', 'Renew passport', FIRE_AT));

        expect(scheduler.listPending()).toEqual([]);
    });

    test('shows and reports a notification that fires in the foreground', async () => {
        const { scheduler, clock } = await createAdapters();
        const listener = jest.fn();
        scheduler.subscribeToDelivery(listener);
        await scheduler.schedule('note-1', 'Renew passport', FIRE_AT);

        clock.advance(60_000);

        expect(scheduler.delivered).toMatchObject([{ title: 'Renew passport' }]);
        expect(listener.mock.calls).toEqual([['note-1@1800000060000']]);
    });

    test.each(['granted', 'denied', 'undetermined'])(
        'reports %s permission',
        async (permission) => {
            const { scheduler } = await createAdapters({ permission });

            expect(await scheduler.permission()).toBe(permission);
        },
    );

    test.each(['granted', 'denied'])('returns %s from the prompt', async (answer) => {
        const { scheduler } = await createAdapters({ permission: 'undetermined' });
        scheduler.setPromptAnswer(answer);

        expect(await scheduler.requestPermission()).toBe(answer);
    });
});

test('reports denied after a refusal that Android would prompt for again', async () => {
    const { scheduler } = await createFakeAdapters({
        platform: 'android',
        permission: 'undetermined',
    });
    scheduler.setPromptAnswer('undetermined');

    await scheduler.requestPermission();

    expect(await scheduler.permission()).toBe('denied');
});

test('renames the one Android channel', async () => {
    const { scheduler } = await createFakeAdapters({ platform: 'android' });
    await scheduler.setChannelName('Reminders');

    await scheduler.setChannelName('提醒');

    expect(scheduler.listChannelNames()).toEqual(['提醒']);
});

test.each([
    ['android', false],
    ['ios', true],
])('without the exact alarm permission, %s reports %s', async (platform, expected) => {
    const { scheduler } = await createFakeAdapters({ platform });

    scheduler.setExactAlarmsAllowed(false);

    expect(scheduler.canScheduleExactAlarms()).toBe(expected);
});
