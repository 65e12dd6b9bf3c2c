import { commitWrite, TOPICS } from '../database/commit_write';
import { runWithoutForeignKeys } from '../database/foreign_keys';
import { applyPreferences, getVaultPreferences } from '../settings/preferences';
import { deleteVaultRows } from '../vault/erase';
import { assertNotLockedOut, recordFailedAttempt, reloadLockout } from '../vault/lockout';
import { getLockCount, replaceKey } from '../vault/session';
import { countRecords, writeBackupStatus } from './backup_status';
import { decryptBackup } from './decrypt_backup';
import { importTables } from './import_tables';

export const RESTORE_STAGES = ['derivingKey', 'decrypting', 'replacing'];

/** Each master password gets a new salt, so such a backup has this vault's current password. */
export function hasCurrentSalt(core, backup) {
    return core.db.getFirst('SELECT 1 FROM Vault WHERE kdfSalt = ?', [backup.kdfSalt]) !== null;
}

async function decryptUnderLockout(core, request) {
    assertNotLockedOut(core);
    try {
        return await decryptBackup(core.crypto, request);
    } catch (error) {
        if (error.code === 'wrongPassword') {
            recordFailedAttempt(core);
        }
        throw error;
    }
}

/** Replaces the vault with the validated `tables` of `backup`. Call inside a transaction. */
export function replaceVaultRows(core, backup, tables) {
    deleteVaultRows(core);
    importTables(core, tables);
    writeBackupStatus(core, { exportedAt: backup.exportedAt, firstChangeAt: null });
}

/**
 * Replaces all data and returns the new `countRecords`. `request` is `{ backup, password,
 * onStage? }`, where `backup` comes from `pickBackup` and `onStage` is awaited before each of
 * RESTORE_STAGES. Throws `lockedOut`, `writeFailed`, or as `decryptBackup`, and changes no data.
 */
export async function restoreBackup(core, request) {
    const { backup, onStage } = request;
    const lockCount = getLockCount(core);
    const { key, tables } = hasCurrentSalt(core, backup)
        ? await decryptUnderLockout(core, request)
        : await decryptBackup(core.crypto, request);

    function onCommit() {
        replaceKey(core, key.slice(), lockCount);
        reloadLockout(core);
    }

    try {
        await onStage?.('replacing');
        runWithoutForeignKeys(core.db, () => {
            commitWrite(core, [TOPICS.vault], () => replaceVaultRows(core, backup, tables), {
                onCommit,
            });
        });
    } finally {
        key.fill(0);
    }
    await applyPreferences(core, getVaultPreferences(core.db));
    return countRecords(core);
}
