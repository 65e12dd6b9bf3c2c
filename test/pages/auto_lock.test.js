import { screen } from '@testing-library/react-native';

import { openBank } from '../support/bank_vault';
import { renderApp } from '../support/render_app';
import {
    fillField,
    openTab,
    pressButton,
    pressByRole,
    setAppState,
    suspendAndResume,
} from '../support/user_actions';

test.each(['inactive', 'background'])('covers the screen in the %s state', async (state) => {
    const core = await openBank();
    await setAppState(core, state);
    expect(screen.getByRole('img', { name: 'Hushbell' })).toBeOnTheScreen();
});

test('stays unlocked after 59 s in the background', async () => {
    const core = await openBank();
    await suspendAndResume(core, 59_000);
    expect(screen.getByText('Debit 4821')).toBeOnTheScreen();
});

test('locks after 60 s in the background', async () => {
    const core = await openBank();
    await suspendAndResume(core, 60_000);
    expect(screen.getByText('Locked')).toBeOnTheScreen();
});

test('uses the timeout chosen in Settings', async () => {
    const core = await renderApp();
    await openTab('Settings');
    await pressButton(/^Auto-lock/);
    await pressByRole('radio', 'After 5 minutes');
    await suspendAndResume(core, 299_000);
    expect(screen.getByRole('button', { name: 'Lock vault' })).toBeOnTheScreen();
});

test('clears a master password left in the Unlock sheet', async () => {
    const core = await renderApp({ isUnlocked: false });
    await pressButton('Unlock vault');
    await fillField('Master password', 'half typed');
    await suspendAndResume(core, 60_000);
    expect(screen.getByLabelText('Master password')).toHaveDisplayValue('');
});
