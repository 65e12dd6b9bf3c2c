const KDF_ITERATIONS = 210_000;
const SALT_LENGTH = 16;
export const NONCE_LENGTH = 12;

const VERIFIER_PLAINTEXT = 'hushbell-vault-v1';

export function deriveKey(crypto, masterPassword, { kdfSalt, kdfIterations }) {
    return crypto.deriveKey({
        password: crypto.encodeUtf8(masterPassword.normalize('NFKC')),
        salt: kdfSalt,
        iterations: kdfIterations,
    });
}

/** Returns nonce ‖ ciphertext ‖ tag. */
export function encryptEnvelope(crypto, key, plaintext) {
    const nonce = crypto.getRandomBytes(NONCE_LENGTH);
    const ciphertext = crypto.encrypt({ key, nonce, plaintext });
    const envelope = new Uint8Array(NONCE_LENGTH + ciphertext.length);
    envelope.set(nonce);
    envelope.set(ciphertext, NONCE_LENGTH);
    return envelope;
}

/** Returns the plaintext bytes, or null when authentication fails. */
export function decryptEnvelope(crypto, key, envelope) {
    try {
        return crypto.decrypt({
            key,
            nonce: envelope.subarray(0, NONCE_LENGTH),
            ciphertext: envelope.subarray(NONCE_LENGTH),
        });
    } catch {
        return null;
    }
}

export function isKeyValid(crypto, key, verifier) {
    return decryptEnvelope(crypto, key, verifier) !== null;
}

/** Derives a key under a new salt, with the Vault columns that describe it. */
export async function createKeyMaterial(crypto, masterPassword) {
    const kdf = { kdfSalt: crypto.getRandomBytes(SALT_LENGTH), kdfIterations: KDF_ITERATIONS };
    const key = await deriveKey(crypto, masterPassword, kdf);
    const verifier = encryptEnvelope(crypto, key, crypto.encodeUtf8(VERIFIER_PLAINTEXT));
    return { ...kdf, key, verifier };
}
