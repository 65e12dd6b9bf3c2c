import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../core/reminders/durations';
import { seedBackupRecords } from '../support/backups';
import { renderApp } from '../support/render_app';
import { openTab, pressButton, suspendAndResume } from '../support/user_actions';

async function openCreatedBackup() {
    const core = await renderApp({ seed: seedBackupRecords });
    await openTab('Settings');
    await pressButton(/^Back up/);
    return core;
}

test('counts a save to a directory without a confirmation', async () => {
    await openCreatedBackup();
    await pressButton('Save to a folder');
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
    expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('asks for a confirmation after a share', async () => {
    await openCreatedBackup();
    await pressButton('Share');
    expect(screen.getByRole('heading', { name: 'Did you keep the file?' })).toBeOnTheScreen();
});

test('stays open when the directory picker is cancelled', async () => {
    const core = await openCreatedBackup();
    core.files.setSaveCancelled(true);
    await pressButton('Save to a folder');
    expect(screen.getByRole('heading', { name: 'Your backup is ready' })).toBeOnTheScreen();
});

test('explains a failed save', async () => {
    const core = await openCreatedBackup();
    core.files.failWriting(true);
    await pressButton('Save to a folder');
    expect(screen.getByRole('alert')).toHaveTextContent(/choose another folder/);
});

test('saves a created backup after an auto-lock', async () => {
    const core = await openCreatedBackup();
    await suspendAndResume(core, 2 * MINUTE_MS);
    await pressButton('Save to a folder');
    expect(core.files.savedFiles).toHaveLength(1);
});
