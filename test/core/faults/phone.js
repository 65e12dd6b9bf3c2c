import { openCore } from '../../../core/open_core';
import { startServices } from '../../../core/start_core';
import { createVault } from '../../../core/vault/vault';
import { MASTER_PASSWORD } from '../../../dev/test_logins';
import { createFakeAdapters } from '../../fakes';
import { flushPromises } from '../../support/test_core';
import { START_TIME } from './arbitraries';
import { createHomeScreen } from './home_screen';

async function startApp(phone) {
    phone.core = await openCore(phone.adapters);
    phone.stopServices = startServices(phone.core);
}

/** The system under test: a running app with an empty vault, and one widget of each kind. */
export async function createPhone(platform) {
    const adapters = await createFakeAdapters({ platform, now: START_TIME });
    // Every step derives a key, which is too slow with the real iteration count.
    const { deriveKey } = adapters.crypto;
    adapters.crypto.deriveKey = (options) => deriveKey({ ...options, iterations: 1 });

    const phone = { adapters, backups: {}, homeScreen: createHomeScreen(adapters.widgets) };
    await startApp(phone);
    await createVault(phone.core, { password: MASTER_PASSWORD, confirmation: MASTER_PASSWORD });
    await flushPromises();
    return phone;
}

export async function restartApp(phone, downtimeMs) {
    phone.stopServices();
    phone.adapters.clock.advance(downtimeMs);
    await startApp(phone);
}

export function runInBackground(core, task) {
    core.appState.setState('background');
    task?.();
    core.appState.setState('active');
}
