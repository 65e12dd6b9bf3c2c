import { HOUR_MS, MINUTE_MS } from '../../core/reminders/durations';
import { getBoundNotes } from '../../core/widgets/bindings';
import { pinReminder } from '../../core/widgets/pinning';
import { WIDGET_NAMES } from '../../core/widgets/widget_ids';
import { addNote, addReminder } from '../support/records';
import { createTestVault, flushPromises, getRestartOptions } from '../support/test_core';
import { createAndroidHomeScreen } from './android_home_screen';
import { addTodos, startWidgetVault, startWithBoundWidget } from './widget_vault';

const startWithRent = () => startWithBoundWidget(createAndroidHomeScreen, { dueInMs: HOUR_MS });

async function removeWidget(homeScreen, widget) {
    homeScreen.system.removeWidget(widget);
    await homeScreen.sendAction(widget, 'WIDGET_DELETED');
}

function pinVisaReminder(core) {
    return pinReminder(core, addReminder(core, { name: 'Visa', dueInMs: HOUR_MS }));
}

test('draws from a locked vault in a process that the task starts', async () => {
    const core = await createTestVault();
    addTodos(core, 3);
    const homeScreen = await createAndroidHomeScreen(getRestartOptions(core));
    const widget = await homeScreen.addTodoWidget();
    expect((await homeScreen.readWidget(widget)).texts).toEqual(['3', 'open todos']);
});

test('explains a database that does not open, in the stored language', async () => {
    const homeScreen = await createAndroidHomeScreen({
        databaseBytes: new Uint8Array(4096).fill(7),
    });
    await homeScreen.adapters.preferences.write({ language: 'zh-Hans', autoLockMin: 1 });
    const widgets = [await homeScreen.addReminderWidget(), await homeScreen.addTodoWidget()];
    for (const widget of widgets) {
        expect((await homeScreen.readWidget(widget)).texts[0]).toBe('无法读取数据');
    }
});

test('uses a time zone and a language that changed in the background', async () => {
    const { homeScreen, core, widget } = await startWithRent();
    core.locale.setTimeZone('Asia/Taipei');
    core.locale.setLanguageTags(['zh-TW']);
    await homeScreen.sendAction(widget, 'WIDGET_UPDATE');
    expect((await homeScreen.readWidget(widget)).texts).toContain('1月8日 週五 下午6:41');
});

test('redraws only the requested widget when no content changed', async () => {
    const { homeScreen, widget } = await startWithRent();
    await homeScreen.addTodoWidget();
    homeScreen.system.drawings.clear();
    await homeScreen.sendAction(widget, 'WIDGET_UPDATE');
    expect([...homeScreen.system.drawings.keys()]).toEqual([widget.widgetId]);
});

test('draws nothing after a write that no widget shows', async () => {
    const { homeScreen, core } = await startWithRent();
    homeScreen.system.drawings.clear();
    addNote(core);
    await flushPromises();
    expect(homeScreen.system.drawings.size).toBe(0);
});

test('deletes the binding of a removed widget', async () => {
    const { homeScreen, core, widget } = await startWithRent();
    await removeWidget(homeScreen, widget);
    expect(getBoundNotes(core).size).toBe(0);
});

describe('periodic refresh', () => {
    test('is scheduled while a widget remains', async () => {
        const { homeScreen, widget } = await startWithRent();
        await homeScreen.addTodoWidget();
        await removeWidget(homeScreen, widget);
        expect(homeScreen.system.isRefreshScheduled).toBe(true);
    });

    test('is cancelled with the last widget', async () => {
        const { homeScreen, widget } = await startWithRent();
        await removeWidget(homeScreen, widget);
        expect(homeScreen.system.isRefreshScheduled).toBe(false);
    });
});

describe('pin request', () => {
    test.each(['WIDGET_ADDED', 'WIDGET_RESIZED'])(
        'binds the new widget on %s',
        async (widgetAction) => {
            const { homeScreen, core } = await startWidgetVault(createAndroidHomeScreen);
            await pinVisaReminder(core);
            await flushPromises();
            const widget = homeScreen.system.addWidget(WIDGET_NAMES.reminder);
            await homeScreen.sendAction(widget, widgetAction);
            expect((await homeScreen.readWidget(widget)).texts[0]).toBe('Visa');
        },
    );

    test('leaves an earlier unbound widget unbound', async () => {
        const { homeScreen, core } = await startWidgetVault(createAndroidHomeScreen);
        const earlierWidget = await homeScreen.addReminderWidget();
        await pinVisaReminder(core);
        await homeScreen.addReminderWidget();
        expect((await homeScreen.readWidget(earlierWidget)).texts[0]).toBe('Choose a reminder');
    });

    test('binds one widget only', async () => {
        const { homeScreen, core } = await startWidgetVault(createAndroidHomeScreen);
        await pinVisaReminder(core);
        await removeWidget(homeScreen, await homeScreen.addReminderWidget());
        const secondWidget = await homeScreen.addReminderWidget();
        expect((await homeScreen.readWidget(secondWidget)).texts[0]).toBe('Choose a reminder');
    });

    test('expires after 5 minutes', async () => {
        const { homeScreen, core } = await startWidgetVault(createAndroidHomeScreen);
        await pinVisaReminder(core);
        core.clock.advance(5 * MINUTE_MS);
        const widget = await homeScreen.addReminderWidget();
        expect((await homeScreen.readWidget(widget)).texts[0]).toBe('Choose a reminder');
    });
});
