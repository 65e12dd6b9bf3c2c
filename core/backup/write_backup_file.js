import { CoreError } from '../errors';
import { convertToWallClock } from '../reminders/time_zone';
import { assertFileSize, FORMAT_VERSION } from './backup_file';

// A multiple of 3, so that only the last chunk's base64 has padding.
const CHUNK_SIZE_BYTES = 3 * 16 * 1024;
const PAYLOAD_SUFFIX = '"}';

function getFileName(core, exportedAt) {
    const wallClock = convertToWallClock(exportedAt, core.locale.getTimeZone());
    return `hushbell-backup-${wallClock.format('YYYY-MM-DD-HHmm')}.json`;
}

/** Returns the file's ASCII text up to the opening quote of the payload. */
function formatPayloadPrefix(crypto, backup) {
    const json = JSON.stringify({
        formatVersion: FORMAT_VERSION,
        exportedAt: new Date(backup.exportedAt).toISOString(),
        kdfSalt: crypto.encodeBase64(backup.kdfSalt),
        kdfIterations: backup.kdfIterations,
        verifier: crypto.encodeBase64(backup.verifier),
        payload: '',
    });
    return json.slice(0, -PAYLOAD_SUFFIX.length);
}

async function appendBase64(crypto, file, bytes) {
    for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
        await file.appendText(crypto.encodeBase64(bytes.subarray(start, start + CHUNK_SIZE_BYTES)));
    }
}

/**
 * Writes a temporary file in chunks, so that its text is never in memory at once. Throws
 * `vaultTooLarge` or `backupWriteFailed`, and then leaves no file.
 */
export async function writeBackupFile(core, backup) {
    const fileName = getFileName(core, backup.exportedAt);
    const prefix = formatPayloadPrefix(core.crypto, backup);
    const payloadLength = Math.ceil(backup.payload.length / 3) * 4;
    const expectedSize = prefix.length + payloadLength + PAYLOAD_SUFFIX.length;
    assertFileSize('vaultTooLarge', expectedSize);

    let file;
    try {
        file = await core.files.writeTemporaryFile(fileName, prefix);
        await appendBase64(core.crypto, file, backup.payload);
        await file.appendText(PAYLOAD_SUFFIX);
        if (file.size !== expectedSize) {
            throw new Error(`file.size must be ${expectedSize}, got ${file.size}`);
        }
        return file;
    } catch (cause) {
        await file?.delete().catch(core.crashReports.recordError);
        throw new CoreError('backupWriteFailed', `Failed to write ${fileName}`, { cause });
    }
}
