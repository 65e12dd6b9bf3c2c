import { fireEvent, screen } from '@testing-library/react-native';

import { MASTER_PASSWORD } from '../../dev/test_logins';
import { actAndFlush } from './render_app';

export async function pressByRole(role, name) {
    const element = await screen.findByRole(role, { name });
    await actAndFlush(() => {
        // Not awaited: a handler that opens the Unlock sheet stays pending until it closes.
        fireEvent.press(element);
    });
}

export function pressButton(name) {
    return pressByRole('button', name);
}

export function openTab(name) {
    return pressByRole('tab', name);
}

export async function chooseMenuItem(menuTitle, itemName) {
    await pressButton(`More actions for ${menuTitle}`);
    await pressByRole('menuitem', itemName);
}

export async function fillField(label, text) {
    const field = await screen.findByLabelText(label);
    await actAndFlush(() => fireEvent.changeText(field, text));
}

export async function submitUnlockSheet(password = MASTER_PASSWORD) {
    await fillField('Master password', password);
    await pressButton('Unlock');
}

export function advanceClock(core, durationMs) {
    return actAndFlush(() => core.clock.advance(durationMs));
}

export function setAppState(core, state) {
    return actAndFlush(() => core.appState.setState(state));
}

export async function suspendAndResume(core, durationMs) {
    await setAppState(core, 'background');
    await advanceClock(core, durationMs);
    await setAppState(core, 'active');
}
