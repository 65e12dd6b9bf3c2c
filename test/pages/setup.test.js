import { screen } from '@testing-library/react-native';

import {
    MASTER_PASSWORD,
    SHORT_MASTER_PASSWORD,
    WRONG_MASTER_PASSWORD,
} from '../../dev/test_logins';
import { launchApp, restartApp } from '../support/render_app';
import { fillField, pressButton, pressByRole } from '../support/user_actions';

async function submitSetup(password, confirmation = password) {
    await fillField('Master password', password);
    await fillField('Confirm password', confirmation);
    await pressButton('Create my vault');
}

test('opens the empty Accounts tab after setting the password twice', async () => {
    await launchApp();
    await submitSetup(MASTER_PASSWORD);
    expect(screen.getByRole('tab', { name: 'Accounts' })).toBeSelected();
    expect(screen.getByText('No accounts yet')).toBeOnTheScreen();
});

test('rejects a password of five characters', async () => {
    await launchApp();
    await submitSetup(SHORT_MASTER_PASSWORD);
    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 6 characters.');
});

test('rejects a confirmation that differs', async () => {
    await launchApp();
    await submitSetup(MASTER_PASSWORD, WRONG_MASTER_PASSWORD);
    expect(screen.getByRole('alert')).toHaveTextContent(/don’t match/);
});

test('clears a field error on typing', async () => {
    await launchApp();
    await submitSetup(SHORT_MASTER_PASSWORD);
    await fillField('Master password', MASTER_PASSWORD);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('rates a common password as very weak', async () => {
    await launchApp();
    await fillField('Master password', MASTER_PASSWORD);
    expect(screen.getByText('Very weak')).toBeOnTheScreen();
});

test('keeps the typed password when the write fails', async () => {
    const core = await launchApp();
    core.database.failWrite(1);
    await submitSetup(MASTER_PASSWORD);
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Master password')).toHaveDisplayValue(MASTER_PASSWORD);
});

test('switches language before the vault exists', async () => {
    await launchApp();
    await pressByRole('radio', '简体中文');
    expect(screen.getByRole('button', { name: '创建保险库' })).toBeOnTheScreen();
});

test('starts locked after a restart', async () => {
    const core = await launchApp();
    await submitSetup(MASTER_PASSWORD);
    await restartApp(core);
    expect(screen.getByRole('button', { name: 'Unlock vault' })).toBeOnTheScreen();
});
