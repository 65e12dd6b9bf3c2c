import { setImmediate } from 'node:timers/promises';

import { openCore } from '../../core/open_core';
import { startServices } from '../../core/start_core';
import { createVault } from '../../core/vault/vault';
import { MASTER_PASSWORD } from '../../dev/test_logins';
import { createFakeAdapters } from '../fakes';

/** A core before first-run setup. `options` are those of `createFakeAdapters`. */
export async function openTestCore(options) {
    return openCore(await createFakeAdapters(options));
}

/** A core with an empty, unlocked vault. No service runs until `startServices`. */
export async function createTestVault({ password = MASTER_PASSWORD, ...options } = {}) {
    const core = await openTestCore(options);
    await createVault(core, { password, confirmation: password });
    return core;
}

/** The same with the services running, as in the app. */
export async function startTestVault(options) {
    const core = await createTestVault(options);
    startServices(core);
    await flushPromises();
    return core;
}

/** The `createFakeAdapters` options of a new process on the same phone as `core`. */
export function getRestartOptions(core) {
    return { databaseBytes: core.database.exportBytes(), now: core.clock.getNow() };
}

export function restartCore(core) {
    return openTestCore(getRestartOptions(core));
}

/** A new process over the same adapters, so the uptime and pending notifications carry over. */
export function reopenCore(core) {
    return openCore(core);
}

/** Resolves once all work that waits only on promises has finished. */
export function flushPromises() {
    return setImmediate();
}
