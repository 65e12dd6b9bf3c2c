import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../core/reminders/durations';
import { lockVault } from '../../core/vault/session';
import { MASTER_PASSWORD, NEW_MASTER_PASSWORD } from '../../dev/test_logins';
import { decryptBackupText } from '../core/backup/reference_decryptor';
import { seedBackupRecords } from '../support/backups';
import { actAndFlush, renderApp } from '../support/render_app';
import {
    advanceClock,
    fillField,
    openTab,
    pressButton,
    submitUnlockSheet,
} from '../support/user_actions';

const BANNER_TEXT = 'Your changes have gone two weeks without a backup.';

async function openSettings(options) {
    const core = await renderApp({ seed: seedBackupRecords, ...options });
    await openTab('Settings');
    return core;
}

/** Advances no timer, so the backup waits at its first stage. */
function startBackup() {
    return act(async () => {
        fireEvent.press(screen.getByRole('button', { name: /^Back up/ }));
    });
}

test('unlocks, then opens the share sheet with a dated file', async () => {
    const core = await openSettings({ isUnlocked: false });
    await pressButton(/^Back up/);
    await submitUnlockSheet();
    expect(core.files.sharedFiles).toMatchObject([
        { name: 'hushbell-backup-2027-01-08-0941.json' },
    ]);
});

test('shows the current stage', async () => {
    await openSettings();
    await startBackup();
    expect(screen.getByRole('progressbar', { name: 'Encrypting your data…' })).toBeOnTheScreen();
});

test('does not count a share that was not confirmed', async () => {
    await openSettings();
    await pressButton(/^Back up/);
    await pressButton('Close');
    expect(screen.getByText('Never')).toBeOnTheScreen();
});

test('shows the age of a confirmed backup', async () => {
    const core = await openSettings();
    await pressButton(/^Back up/);
    await pressButton('Yes, I kept it');
    await advanceClock(core, 3 * DAY_MS);
    expect(screen.getByText('3 days ago')).toBeOnTheScreen();
});

test('explains a full disk', async () => {
    const core = await openSettings();
    core.files.failWriting(true);
    await pressButton(/^Back up/);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t write the backup file/);
});

describe('a lock during the backup', () => {
    async function interruptBackup() {
        const core = await openSettings();
        await startBackup();
        await actAndFlush(() => lockVault(core));
        return core;
    }

    test('has its own message', async () => {
        await interruptBackup();
        expect(screen.getByRole('alert')).toHaveTextContent(/^Hushbell locked before/);
    });

    test('can be retried after an unlock', async () => {
        const core = await interruptBackup();
        await pressButton('Try again');
        await submitUnlockSheet();
        expect(core.files.sharedFiles).toHaveLength(1);
    });
});

test('offers a backup under the new password after a password change', async () => {
    const core = await openSettings();
    await pressButton('Change master password');
    await fillField('Current password', MASTER_PASSWORD);
    await fillField('New password', NEW_MASTER_PASSWORD);
    await fillField('Confirm password', NEW_MASTER_PASSWORD);
    await pressButton('Change password');
    await pressButton('Back up now');
    const { secrets } = decryptBackupText(core.files.sharedFiles[0].text, NEW_MASTER_PASSWORD);
    expect(secrets['note:pin']).toBe('密碼 4821 🔐');
});

describe('the Accounts banner', () => {
    async function renderAfterChange(elapsedMs) {
        await advanceClock(await renderApp({ seed: seedBackupRecords }), elapsedMs);
    }

    test('is absent 13 days after a change', async () => {
        await renderAfterChange(13 * DAY_MS);
        expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
    });

    test('appears 14 days after a change', async () => {
        await renderAfterChange(14 * DAY_MS);
        expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    });

    test('can be dismissed', async () => {
        await renderAfterChange(14 * DAY_MS);
        await pressButton('Dismiss');
        expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
    });

    test('disappears after a backup', async () => {
        await renderAfterChange(14 * DAY_MS);
        await pressButton('Back up now');
        await pressButton('Yes, I kept it');
        expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
    });
});
