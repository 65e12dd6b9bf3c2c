import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { HOUR_MS } from '../../core/reminders/durations';
import { openBank, openPinNote } from '../support/bank_vault';
import { addReminder } from '../support/records';
import { actAndFlush, renderApp } from '../support/render_app';
import {
    advanceClock,
    fillField,
    openTab,
    pressButton,
    setAppState,
} from '../support/user_actions';

function pressHardwareBack() {
    return actAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

function pickInDialog(mode, isoTime) {
    return actAndFlush(() =>
        fireEvent(screen.getByLabelText(`${mode} picker`), 'change', Date.parse(isoTime)),
    );
}

test('back closes an open sheet before the screen', async () => {
    await openBank({ isUnlocked: false });
    await pressButton('Unlock vault');
    await pressHardwareBack();
    expect(screen.getByRole('heading', { name: 'Bank' })).toBeOnTheScreen();
});

test('back asks before leaving an edited note', async () => {
    await openPinNote();
    await fillField('Note name', 'Card PIN');
    await pressHardwareBack();
    expect(screen.getByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
});

test('sets a note time with the date dialog, then the time dialog', async () => {
    await openPinNote();
    await pressButton('Set time');
    await pickInDialog('date', '2027-03-15T10:00Z');
    await pickInDialog('time', '2027-03-15T14:30Z');
    expect(screen.getByText('Mar 15, 2027')).toBeOnTheScreen();
    expect(screen.getByText('2:30 PM')).toBeOnTheScreen();
});

test('shows a banner while exact alarms are denied', async () => {
    await renderApp({
        seed(core) {
            core.scheduler.setExactAlarmsAllowed(false);
            addReminder(core, { dueInMs: HOUR_MS });
        },
    });
    await openTab('Reminders');
    expect(screen.getByText(/^Alerts may be an hour late/)).toBeOnTheScreen();
});

test('clears a copied password after 60 s in the background', async () => {
    const core = await openBank();
    await pressButton('Copy password for Bank');
    await setAppState(core, 'background');
    await advanceClock(core, 60_000);
    expect(core.clipboard.getText()).toBe('');
});

test('leaves text that was copied after the password', async () => {
    const core = await openBank();
    await pressButton('Copy password for Bank');
    core.clipboard.setText('shopping list');
    await advanceClock(core, 60_000);
    expect(core.clipboard.getText()).toBe('shopping list');
});
