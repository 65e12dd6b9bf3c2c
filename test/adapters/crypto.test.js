import { createFakeCrypto } from '../fakes/crypto';

const crypto = createFakeCrypto();
const key = new Uint8Array(32);
const nonce = new Uint8Array(12);

function toHex(bytes) {
    return Buffer.from(bytes).toString('hex');
}

function toSubarray(bytes) {
    return Uint8Array.of(0xff, ...bytes, 0xff).subarray(1, -1);
}

test('derives the known PBKDF2-SHA256 key', async () => {
    const derivedKey = await crypto.deriveKey({
        password: crypto.encodeUtf8('password'),
        salt: crypto.encodeUtf8('salt'),
        iterations: 4096,
    });

    expect(toHex(derivedKey)).toBe(
        'c5e478d59288c841aa530db6845c4c8d962893a001ce4e11a4963873aa98134a',
    );
});

test('encrypts to the known AES-256-GCM ciphertext followed by its tag', () => {
    const ciphertext = crypto.encrypt({ key, nonce, plaintext: new Uint8Array(16) });

    expect(toHex(ciphertext)).toBe(
        'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919',
    );
});

test.each([
    ['a leading byte-order mark', '\ufeffsecret'],
    ['NUL', 'a\0b'],
    ['emoji and Chinese text', '🔑 青山銀行'],
    ['outer spaces', '  k9 Tz '],
    ['empty text', ''],
])('round-trips %s', (description, text) => {
    const ciphertext = crypto.encrypt({ key, nonce, plaintext: crypto.encodeUtf8(text) });

    expect(crypto.decodeUtf8(crypto.decrypt({ key, nonce, ciphertext }))).toBe(text);
});

test('decrypts when every input is a subarray', () => {
    const additionalData = crypto.encodeUtf8('note:1');
    const ciphertext = crypto.encrypt({ key, nonce, plaintext: Uint8Array.of(7), additionalData });

    const plaintext = crypto.decrypt({
        key: toSubarray(key),
        nonce: toSubarray(nonce),
        ciphertext: toSubarray(ciphertext),
        additionalData: toSubarray(additionalData),
    });

    expect(plaintext).toEqual(Uint8Array.of(7));
});

test('converts only the bytes of a subarray to text', () => {
    const bytes = toSubarray(crypto.decodeBase64('cEBzcw=='));

    expect([crypto.decodeUtf8(bytes), crypto.encodeBase64(bytes)]).toEqual(['p@ss', 'cEBzcw==']);
});

test.each([
    ['key', { key: new Uint8Array(32).fill(1) }],
    ['nonce', { nonce: new Uint8Array(12).fill(1) }],
    ['additional data', { additionalData: crypto.encodeUtf8('note:2') }],
])('fails authentication with different %s bytes', (description, overrides) => {
    const options = { key, nonce, additionalData: crypto.encodeUtf8('note:1') };
    const ciphertext = crypto.encrypt({ ...options, plaintext: Uint8Array.of(7) });

    expect(() => crypto.decrypt({ ...options, ciphertext, ...overrides })).toThrow('authenticate');
});

test('rejects a truncated tag', () => {
    const tag = crypto.encrypt({ key, nonce, plaintext: new Uint8Array(0) });

    expect(() => crypto.decrypt({ key, nonce, ciphertext: tag.subarray(0, 12) })).toThrow(
        'ciphertext must be at least 16 bytes, got 12',
    );
});
