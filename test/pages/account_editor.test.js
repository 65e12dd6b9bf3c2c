import { fireEvent, screen } from '@testing-library/react-native';

import { readAccountPassword } from '../../core/accounts/accounts';
import { openBankEditor } from '../support/bank_vault';
import { actAndFlush, renderApp } from '../support/render_app';
import { flushPromises } from '../support/test_core';
import { fillField, pressButton, pressByRole, submitUnlockSheet } from '../support/user_actions';

const PASSWORD_LABEL = 'Password (optional)';

async function openNewAccount() {
    const core = await renderApp();
    await pressButton('Add account');
    return core;
}

test('opens a new account after saving it', async () => {
    await openNewAccount();
    await fillField('Name', 'Harbor Bank');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Harbor Bank' })).toBeOnTheScreen();
});

test('creates one account on a double tap of Save', async () => {
    await openNewAccount();
    await fillField('Name', 'Harbor Bank');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await actAndFlush(async () => {
        fireEvent.press(saveButton);
        await flushPromises();
        fireEvent.press(saveButton);
    });
    await pressButton('Back');
    expect(screen.getAllByRole('button', { name: /^Harbor Bank/ })).toHaveLength(1);
});

test.each([
    ['an empty name', '  ', 'Enter a name.'],
    ['a name of 61 characters', 'x'.repeat(61), 'Shorten this to 60 characters or fewer.'],
])('keeps %s and shows its error', async (_, name, expectedError) => {
    await openNewAccount();
    await fillField('Name', name);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByLabelText('Name')).toHaveProp('value', name);
});

test('counts an emoji as one character', async () => {
    await openNewAccount();
    await fillField('Name', '🏦🏦');
    expect(screen.getByText('2 / 60')).toBeOnTheScreen();
});

test('keeps the form when the write fails', async () => {
    const core = await openBankEditor();
    await fillField(PASSWORD_LABEL, 'n3w');
    core.database.failWrite(1);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText(PASSWORD_LABEL)).toHaveDisplayValue('n3w');
});

test('copies a password with its outer spaces', async () => {
    const core = await openBankEditor();
    await fillField(PASSWORD_LABEL, '  k9 Tz ');
    await pressButton('Save');
    await pressButton('Copy password for Bank');
    expect(core.clipboard.getText()).toBe('  k9 Tz ');
});

test('keeps the password of an account renamed while locked', async () => {
    await openBankEditor({ isUnlocked: false });
    await fillField('Name', 'Savings');
    await pressButton('Save');
    await pressButton('Show password for Savings');
    await submitUnlockSheet();
    expect(screen.getByText('p@ss')).toBeOnTheScreen();
});

describe('the generator', () => {
    test('fills in 20 characters', async () => {
        await openNewAccount();
        await pressButton('Generate a password');
        expect(screen.getByLabelText(PASSWORD_LABEL)).toHaveDisplayValue(/^.{20}$/);
    });

    test('generates again when an option changes', async () => {
        await openNewAccount();
        await pressButton('Generate a password');
        await pressByRole('switch', 'Symbols');
        expect(screen.getByLabelText(PASSWORD_LABEL)).toHaveDisplayValue(/^[A-Za-z0-9]{20}$/);
    });
});

describe('leaving with changes', () => {
    async function leaveWithNewPassword() {
        const core = await openBankEditor();
        await fillField(PASSWORD_LABEL, 'n3w');
        await pressButton('Back');
        return core;
    }

    test.each([
        ['Save', 'n3w'],
        ['Discard', 'p@ss'],
    ])('%s closes the editor with the password %s', async (choice, expectedPassword) => {
        const core = await leaveWithNewPassword();
        await pressButton(choice);
        expect(screen.getByRole('heading', { name: 'Bank' })).toBeOnTheScreen();
        expect(readAccountPassword(core, 'bank')).toBe(expectedPassword);
    });

    test('Keep editing returns to the form', async () => {
        await leaveWithNewPassword();
        await pressButton('Keep editing');
        expect(screen.getByLabelText(PASSWORD_LABEL)).toHaveDisplayValue('n3w');
    });

    test('does not ask after the change is typed back', async () => {
        await openBankEditor();
        await fillField('Name', 'Banks');
        await fillField('Name', 'Bank');
        await pressButton('Back');
        expect(screen.getByRole('heading', { name: 'Bank' })).toBeOnTheScreen();
    });
});
