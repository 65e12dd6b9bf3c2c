import { fireEvent, screen } from '@testing-library/react-native';

import { WRONG_MASTER_PASSWORD } from '../../dev/test_logins';
import { openBank } from '../support/bank_vault';
import { actAndFlush, restartApp } from '../support/render_app';
import { advanceClock, fillField, pressButton, submitUnlockSheet } from '../support/user_actions';

async function openUnlockSheet() {
    const core = await openBank({ isUnlocked: false });
    await pressButton('Show password for Bank');
    return core;
}

async function failAttempts(attemptCount) {
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
        await submitUnlockSheet(WRONG_MASTER_PASSWORD);
    }
}

describe('a locked account', () => {
    test('shows names, a masked password and locked content', async () => {
        await openBank({ isUnlocked: false });
        expect(screen.getByLabelText('Hidden password')).toHaveTextContent('••••••••••');
        expect(screen.getByRole('button', { name: /^PIN/ })).toHaveTextContent(/Locked$/);
    });

    test('opens the Unlock sheet on reveal', async () => {
        await openUnlockSheet();
        expect(screen.getByText('to see the password for Bank')).toBeOnTheScreen();
    });

    test('completes the reveal after unlocking', async () => {
        await openUnlockSheet();
        await submitUnlockSheet();
        expect(screen.getByText('p@ss')).toBeOnTheScreen();
    });

    test('drops the reveal when the sheet is closed', async () => {
        await openUnlockSheet();
        await pressButton('Close');
        await pressButton('Unlock vault');
        await submitUnlockSheet();
        expect(screen.getByLabelText('Hidden password')).toBeOnTheScreen();
    });
});

describe('a wrong password', () => {
    test.each([1, 5])('shows an error at attempt %i', async (attemptCount) => {
        await openUnlockSheet();
        await failAttempts(attemptCount);
        expect(screen.getByRole('alert')).toHaveTextContent('Incorrect master password');
    });

    test('counts the remaining attempts', async () => {
        await openUnlockSheet();
        await failAttempts(2);
        expect(screen.getByText('3 tries, then 30 s wait')).toBeOnTheScreen();
    });

    test('counts a double submit as one attempt', async () => {
        await openUnlockSheet();
        await fillField('Master password', WRONG_MASTER_PASSWORD);
        const field = screen.getByLabelText('Master password');
        await actAndFlush(() => {
            fireEvent(field, 'submitEditing');
            fireEvent(field, 'submitEditing');
        });
        expect(screen.getByText('4 tries, then 30 s wait')).toBeOnTheScreen();
    });

    test('vibrates each time', async () => {
        const core = await openUnlockSheet();
        await failAttempts(2);
        expect(core.haptics.errorCount).toBe(2);
    });

    test('keeps the input disabled 29 s after the fifth failure', async () => {
        const core = await openUnlockSheet();
        await failAttempts(5);
        await advanceClock(core, 29_000);
        expect(screen.getByLabelText('Master password')).toBeDisabled();
        expect(screen.getByText('Try again in 1 s')).toBeOnTheScreen();
    });

    test('accepts the password 30 s after the fifth failure', async () => {
        const core = await openUnlockSheet();
        await failAttempts(5);
        await advanceClock(core, 30_000);
        await submitUnlockSheet();
        expect(screen.getByText('p@ss')).toBeOnTheScreen();
    });

    test('keeps the lockout after a restart', async () => {
        const core = await openUnlockSheet();
        await failAttempts(5);
        await restartApp(core);
        await pressButton('Unlock vault');
        expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
    });
});

test('asks for a password instead of counting an empty attempt', async () => {
    await openUnlockSheet();
    await submitUnlockSheet('');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter your master password.');
});

test('removes every visible secret on a manual lock', async () => {
    await openBank();
    await pressButton('Show password for Bank');
    await pressButton('Lock vault');
    expect(screen.queryByText(/p@ss|Debit 4821/, { includeHiddenElements: true })).toBeNull();
});

describe('a forgotten password', () => {
    async function openEraseDialog() {
        await openUnlockSheet();
        await pressButton('Forgot your password?');
        await pressButton('Erase all data');
    }

    test('requires the typed word before erasing', async () => {
        await openEraseDialog();
        await fillField('Type ERASE to confirm', 'ERAS');
        expect(screen.getByRole('button', { name: 'Erase all data' })).toBeDisabled();
    });

    test('returns to first run after erasing', async () => {
        await openEraseDialog();
        await fillField('Type ERASE to confirm', 'erase');
        await pressButton('Erase all data');
        expect(screen.getByRole('button', { name: 'Create my vault' })).toBeOnTheScreen();
    });
});
