import { screen } from '@testing-library/react-native';

import { addAccount } from '../support/records';
import { renderApp } from '../support/render_app';
import { listTexts } from '../support/screen_queries';
import {
    advanceClock,
    fillField,
    openTab,
    pressButton,
    submitUnlockSheet,
    suspendAndResume,
} from '../support/user_actions';

function seedSites(core, siteCount = 3) {
    for (let number = 1; number <= siteCount; number += 1) {
        addAccount(core, { name: `Site ${number}`, password: `secret${number}` });
    }
    addAccount(core, { name: 'Site without a password' });
}

async function openPasswords(options) {
    const core = await renderApp({ seed: seedSites, ...options });
    await openTab('Passwords');
    return core;
}

async function unlockPasswords() {
    await pressButton('Unlock');
    await submitUnlockSheet();
}

test('lists the accounts that have a password after unlocking', async () => {
    await openPasswords({ isUnlocked: false });
    await unlockPasswords();
    expect(listTexts(/^Site/)).toEqual(['Site 1', 'Site 2', 'Site 3']);
});

test('returns to the placeholder on lock', async () => {
    await openPasswords();
    await pressButton('Lock vault');
    expect(screen.getByText('Passwords are locked')).toBeOnTheScreen();
});

test('shows the empty state', async () => {
    await openPasswords({ seed: addAccount });
    expect(screen.getByText('No passwords yet')).toBeOnTheScreen();
});

test('filters by account name', async () => {
    await openPasswords();
    await fillField('Search passwords', 'site 2');
    expect(listTexts(/^Site/)).toEqual(['Site 2']);
});

test('shows the no-match state', async () => {
    await openPasswords();
    await fillField('Search passwords', 'secret1');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test.each([
    [59_999, 'secret2'],
    [60_000, ''],
])('%i ms after a copy, the clipboard holds "%s"', async (elapsedMs, expectedText) => {
    const core = await openPasswords();
    await pressButton('Copy password for Site 2');
    await advanceClock(core, elapsedMs);
    expect(core.clipboard.getText()).toBe(expectedText);
});

test.each([
    ['a lock', () => pressButton('Lock vault').then(unlockPasswords)],
    ['leaving the tab', () => openTab('Settings').then(() => openTab('Passwords'))],
    ['the background', (core) => suspendAndResume(core, 1000)],
])('hides a revealed password after %s', async (_, interrupt) => {
    const core = await openPasswords();
    await pressButton('Show password for Site 2');
    await interrupt(core);
    expect(screen.getAllByLabelText('Hidden password')).toHaveLength(3);
});

test('reveals one of 5,000 passwords with one derivation and two decryptions', async () => {
    const core = await openPasswords({
        isUnlocked: false,
        seed: (seedCore) => seedSites(seedCore, 5000),
    });
    core.crypto.callCounts = { deriveKey: 0, decrypt: 0, encrypt: 0 };
    await unlockPasswords();
    await pressButton('Show password for Site 2');
    expect(screen.getByText('secret2')).toBeOnTheScreen();
    expect(core.crypto.callCounts).toEqual({ deriveKey: 1, decrypt: 2, encrypt: 0 });
});
