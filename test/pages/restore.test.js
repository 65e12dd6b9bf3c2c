import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../core/reminders/durations';
import { MASTER_PASSWORD, WRONG_MASTER_PASSWORD } from '../../dev/test_logins';
import { createBackupText, createSeededBackupText, PAYMENT_TIME } from '../support/backups';
import { failUnlock } from '../support/master_password';
import { addAccount } from '../support/records';
import {
    actAndFlush,
    createScreenAdapters,
    launchApp,
    mountApp,
    renderApp,
} from '../support/render_app';
import { openTodos, runAccessibilityAction } from '../support/todo_screen';
import { fillField, openTab, pressButton, suspendAndResume } from '../support/user_actions';

const PASSWORD_LABEL = 'Backup’s master password';
const SUMMARY_TEXT = 'The backup’s password is now your master password.';

let backupText;

beforeAll(async () => {
    backupText = await createSeededBackupText({ now: Date.parse('2026-12-24T18:30:00Z') });
});

async function openRestore() {
    const core = await renderApp({ seed: (seedCore) => addAccount(seedCore, { name: 'Old' }) });
    await openTab('Settings');
    await pressButton('Restore');
    return core;
}

function chooseFile({ files }, file = { text: backupText }) {
    files.setPickedFile(file);
    return pressButton('Choose a file');
}

async function confirmFile(adapters, file) {
    await chooseFile(adapters, file);
    await pressButton('Replace all data');
}

async function submitPassword(password = MASTER_PASSWORD) {
    await fillField(PASSWORD_LABEL, password);
    await pressButton('Restore backup');
}

test('restores the records and the reminders into a new install', async () => {
    const core = await launchApp();
    await pressButton('Restore from a backup');
    await chooseFile(core);
    await pressButton('Continue');
    await submitPassword();
    await pressButton('Done');
    expect(screen.getByText('青山銀行')).toBeOnTheScreen();
    expect(core.scheduler.listPending()).toMatchObject([
        { title: 'Card payment', fireAt: PAYMENT_TIME },
    ]);
});

test('restores from "Forgot your password?" while locked', async () => {
    const core = await renderApp({ isUnlocked: false });
    await pressButton('Unlock vault');
    await pressButton('Forgot your password?');
    await pressButton('Restore from a backup');
    await confirmFile(core);
    await submitPassword();
    expect(screen.getByText(SUMMARY_TEXT)).toBeOnTheScreen();
});

test('removes an Undo that would write into the restored data', async () => {
    const core = await openTodos(['Pay']);
    await runAccessibilityAction('Pay', 'delete');
    await openTab('Settings');
    await pressButton('Restore');
    await confirmFile(core);
    await submitPassword();
    await pressButton('Done');
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('resets navigation to Accounts', async () => {
    await confirmFile(await openRestore());
    await submitPassword();
    await pressButton('Done');
    expect(screen.getByRole('tab', { name: 'Accounts' })).toBeSelected();
});

test('asks with the date of the backup and the counts to be replaced', async () => {
    await chooseFile(await openRestore());
    expect(screen.getByRole('heading', { name: 'Replace all data?' })).toBeOnTheScreen();
    expect(screen.getByText('Dec 24, 2026, 6:30 PM')).toBeOnTheScreen();
    expect(screen.getAllByText(/^\d+$/).map((text) => text.props.children)).toEqual([
        '1',
        '0',
        '0',
    ]);
});

test('keeps the data after Cancel', async () => {
    await chooseFile(await openRestore());
    await pressButton('Cancel');
    await openTab('Accounts');
    expect(screen.getByText('Old')).toBeOnTheScreen();
});

test('shows the current stage', async () => {
    await confirmFile(await openRestore());
    await fillField(PASSWORD_LABEL, MASTER_PASSWORD);
    fireEvent.press(screen.getByRole('button', { name: 'Restore backup' }));
    expect(screen.getByRole('progressbar', { name: 'Checking the password…' })).toBeOnTheScreen();
});

test.each([
    [{ text: '' }, /damaged or isn’t a Hushbell backup/],
    [{ text: '{"formatVersion":2}' }, /\(version 2\)\. Update Hushbell/],
    [{ isUnavailable: true }, /download it to your phone first/],
    [{ size: 200_000_000 }, /over 128 MB/],
])('explains why the file %j is refused', async (file, expectedMessage) => {
    await chooseFile(await openRestore(), file);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('offers another file when the payload is damaged', async () => {
    const text = JSON.stringify({ ...JSON.parse(backupText), payload: 'AAAA' });
    await confirmFile(await openRestore(), { text });
    await submitPassword();
    await pressButton('Choose another file');
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('keeps the typed password when the write fails', async () => {
    const core = await openRestore();
    await confirmFile(core);
    core.database.failWrite(12);
    await submitPassword();
    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
    expect(screen.getByLabelText(PASSWORD_LABEL)).toHaveDisplayValue(MASTER_PASSWORD);
});

describe('the password', () => {
    test('has its own message when wrong', async () => {
        await confirmFile(await openRestore());
        await submitPassword(WRONG_MASTER_PASSWORD);
        expect(screen.getByRole('alert')).toHaveTextContent('Incorrect password for this backup');
    });

    test('can be retried without picking the file again', async () => {
        await confirmFile(await openRestore());
        await submitPassword(WRONG_MASTER_PASSWORD);
        await submitPassword();
        expect(screen.getByText(SUMMARY_TEXT)).toBeOnTheScreen();
    });

    test('shows the lockout for a backup of this vault', async () => {
        const core = await openRestore();
        await actAndFlush(() => failUnlock(core, 4));
        await confirmFile(core, { text: await createBackupText(core) });
        await submitPassword(WRONG_MASTER_PASSWORD);
        expect(screen.getByText('Try again in 30 s')).toBeOnTheScreen();
    });

    test('is cleared by an auto-lock', async () => {
        const core = await openRestore();
        await confirmFile(core);
        await fillField(PASSWORD_LABEL, MASTER_PASSWORD);
        await suspendAndResume(core, MINUTE_MS);
        expect(screen.getByLabelText(PASSWORD_LABEL)).toHaveDisplayValue('');
    });
});

describe('from the database failure screen', () => {
    async function openRecovery() {
        const adapters = await createScreenAdapters({
            databaseBytes: Buffer.alloc(4096, 'corrupt'),
        });
        await mountApp(adapters);
        await pressButton('Restore from a backup');
        await confirmFile(adapters);
        return adapters;
    }

    test('opens the restored vault', async () => {
        await openRecovery();
        await submitPassword();
        await pressButton('Done');
        expect(screen.getByText('Harbor Bank')).toBeOnTheScreen();
    });

    test('schedules reminders before the summary is closed', async () => {
        const { scheduler } = await openRecovery();
        await submitPassword();
        expect(scheduler.listPending()).toMatchObject([{ title: 'Card payment' }]);
    });

    test('does not archive the database after a wrong password', async () => {
        const { database } = await openRecovery();
        await submitPassword(WRONG_MASTER_PASSWORD);
        expect(database.archiveCount).toBe(0);
    });

    test('can be retried after a failed write', async () => {
        const { database } = await openRecovery();
        database.failWrite(12);
        await submitPassword();
        expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save the restored vault/);
        await pressButton('Restore backup');
        expect(screen.getByText(SUMMARY_TEXT)).toBeOnTheScreen();
    });

    test('clears the password after a minute in the background', async () => {
        const adapters = await openRecovery();
        await fillField(PASSWORD_LABEL, MASTER_PASSWORD);
        await suspendAndResume(adapters, MINUTE_MS);
        expect(screen.getByLabelText(PASSWORD_LABEL)).toHaveDisplayValue('');
    });
});
