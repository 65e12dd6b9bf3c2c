import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/reminders/durations';
import { createAndroidHomeScreen } from './android_home_screen';
import { defineReminderWidgetTests } from './reminder_suite';
import { defineTodoWidgetTests } from './todo_suite';
import { startWithBoundWidget } from './widget_vault';

const startWithRent = (dueInMs) => startWithBoundWidget(createAndroidHomeScreen, { dueInMs });

describe('Todo counter', () => defineTodoWidgetTests(createAndroidHomeScreen));

describe('Reminder widget', () => {
    defineReminderWidgetTests(createAndroidHomeScreen);

    test('shows the name, the remaining time and the due time', async () => {
        const { homeScreen, widget } = await startWithRent(
            3 * DAY_MS + 4 * HOUR_MS + 12 * MINUTE_MS,
        );
        expect((await homeScreen.readWidget(widget)).texts).toEqual([
            'Rent',
            '3d 4h 12m',
            'Mon, Jan 11 at 1:53 PM',
        ]);
    });

    test.each([
        [15 * MINUTE_MS, '45m'],
        [HOUR_MS, 'Due now'],
        [3 * HOUR_MS, 'Overdue 2h'],
    ])('after %i ms of a one-hour countdown shows %s', async (elapsedMs, expectedText) => {
        const { homeScreen, widget } = await startWithRent(HOUR_MS);
        await homeScreen.advanceClock(widget, elapsedMs);
        expect((await homeScreen.readWidget(widget)).texts[1]).toBe(expectedText);
    });

    test('gives its text to a screen reader', async () => {
        const { homeScreen, widget } = await startWithRent(HOUR_MS);
        expect((await homeScreen.readWidget(widget)).accessibilityLabel).toBe(
            'Rent, 1h 0m, Fri, Jan 8 at 10:41 AM',
        );
    });
});
