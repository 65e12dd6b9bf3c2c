import { CoreError } from '../errors';
import { encryptEnvelope } from '../vault/keys';
import { requireKey } from '../vault/session';
import { getVault } from '../vault/vault';
import { countRecords, trackFirstChange } from './backup_status';
import { decryptTables } from './decrypt_backup';
import { exportTables } from './export_tables';
import { writeBackupFile } from './write_backup_file';

export const BACKUP_STAGES = ['encrypting', 'verifying', 'writing'];

function encryptVault(core) {
    const payload = encryptEnvelope(core.crypto, requireKey(core), exportTables(core));
    return { ...getVault(core), exportedAt: core.clock.getNow(), payload };
}

function assertRestorable(core, backup) {
    try {
        decryptTables(core.crypto, requireKey(core), backup);
    } catch (cause) {
        throw ['backupInvalid', 'backupUnknownTimeZone'].includes(cause.code)
            ? new CoreError('recordInvalid', cause.message, { cause, details: cause.details })
            : cause;
    }
}

/**
 * Writes a verified temporary file. Returns `{ file, exportedAt, recordCounts, getFirstChangeAt }`.
 * `onStage` is awaited before each of BACKUP_STAGES. Throws `locked`, `recordInvalid`,
 * `vaultTooLarge` or `backupWriteFailed`.
 */
export async function createBackup(core, { onStage } = {}) {
    await onStage?.('encrypting');
    const backup = encryptVault(core);
    const recordCounts = countRecords(core);
    const getFirstChangeAt = trackFirstChange(core);

    await onStage?.('verifying');
    assertRestorable(core, backup);

    await onStage?.('writing');
    const file = await writeBackupFile(core, backup);
    return { file, exportedAt: backup.exportedAt, recordCounts, getFirstChangeAt };
}
