import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../core/reminders/durations';
import { bindWidget } from '../../core/widgets/bindings';
import { refreshWidgets } from '../../core/widgets/refresh';
import { WIDGET_NAMES } from '../../core/widgets/widget_ids';
import { addReminder } from '../support/records';
import { renderApp } from '../support/render_app';
import { chooseMenuItem, openTab, pressButton } from '../support/user_actions';

const FIRST_WIDGET_ID = 1;

const addRent = (core) => addReminder(core, { name: 'Rent', dueInMs: HOUR_MS });
const getDrawnCard = (core) => core.widgets.launcher.drawings.get(FIRST_WIDGET_ID);

/** Starts the app, locked, with a tap on a Reminder widget. */
function launchFromWidget(seed) {
    return renderApp({
        isUnlocked: false,
        async seed(core) {
            core.widgets.launcher.addWidget(WIDGET_NAMES.reminder);
            seed(core);
            await refreshWidgets(core);
            core.links.setInitialUrl(getDrawnCard(core).link);
        },
    });
}

async function pinRent({ isPinSupported }) {
    const core = await renderApp({ seed: addRent });
    core.widgets.launcher.isPinSupported = isPinSupported;
    await openTab('Reminders');
    await chooseMenuItem('Rent', /Add to home screen/);
    return core;
}

test('asks the launcher to pin a Reminder widget', async () => {
    const core = await pinRent({ isPinSupported: true });
    expect(core.widgets.launcher.pinRequests).toEqual(['ReminderWidget']);
    expect(screen.queryByText(/Touch and hold/)).not.toBeOnTheScreen();
});

test('shows the steps when the launcher has no pin prompt', async () => {
    await pinRent({ isPinSupported: false });
    expect(screen.getByText(/next 5 minutes and it will show “Rent”/)).toBeOnTheScreen();
});

test('binds an unbound widget through its chooser', async () => {
    const core = await launchFromWidget(addRent);
    await pressButton(/Rent/);
    expect(getDrawnCard(core).title).toBe('Rent');
});

test('opens the note of a bound widget from a cold start', async () => {
    await launchFromWidget((core) =>
        bindWidget(core, { widgetId: String(FIRST_WIDGET_ID), noteId: addRent(core) }),
    );
    expect(screen.getByLabelText('Note name')).toHaveDisplayValue('Rent');
});

test('warns in Widget help that other apps can read a widget', async () => {
    await renderApp();
    await openTab('Settings');
    await pressButton(/Widget help/);
    expect(screen.getByText(/Other apps on this phone can read/)).toBeOnTheScreen();
});
