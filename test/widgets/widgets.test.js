import { DAY_MS, HOUR_MS } from '../../core/reminders/durations';
import { savePreferences } from '../../core/settings/preferences';
import { NEXT_REMINDER_ID, WIDGET_NAMES } from '../../core/widgets/widget_ids';
import { CardLayout } from '../../widgets/ios/card_layout';
import { addNote, addReminder } from '../support/records';
import { flushPromises } from '../support/test_core';
import { createIosHomeScreen, evaluateLayout } from './ios_home_screen';
import { defineReminderWidgetTests } from './reminder_suite';
import { defineTodoWidgetTests } from './todo_suite';
import { startWidgetVault, startWithBoundWidget } from './widget_vault';

const startWithRent = (fields) =>
    startWithBoundWidget(createIosHomeScreen, { dueInMs: HOUR_MS, ...fields });

async function startWithNextReminderWidget(reminders) {
    const { homeScreen, core } = await startWidgetVault(createIosHomeScreen);
    reminders.forEach((fields) => addReminder(core, fields));
    await flushPromises();
    return { homeScreen, widget: await homeScreen.addReminderWidget(NEXT_REMINDER_ID) };
}

describe('Todo counter', () => defineTodoWidgetTests(createIosHomeScreen));

describe('Reminder widget', () => {
    defineReminderWidgetTests(createIosHomeScreen);

    test('shows the name, a live countdown and the due time', async () => {
        const { homeScreen, widget } = await startWithRent();
        expect((await homeScreen.readWidget(widget)).texts).toEqual([
            'Rent',
            'relative 2027-01-08T10:41:00.000Z',
            'Fri, Jan 8 at 10:41 AM',
        ]);
    });

    test('becomes overdue at the due time with the app closed', async () => {
        const { homeScreen, widget } = await startWithRent();
        await homeScreen.advanceClock(widget, HOUR_MS);
        expect((await homeScreen.readWidget(widget)).texts[1]).toBe('Overdue');
    });

    test('counts down in the chosen language', async () => {
        const { homeScreen, core, widget } = await startWithRent();
        await savePreferences(core, { language: 'zh-Hant' });
        expect((await homeScreen.readWidget(widget)).localeIdentifier).toBe('zh_Hant');
    });

    test('asks to open the app after 8 occurrences', async () => {
        const { homeScreen, widget } = await startWithRent({ repeat: 'daily' });
        await homeScreen.advanceClock(widget, 8 * DAY_MS);
        expect((await homeScreen.readWidget(widget)).texts[0]).toBe('Open Hushbell');
    });

    test('renews an expired timeline when the app opens', async () => {
        const { homeScreen, core, widget } = await startWithRent({ repeat: 'daily' });
        await homeScreen.advanceClock(widget, 8 * DAY_MS);
        core.appState.setState('active');
        expect((await homeScreen.readWidget(widget)).texts).toContain('Sat, Jan 16 at 10:41 AM');
    });
});

describe('Next reminder', () => {
    const reminders = [
        { name: 'Visa', dueInMs: DAY_MS },
        { name: 'Rent', dueInMs: HOUR_MS },
    ];

    test.each([
        [0, 'Rent'],
        [HOUR_MS, 'Visa'],
    ])('after %i ms shows %s, the soonest', async (elapsedMs, expectedName) => {
        const { homeScreen, widget } = await startWithNextReminderWidget(reminders);
        await homeScreen.advanceClock(widget, elapsedMs);
        expect((await homeScreen.readWidget(widget)).texts[0]).toBe(expectedName);
    });

    test('moves past two reminders with the same due time', async () => {
        const { homeScreen, widget } = await startWithNextReminderWidget([
            ...reminders,
            { name: 'Water', dueInMs: HOUR_MS },
        ]);
        await homeScreen.advanceClock(widget, HOUR_MS);
        expect((await homeScreen.readWidget(widget)).texts[0]).toBe('Visa');
    });

    test('shows the latest overdue reminder when none is upcoming', async () => {
        const { homeScreen, widget } = await startWithNextReminderWidget([
            { name: 'Visa', dueInMs: -DAY_MS },
            { name: 'Rent', dueInMs: -HOUR_MS },
        ]);
        expect((await homeScreen.readWidget(widget)).texts.slice(0, 2)).toEqual([
            'Rent',
            'Overdue',
        ]);
    });

    test('links to Reminders when there are none', async () => {
        const { homeScreen, widget } = await startWithNextReminderWidget([]);
        expect(await homeScreen.readWidget(widget)).toMatchObject({
            texts: ['No reminders', 'Nothing is coming up'],
            link: 'hushbell://reminders',
        });
    });

    test('stores 9 timeline entries for 100 reminders', async () => {
        const { homeScreen } = await startWithNextReminderWidget(
            Array.from({ length: 100 }, (_, index) => ({ dueInMs: (index + 1) * HOUR_MS })),
        );
        expect(homeScreen.system.timelines.get(WIDGET_NAMES.reminder)).toHaveLength(9);
    });
});

test('draws a placeholder from empty props', () => {
    expect(evaluateLayout(CardLayout, {}, {}).props.systemName).toBe('bell.fill');
});

test('reloads no timeline after a write that no widget shows', async () => {
    const { homeScreen, core } = await startWithRent();
    const { reloadCount } = homeScreen.system;
    addNote(core);
    await flushPromises();
    expect(homeScreen.system.reloadCount).toBe(reloadCount);
});

test('excludes the stored timelines from system backups', async () => {
    const { homeScreen } = await startWithRent();
    expect(homeScreen.system.backupExclusions).toEqual(['/AppGroup/Library']);
});
