const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const TAG_LENGTH = 16;
const CHUNK_LENGTH = 64 * 1024;

/** A plain view of the same memory. `Buffer.slice` does not copy, unlike `Uint8Array.slice`. */
function toBytes(buffer) {
    return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

/** Works in chunks, since one `update` call would make a second copy of a whole backup. */
function applyCipher(cipher, input, output) {
    for (let offset = 0; offset < input.length; offset += CHUNK_LENGTH) {
        output.set(cipher.update(input.subarray(offset, offset + CHUNK_LENGTH)), offset);
    }
    // GCM is a stream mode: final() computes or checks the tag, and returns no further bytes.
    cipher.final();
}

export function createCryptoAdapter(quickCrypto) {
    // These two convert in C++. The library's Buffer loops over every byte in JavaScript.
    function convertToBytes(text, encoding) {
        return new Uint8Array(quickCrypto.stringToBuffer(text, encoding));
    }

    function convertToText({ buffer, byteOffset, byteLength }, encoding) {
        return quickCrypto.bufferToString(buffer, encoding, byteOffset, byteOffset + byteLength);
    }

    function deriveKey({ password, salt, iterations }) {
        return new Promise((resolve, reject) => {
            quickCrypto.pbkdf2(password, salt, iterations, KEY_LENGTH, 'sha256', (error, key) =>
                error ? reject(error) : resolve(toBytes(key)),
            );
        });
    }

    function encrypt({ key, nonce, plaintext, additionalData }) {
        const cipher = quickCrypto.createCipheriv(ALGORITHM, key, nonce);
        if (additionalData) {
            cipher.setAAD(additionalData);
        }
        const ciphertext = new Uint8Array(plaintext.length + TAG_LENGTH);
        applyCipher(cipher, plaintext, ciphertext);
        ciphertext.set(cipher.getAuthTag(), plaintext.length);
        return ciphertext;
    }

    function decrypt({ key, nonce, ciphertext, additionalData }) {
        // setAuthTag accepts a truncated tag, which is easier to forge.
        if (ciphertext.length < TAG_LENGTH) {
            throw new RangeError(
                `ciphertext must be at least ${TAG_LENGTH} bytes, got ${ciphertext.length}`,
            );
        }
        const tagOffset = ciphertext.length - TAG_LENGTH;
        const decipher = quickCrypto.createDecipheriv(ALGORITHM, key, nonce);
        if (additionalData) {
            decipher.setAAD(additionalData);
        }
        decipher.setAuthTag(ciphertext.subarray(tagOffset));
        const plaintext = new Uint8Array(tagOffset);
        applyCipher(decipher, ciphertext.subarray(0, tagOffset), plaintext);
        return plaintext;
    }

    return {
        getRandomBytes: (length) => toBytes(quickCrypto.randomBytes(length)),
        createUuid: () => quickCrypto.randomUUID(),
        deriveKey,
        encrypt,
        decrypt,
        encodeUtf8: (text) => convertToBytes(text, 'utf8'),
        decodeUtf8: (bytes) => convertToText(bytes, 'utf8'),
        encodeBase64: (bytes) => convertToText(bytes, 'base64'),
        decodeBase64: (text) => convertToBytes(text, 'base64'),
    };
}
