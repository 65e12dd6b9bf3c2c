import { CoreError, ValidationError } from '../errors';
import { decryptEnvelope, deriveKey, isKeyValid } from '../vault/keys';
import { validatePayload } from './validate_payload';

function decryptPayloadText(crypto, key, { verifier, payload }) {
    const isVerifierValid = isKeyValid(crypto, key, verifier);
    const plaintext = decryptEnvelope(crypto, key, payload);
    if (!isVerifierValid && plaintext === null) {
        throw new CoreError('wrongPassword', 'password decrypts neither verifier nor payload');
    }
    if (!isVerifierValid || plaintext === null) {
        throw new CoreError('backupCorrupt', 'password decrypts only one of verifier and payload');
    }
    return crypto.decodeUtf8(plaintext);
}

function parsePayloadText(text) {
    try {
        return JSON.parse(text);
    } catch {
        // The SyntaxError is dropped, since its message quotes the decrypted text.
        throw new CoreError('backupCorrupt', 'The decrypted payload is not JSON');
    }
}

/** Returns the tables. Throws `wrongPassword`, `backupCorrupt`, or as `validatePayload`. */
export function decryptTables(crypto, key, backup) {
    const payload = parsePayloadText(decryptPayloadText(crypto, key, backup));
    return validatePayload(crypto, backup, payload);
}

/** Returns the backup's `{ key, tables }`. The caller must zero or keep the key. */
export async function decryptBackup(crypto, { backup, password, onStage }) {
    if (password === '') {
        throw new ValidationError({ password: { code: 'backupPasswordRequired' } });
    }
    await onStage?.('derivingKey');
    const key = await deriveKey(crypto, password, backup);
    try {
        await onStage?.('decrypting');
        return { key, tables: decryptTables(crypto, key, backup) };
    } catch (error) {
        key.fill(0);
        throw error;
    }
}
