import { DAY_MS, MINUTE_MS } from '../../../core/reminders/durations';
import { savePreferences } from '../../../core/settings/preferences';
import { isUnlocked, lockVault } from '../../../core/vault/session';
import { unlockVault } from '../../../core/vault/unlock';
import { MASTER_PASSWORD } from '../../../dev/test_logins';
import { startTestVault } from '../../support/test_core';

let core;

beforeEach(async () => {
    core = await startTestVault();
});

function suspendApp(durationMs) {
    core.appState.setState('background');
    core.clock.advance(durationMs);
    core.appState.setState('active');
}

test('locks after one minute by default', () => {
    suspendApp(MINUTE_MS);

    expect(isUnlocked(core)).toBe(false);
});

describe.each([1, 5, 15])('with a timeout of %i minutes', (autoLockMin) => {
    beforeEach(() => savePreferences(core, { autoLockMin }));

    test('stays unlocked 1 ms before the timeout', () => {
        suspendApp(autoLockMin * MINUTE_MS - 1);

        expect(isUnlocked(core)).toBe(true);
    });

    test('locks at the timeout', () => {
        suspendApp(autoLockMin * MINUTE_MS);

        expect(isUnlocked(core)).toBe(false);
    });
});

test('does not count time in the foreground', () => {
    core.clock.advance(DAY_MS);

    suspendApp(1000);

    expect(isUnlocked(core)).toBe(true);
});

test('does not add up separate periods in the background', () => {
    suspendApp(40_000);
    suspendApp(40_000);

    expect(isUnlocked(core)).toBe(true);
});

test('keeps counting when iOS resumes through the inactive state', () => {
    core.appState.setState('background');
    core.clock.advance(MINUTE_MS);

    core.appState.setState('inactive');
    core.appState.setState('active');

    expect(isUnlocked(core)).toBe(false);
});

test('locks although the date was set back', () => {
    core.appState.setState('background');
    core.clock.advance(MINUTE_MS);
    core.clock.setNow(core.clock.getNow() - DAY_MS);

    core.appState.setState('active');

    expect(isUnlocked(core)).toBe(false);
});

test('stays unlocked although the date was set forward', () => {
    core.appState.setState('background');
    core.clock.setNow(core.clock.getNow() + DAY_MS);

    core.appState.setState('active');

    expect(isUnlocked(core)).toBe(true);
});

test('locks a vault whose unlock finished in the background', async () => {
    lockVault(core);
    const unlocking = unlockVault(core, MASTER_PASSWORD);
    core.appState.setState('background');
    await unlocking;

    suspendApp(MINUTE_MS);

    expect(isUnlocked(core)).toBe(false);
});

test.each(['inactive', 'background'])('covers the screen in the %s state', (state) => {
    core.appState.setState(state);

    expect(core.sessionStore.getState().isCovered).toBe(true);
});

test('removes the key before it uncovers the screen', () => {
    core.appState.setState('background');
    core.clock.advance(MINUTE_MS);
    const states = [];
    core.sessionStore.subscribe((state) => states.push(state));

    core.appState.setState('active');

    expect(states).toMatchObject([
        { key: null, isCovered: true },
        { key: null, isCovered: false },
    ]);
});
