import { screen } from '@testing-library/react-native';

import { MASTER_PASSWORD, NEW_MASTER_PASSWORD, WRONG_MASTER_PASSWORD } from '../../dev/test_logins';
import { seedBank } from '../support/bank_vault';
import { corruptSecret } from '../support/records';
import { renderApp, restartApp } from '../support/render_app';
import { fillField, openTab, pressButton, submitUnlockSheet } from '../support/user_actions';

async function submitPasswordChange(currentPassword = MASTER_PASSWORD) {
    await openTab('Settings');
    await pressButton('Change master password');
    await fillField('Current password', currentPassword);
    await fillField('New password', NEW_MASTER_PASSWORD);
    await fillField('Confirm password', NEW_MASTER_PASSWORD);
    await pressButton('Change password');
}

async function revealAfterChange(unlockPassword) {
    const core = await renderApp({ seed: seedBank });
    await submitPasswordChange();
    await restartApp(core);
    await pressButton(/^Bank/);
    await pressButton('Show password for Bank');
    await submitUnlockSheet(unlockPassword);
}

test('rejects the old password after a change', async () => {
    await revealAfterChange(MASTER_PASSWORD);
    expect(screen.getByRole('alert')).toHaveTextContent('Incorrect master password');
});

test('reveals the same secrets with the new password', async () => {
    await revealAfterChange(NEW_MASTER_PASSWORD);
    expect(screen.getByText('p@ss')).toBeOnTheScreen();
    expect(screen.getByText('Debit 4821')).toBeOnTheScreen();
});

test('counts a wrong current password toward the lockout', async () => {
    await renderApp();
    await submitPasswordChange(WRONG_MASTER_PASSWORD);
    expect(screen.getByText('4 tries, then 30 s wait')).toBeOnTheScreen();
});

test('names the record that stops the change', async () => {
    const core = await renderApp({ seed: seedBank });
    corruptSecret(core, { kind: 'note', id: 'pin' });
    await submitPasswordChange();
    expect(screen.getByRole('alert')).toHaveTextContent(/^“PIN” can’t be decrypted/);
});
