import { createStore } from 'zustand/vanilla';

import { createEmitter } from '../emitter';
import { CoreError } from '../errors';
import { openCore } from '../open_core';
import { applyPreferences, AUTO_LOCK_MINUTES, getVaultPreferences } from '../settings/preferences';
import { startCore } from '../start_core';
import { countRecords } from './backup_status';
import { decryptBackup } from './decrypt_backup';
import { replaceVaultRows } from './restore_backup';

/**
 * The part of a core that needs no database: the adapters, and the state that `startAutoLock`
 * uses to cover and clear a typed password.
 */
export function createRecoveryCore(adapters) {
    return {
        ...adapters,
        draftRequests: createEmitter(adapters.crashReports.recordError),
        sessionStore: createStore(() => ({ key: null, lockCount: 0, isCovered: false })),
        preferenceStore: createStore(() => ({ autoLockMin: Math.min(...AUTO_LOCK_MINUTES) })),
    };
}

/**
 * `restoreBackup` for a database that does not open, which is archived once the backup is valid.
 * The restored vault starts locked. Throws `recoveryFailed`, or as `decryptBackup`.
 */
export async function recoverFromBackup(adapters, request) {
    const { key, tables } = await decryptBackup(adapters.crypto, request);
    key.fill(0);
    await request.onStage?.('replacing');
    try {
        adapters.database.archive();
        // Not `startCore`: its result is cached, and a retry closes this connection.
        const newCore = await openCore(adapters);
        newCore.db.runTransaction(() => replaceVaultRows(newCore, request.backup, tables));
    } catch (cause) {
        throw new CoreError('recoveryFailed', 'Failed to write the new database', { cause });
    }
    const core = await startCore(adapters);
    await applyPreferences(core, getVaultPreferences(core.db));
    return countRecords(core);
}
