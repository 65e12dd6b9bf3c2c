import { z } from 'zod';

import { CoreError } from '../errors';
import { base64Schema, kdfIterationsSchema } from './payload_schema';

export const FORMAT_VERSION = 1;

const BYTE_ORDER_MARK = /^\uFEFF/;
const BASE64_CHUNK_LENGTH = 64 * 1024;
const MAX_FILE_SIZE_MB = 128;
const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

const versionSchema = z.object({ formatVersion: z.int() });

const fileSchema = z.object({
    exportedAt: z.iso.datetime({ offset: true }),
    kdfSalt: base64Schema,
    kdfIterations: kdfIterationsSchema,
    verifier: base64Schema,
    // Decryption authenticates the payload, so its characters are not checked here.
    payload: z.string(),
});

/** Throws a CoreError with `code` if `size`, in bytes, is over the limit. */
export function assertFileSize(code, size) {
    if (size > MAX_FILE_SIZE_BYTES) {
        throw new CoreError(code, `size must be at most ${MAX_FILE_SIZE_BYTES}, got ${size}`, {
            details: { maxSizeMb: MAX_FILE_SIZE_MB },
        });
    }
}

/** Decoding a large text in one call briefly takes several times its size in memory. */
function decodeBase64InChunks(crypto, text) {
    const bytes = new Uint8Array(Math.ceil(text.length / 4) * 3);
    let byteCount = 0;
    for (let start = 0; start < text.length; start += BASE64_CHUNK_LENGTH) {
        const chunk = crypto.decodeBase64(text.slice(start, start + BASE64_CHUNK_LENGTH));
        bytes.set(chunk, byteCount);
        byteCount += chunk.length;
    }
    return bytes.subarray(0, byteCount);
}

function parseBackupFile(crypto, text) {
    try {
        const json = JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
        const { formatVersion } = versionSchema.parse(json);
        if (formatVersion !== FORMAT_VERSION) {
            throw new CoreError(
                'backupUnknownVersion',
                `formatVersion must be ${FORMAT_VERSION}, got ${formatVersion}`,
                { details: { formatVersion } },
            );
        }
        const fields = fileSchema.parse(json);
        return {
            exportedAt: Date.parse(fields.exportedAt),
            kdfSalt: crypto.decodeBase64(fields.kdfSalt),
            kdfIterations: fields.kdfIterations,
            verifier: crypto.decodeBase64(fields.verifier),
            payload: decodeBase64InChunks(crypto, fields.payload),
        };
    } catch (cause) {
        throw cause instanceof CoreError
            ? cause
            : new CoreError('backupCorrupt', 'The file is not valid backup JSON', { cause });
    }
}

function throwUnreadable(cause) {
    throw new CoreError('backupUnreadable', 'Failed to read the backup file', { cause });
}

/**
 * Returns the encrypted backup: `{ fileName, exportedAt, kdfSalt, kdfIterations, verifier,
 * payload }`. Throws `backupTooLarge`, `backupUnreadable`, `backupUnknownVersion` or
 * `backupCorrupt`.
 */
export async function readBackupFile({ crypto }, file) {
    assertFileSize('backupTooLarge', file.size);
    const text = await file.readText().catch(throwUnreadable);
    return { fileName: file.name, ...parseBackupFile(crypto, text) };
}

/** Opens the system picker. Returns `readBackupFile` of the file, or null when cancelled. */
export async function pickBackup(core) {
    const file = await core.files.pickFile().catch(throwUnreadable);
    try {
        return file && (await readBackupFile(core, file));
    } finally {
        await file?.delete().catch(core.crashReports.recordError);
    }
}
