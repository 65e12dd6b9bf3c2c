import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import App from '../../App';
import { openCore } from '../../core/open_core';
import { startCore } from '../../core/start_core';
import { unlockVault } from '../../core/vault/unlock';
import { createVault } from '../../core/vault/vault';
import { MASTER_PASSWORD } from '../../dev/test_logins';
import { createFakeAdapters } from '../fakes';
import { FakeDatePicker } from '../fakes/date_picker';
import { flushPromises, getRestartOptions } from './test_core';

// Longer than any animation, and shorter than any toast.
const SETTLE_MS = 250;

export function createScreenAdapters(options) {
    return createFakeAdapters({ platform: Platform.OS, DatePicker: FakeDatePicker, ...options });
}

/** Runs `task`, such as a change of a fake, and waits for the app to react. */
export async function actAndFlush(task) {
    await act(async () => {
        await task?.();
        await flushPromises();
    });
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

export async function mountApp(adapters) {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    render(<App adapters={adapters} />);
    await actAndFlush();
}

/** Starts the app with no vault unless `databaseBytes` has one. Returns its core. */
export async function launchApp(options) {
    const adapters = await createScreenAdapters(options);
    await mountApp(adapters);
    return startCore(adapters);
}

/** Starts the app on a vault that `seed(core)` filled before the launch. Returns its core. */
export async function renderApp({ seed, isUnlocked = true, ...options } = {}) {
    const adapters = await createScreenAdapters(options);
    const seedCore = await openCore(adapters);
    await createVault(seedCore, { password: MASTER_PASSWORD, confirmation: MASTER_PASSWORD });
    await seed?.(seedCore);

    const core = await startCore(adapters);
    if (isUnlocked) {
        await unlockVault(core, MASTER_PASSWORD);
    }
    await mountApp(adapters);
    return core;
}

/** Kills the process and starts another on the same database. Returns the new core. */
export function restartApp(core) {
    const options = getRestartOptions(core);
    screen.unmount();
    return launchApp(options);
}
