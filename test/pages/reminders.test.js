import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/reminders/durations';
import { addReminder } from '../support/records';
import { renderApp } from '../support/render_app';
import { listTexts } from '../support/screen_queries';
import {
    advanceClock,
    chooseMenuItem,
    openTab,
    pressButton,
    suspendAndResume,
} from '../support/user_actions';

const RENT = { name: 'Rent', dueInMs: 45 * MINUTE_MS };

async function openReminders(reminders, options) {
    const core = await renderApp({
        ...options,
        seed: (seedCore) => reminders.forEach((reminder) => addReminder(seedCore, reminder)),
    });
    await openTab('Reminders');
    return core;
}

test('shows the empty state', async () => {
    await openReminders([]);
    expect(screen.getByText('No reminders')).toBeOnTheScreen();
});

test('sorts reminders into sections by their next time', async () => {
    await openReminders([
        { name: 'Note D', dueInMs: 30 * DAY_MS },
        { name: 'Note B', dueInMs: HOUR_MS },
        { name: 'Note A', dueInMs: -HOUR_MS },
        { name: 'Note C', dueInMs: 3 * DAY_MS },
    ]);
    expect(listTexts(/^(Note .|Up next|Next 7 days|Later)$/)).toEqual([
        'Note A',
        'Up next',
        'Note B',
        'Next 7 days',
        'Note C',
        'Later',
        'Note D',
    ]);
});

test.each([
    [MINUTE_MS, '44m'],
    [45 * MINUTE_MS - 30_000, '30s'],
    [45 * MINUTE_MS + 2 * HOUR_MS, 'Overdue 2h'],
])('updates a 45 minute countdown after %i ms to %s', async (elapsedMs, expectedText) => {
    const core = await openReminders([RENT]);
    await advanceClock(core, elapsedMs);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('stops the countdown while another tab is shown', async () => {
    const core = await openReminders([RENT]);
    await openTab('Settings');
    await advanceClock(core, MINUTE_MS);
    expect(screen.queryByText('44m', { includeHiddenElements: true })).toBeNull();
});

test('cancels the notification of a dismissed reminder', async () => {
    const core = await openReminders([RENT]);
    await chooseMenuItem('Rent', /^Dismiss/);
    expect(core.scheduler.listPending()).toEqual([]);
});

test('lists a dismissed reminder again after Undo', async () => {
    await openReminders([RENT]);
    await chooseMenuItem('Rent', /^Dismiss/);
    await pressButton('Undo');
    expect(screen.getByText('45m')).toBeOnTheScreen();
});

describe('a repeat that came due', () => {
    async function missMonthlyRent(options) {
        const core = await openReminders([{ ...RENT, repeat: 'monthly' }], options);
        await advanceClock(core, 3 * HOUR_MS);
    }

    test.each(['granted', 'denied'])(
        'moves to next month with permission %s',
        async (permission) => {
            await missMonthlyRent({ permission });
            expect(screen.getByText('Bank · Feb 8, 10:26 AM · Monthly')).toBeOnTheScreen();
        },
    );

    test('is listed as recently due', async () => {
        await missMonthlyRent();
        expect(screen.getByRole('button', { name: /Today, 10:26 AM/ })).toHaveTextContent(/^Rent/);
    });

    test('leaves the card when the card is cleared', async () => {
        await missMonthlyRent();
        await pressButton('Clear');
        expect(screen.queryByText('Recently due')).toBeNull();
    });

    test('leaves the card when its note is opened', async () => {
        await missMonthlyRent();
        await pressButton(/Today, 10:26 AM/);
        await pressButton('Back');
        expect(screen.queryByText('Recently due')).toBeNull();
    });
});

describe('the notification banner', () => {
    test('opens the system settings when permission is denied', async () => {
        const core = await openReminders([RENT], { permission: 'denied' });
        await pressButton('Open settings');
        expect(core.scheduler.openedSettings).toEqual(['app']);
    });

    test('disappears on returning with permission granted', async () => {
        const core = await openReminders([RENT], { permission: 'denied' });
        core.scheduler.setPermission('granted');
        await suspendAndResume(core, 1000);
        expect(screen.queryByText(/Notifications are off/)).toBeNull();
    });

    test('prompts when permission was never asked', async () => {
        const core = await openReminders([RENT], { permission: 'undetermined' });
        await pressButton('Allow');
        expect(await core.scheduler.permission()).toBe('granted');
    });

    test('reports a scheduling failure', async () => {
        const core = await openReminders([RENT]);
        core.scheduler.failScheduling(true);
        await suspendAndResume(core, 1000);
        expect(screen.getByText('Some notifications couldn’t be scheduled.')).toBeOnTheScreen();
    });
});
