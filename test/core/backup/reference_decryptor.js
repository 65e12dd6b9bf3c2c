// Implements docs/format.md, and must import nothing from the app.
import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

const decodeBase64 = (text) => Buffer.from(text, 'base64');

function deriveKey({ kdfSalt, kdfIterations }, password) {
    return pbkdf2Sync(
        password.normalize('NFKC'),
        decodeBase64(kdfSalt),
        kdfIterations,
        32,
        'sha256',
    );
}

function decryptText(key, nonce, bytes, additionalData = '') {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce);
    decipher.setAAD(Buffer.from(additionalData));
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    const plaintext = decipher.update(bytes.subarray(0, -TAG_LENGTH));
    return Buffer.concat([plaintext, decipher.final()]).toString();
}

function decryptEnvelope(key, envelope) {
    const bytes = decodeBase64(envelope);
    return decryptText(key, bytes.subarray(0, NONCE_LENGTH), bytes.subarray(NONCE_LENGTH));
}

/** Returns the verifier's text, the tables, and the secrets by additional data. */
export function decryptBackupText(text, password) {
    const file = JSON.parse(text);
    const key = deriveKey(file, password);
    const tables = JSON.parse(decryptEnvelope(key, file.payload));
    const secrets = [
        ...tables.Account.map((row) => [
            `account:${row.id}`,
            row.passwordNonce,
            row.passwordCipher,
        ]),
        ...tables.Note.map((row) => [`note:${row.id}`, row.contentNonce, row.contentCipher]),
    ].map(([owner, nonce, cipher]) => [
        owner,
        cipher === null ? '' : decryptText(key, decodeBase64(nonce), decodeBase64(cipher), owner),
    ]);
    return {
        verifier: decryptEnvelope(key, file.verifier),
        tables,
        secrets: Object.fromEntries(secrets),
    };
}

/** Returns the backup `text` with `plaintext` as its payload. */
export function replacePayload(text, password, plaintext) {
    const file = JSON.parse(text);
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', deriveKey(file, password), nonce);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return JSON.stringify({ ...file, payload: Buffer.concat(parts).toString('base64') });
}
