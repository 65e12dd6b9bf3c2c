import { CoreError } from '../errors';
import { convertToWallClock } from '../reminders/time_zone';
import { encryptEnvelope } from '../vault/keys';
import { requireKey } from '../vault/session';
import { getVault } from '../vault/vault';
import { formatBackupFile } from './backup_file';
import { countRecords, trackFirstChange } from './backup_status';
import { decryptTables } from './decrypt_backup';
import { exportTables } from './export_tables';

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

async function writeBackupFile(core, exportedAt, text) {
    const wallClock = convertToWallClock(exportedAt, core.locale.getTimeZone());
    const fileName = `hushbell-backup-${wallClock.format('YYYY-MM-DD-HHmm')}.json`;
    try {
        const file = await core.files.writeTemporaryFile(fileName, text);
        if (file.size !== text.length) {
            await file.delete();
            throw new Error(`file.size must be ${text.length}, got ${file.size}`);
        }
        return file;
    } catch (cause) {
        throw new CoreError('backupWriteFailed', `Failed to write ${fileName}`, { cause });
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
    const { exportedAt } = backup;
    const recordCounts = countRecords(core);
    const getFirstChangeAt = trackFirstChange(core);

    await onStage?.('verifying');
    assertRestorable(core, backup);

    await onStage?.('writing');
    const file = await writeBackupFile(core, exportedAt, formatBackupFile(core.crypto, backup));
    return { file, exportedAt, recordCounts, getFirstChangeAt };
}
