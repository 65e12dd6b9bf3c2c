import { gcm } from '@noble/ciphers/aes.js';

const KEY_BIT_LENGTH = 256;

async function deriveKey({ password, salt, iterations }) {
    const baseKey = await crypto.subtle.importKey('raw', password, 'PBKDF2', false, ['deriveBits']);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, baseKey, KEY_BIT_LENGTH));
}

/** WebCrypto's AES-GCM is asynchronous, so the cipher comes from @noble/ciphers. */
export function createBrowserCrypto() {
    const encoder = new TextEncoder();
    const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

    return {
        getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
        createUuid: () => crypto.randomUUID(),
        deriveKey,
        encrypt: ({ key, nonce, plaintext, additionalData }) =>
            gcm(key, nonce, additionalData).encrypt(plaintext),
        decrypt: ({ key, nonce, ciphertext, additionalData }) =>
            gcm(key, nonce, additionalData).decrypt(ciphertext),
        encodeUtf8: (text) => encoder.encode(text),
        decodeUtf8: (bytes) => decoder.decode(bytes),
        encodeBase64: (bytes) => bytes.toBase64(),
        decodeBase64: (text) => Uint8Array.fromBase64(text),
    };
}
