import { syncAccountOrder } from './accounts/account_order';
import { openCore } from './open_core';
import { startNotifications } from './reminders/notifications';
import { refreshLocale } from './settings/preferences';
import { getSetting } from './settings/setting_rows';
import { startAutoLock } from './vault/auto_lock';
import { startWidgets } from './widgets/refresh';

const startups = new WeakMap();

/** Starts all that reacts to writes and to the app's state. Returns the function that stops it. */
export function startServices(core) {
    syncAccountOrder(core);
    const unsubscribers = [
        startAutoLock(core),
        core.appState.subscribe((state) => state === 'active' && core.resumes.emit()),
        core.resumes.subscribe(() => refreshLocale(core)),
        ...startNotifications(core),
        ...startWidgets(core),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

async function runStartup(adapters) {
    const core = await openCore(adapters);
    core.crashReports.start(getSetting(core, 'crashReportsEnabled'));
    startServices(core);
    return core;
}

/** Starts the core once for the app and the widget handler. A failed start can be retried. */
export function startCore(adapters) {
    if (!startups.has(adapters)) {
        const startup = runStartup(adapters);
        startups.set(adapters, startup);
        startup.catch(() => startups.delete(adapters));
    }
    return startups.get(adapters);
}
