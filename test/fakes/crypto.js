import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes, randomUUID } from 'node:crypto';

import { createCryptoAdapter } from '../../adapters/crypto';

// react-native-quick-crypto follows Node's API, and adds the two conversion functions.
const nodeQuickCrypto = {
    createCipheriv,
    createDecipheriv,
    // Calls back without a worker thread, so that a test need only flush promises.
    pbkdf2(password, salt, iterations, keyLength, digest, callback) {
        const key = pbkdf2Sync(password, salt, iterations, keyLength, digest);
        queueMicrotask(() => callback(null, key));
    },
    randomBytes,
    randomUUID,
    stringToBuffer(text, encoding) {
        const { buffer, byteOffset, byteLength } = Buffer.from(text, encoding);
        return buffer.slice(byteOffset, byteOffset + byteLength);
    },
    bufferToString: (buffer, encoding, start, end) =>
        Buffer.from(buffer).toString(encoding, start, end),
};

/** The phone's adapter over node:crypto, with the expensive calls counted. */
export function createFakeCrypto() {
    const adapter = createCryptoAdapter(nodeQuickCrypto);
    const crypto = { ...adapter, callCounts: { deriveKey: 0, decrypt: 0, encrypt: 0 } };

    for (const name of Object.keys(crypto.callCounts)) {
        crypto[name] = (options) => {
            crypto.callCounts[name] += 1;
            return adapter[name](options);
        };
    }
    return crypto;
}
