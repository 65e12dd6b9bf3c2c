import { CoreError } from '../errors';
import { confirmBackup } from './backup_status';

/** Also resolves when the share sheet is cancelled, so the owner must confirm the backup. */
export async function shareBackup(core, backup, dialogTitle) {
    try {
        await core.files.shareFile(backup.file, dialogTitle);
    } catch (cause) {
        throw new CoreError('backupShareFailed', 'Failed to open the share sheet', { cause });
    }
}

async function copyToDirectory(files, file) {
    const text = await file.readText();
    const copy = await files.saveToDirectory(file.name, text);
    // Another app's storage provider holds the copy, so it is read back.
    if (copy && (await copy.readText()) !== text) {
        await copy.delete();
        throw new Error(`The saved copy of ${file.name} differs from the original`);
    }
    return copy;
}

/** Saves to a directory that the owner picks, and confirms the backup. Returns false on cancel. */
export async function saveBackupToDirectory(core, backup) {
    const copy = await copyToDirectory(core.files, backup.file).catch((cause) => {
        throw new CoreError('backupSaveFailed', 'Failed to save to the directory', { cause });
    });
    if (copy) {
        confirmBackup(core, backup);
    }
    return copy !== null;
}
