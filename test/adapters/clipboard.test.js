import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeAdapters } from '../fakes';

const TIMEOUT_MS = 60_000;

describe.each([
    { name: 'iOS', platform: 'ios', nativeDelayMs: 0 },
    { name: 'Android', platform: 'android', nativeDelayMs: 0 },
    { name: 'Android with late native work', platform: 'android', nativeDelayMs: 600_000 },
])('$name', ({ platform, nativeDelayMs }) => {
    let clipboard, clock, appState;

    async function advanceTime(durationMs) {
        clock.advance(durationMs);
        await flushPromises();
    }

    beforeEach(async () => {
        ({ clipboard, clock, appState } = await createFakeAdapters({ platform }));
        clipboard.delayNativeExpiry(nativeDelayMs);
        await clipboard.copySecret('p@ss', TIMEOUT_MS);
    });

    test('keeps the secret until the timeout', async () => {
        await advanceTime(59_999);

        expect(clipboard.getText()).toBe('p@ss');
    });

    test('clears the secret at the timeout', async () => {
        await advanceTime(60_000);

        expect(clipboard.getText()).toBe('');
    });

    test('keeps text that was copied after the secret', async () => {
        clipboard.setText('shopping list');

        await advanceTime(60_000);

        expect(clipboard.getText()).toBe('shopping list');
    });

    test('restarts the timeout on a second copy', async () => {
        await advanceTime(40_000);
        await clipboard.copySecret('p@ss', TIMEOUT_MS);

        await advanceTime(59_999);
        expect(clipboard.getText()).toBe('p@ss');
        await advanceTime(1);
        expect(clipboard.getText()).toBe('');
    });

    test('keeps the deadline when the app returns before it', async () => {
        appState.setState('background');
        await advanceTime(40_000);
        appState.setState('active');

        await advanceTime(19_999);
        expect(clipboard.getText()).toBe('p@ss');
        await advanceTime(1);
        expect(clipboard.getText()).toBe('');
    });

    test('is clear once the app returns after the deadline', async () => {
        appState.setState('background');
        await advanceTime(90_000);

        appState.setState('active');
        await advanceTime(0);

        expect(clipboard.getText()).toBe('');
    });

    test('keeps text copied between the deadline and the return', async () => {
        appState.setState('background');
        await advanceTime(90_000);
        clipboard.setText('shopping list');

        appState.setState('active');
        await advanceTime(0);

        expect(clipboard.getText()).toBe('shopping list');
    });

    test('keeps the deadline when the wall clock is set back', async () => {
        appState.setState('background');
        clock.setNow(clock.getNow() - 3_600_000);
        appState.setState('active');

        await advanceTime(60_000);

        expect(clipboard.getText()).toBe('');
    });
});

test.each(['ios', 'android'])('clears in the background on %s', async (platform) => {
    const { clipboard, clock, appState } = await createFakeAdapters({ platform });
    await clipboard.copySecret('p@ss', TIMEOUT_MS);

    appState.setState('background');
    clock.advance(60_000);

    expect(clipboard.getText()).toBe('');
});
