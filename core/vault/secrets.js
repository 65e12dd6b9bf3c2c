import { CoreError } from '../errors';
import { NONCE_LENGTH } from './keys';
import { isUnlocked, requireKey } from './session';

/** Where each kind of secret is stored. The kind is also the prefix of its additional data. */
export const SECRET_COLUMNS = {
    account: { table: 'Account', cipherColumn: 'passwordCipher', nonceColumn: 'passwordNonce' },
    note: { table: 'Note', cipherColumn: 'contentCipher', nonceColumn: 'contentNonce' },
    draft: { table: 'Draft', cipherColumn: 'formCipher', nonceColumn: 'formNonce' },
};

const EMPTY_SECRET = { cipher: null, nonce: null };

function getAdditionalData(crypto, { kind, id }) {
    return crypto.encodeUtf8(`${kind}:${id}`);
}

/** `owner` is `{ kind, id }`. Returns `{ cipher, nonce }`. */
export function encryptSecretBytes(crypto, key, owner, plaintext) {
    const nonce = crypto.getRandomBytes(NONCE_LENGTH);
    const additionalData = getAdditionalData(crypto, owner);
    return { cipher: crypto.encrypt({ key, nonce, plaintext, additionalData }), nonce };
}

/** Throws `secretUnreadable` when authentication fails. */
export function decryptSecretBytes(crypto, key, owner, { cipher, nonce }) {
    const additionalData = getAdditionalData(crypto, owner);
    try {
        return crypto.decrypt({ key, nonce, ciphertext: cipher, additionalData });
    } catch (cause) {
        throw new CoreError('secretUnreadable', `Failed to decrypt ${owner.kind} ${owner.id}`, {
            cause,
        });
    }
}

export function encryptSecret(core, owner, text) {
    const key = requireKey(core);
    return text === ''
        ? EMPTY_SECRET
        : encryptSecretBytes(core.crypto, key, owner, core.crypto.encodeUtf8(text));
}

function decryptSecret(core, owner, secret) {
    const key = requireKey(core);
    return secret.cipher === null
        ? ''
        : core.crypto.decodeUtf8(decryptSecretBytes(core.crypto, key, owner, secret));
}

/** Returns the text, or null when authentication fails. Throws `locked`. */
export function tryDecryptSecret(core, owner, secret) {
    try {
        return decryptSecret(core, owner, secret);
    } catch (error) {
        if (error.code === 'secretUnreadable') {
            return null;
        }
        throw error;
    }
}

function getSecretColumns(core, owner) {
    const { table, cipherColumn, nonceColumn } = SECRET_COLUMNS[owner.kind];
    return core.db.getFirst(
        `SELECT ${cipherColumn} AS cipher, ${nonceColumn} AS nonce FROM ${table} WHERE id = ?`,
        [owner.id],
    );
}

/** Returns the stored text. Throws `locked`, `notFound` or `secretUnreadable`. */
export function readSecret(core, owner) {
    const secret = getSecretColumns(core, owner);
    if (!secret) {
        throw new CoreError('notFound', `No ${owner.kind} has id ${owner.id}`);
    }
    return decryptSecret(core, owner, secret);
}

/**
 * Returns a secret for display: a `status` of `locked`, `unreadable`, or `readable` with its
 * `text`. The secret of a record that is not saved yet is empty.
 */
export function describeSecret(core, owner) {
    if (!isUnlocked(core)) {
        return { status: 'locked' };
    }
    const text = tryDecryptSecret(core, owner, getSecretColumns(core, owner) ?? EMPTY_SECRET);
    return text === null ? { status: 'unreadable' } : { status: 'readable', text };
}

/** Call inside a transaction. */
export function writeSecretColumns(core, owner, { cipher, nonce }) {
    const { table, cipherColumn, nonceColumn } = SECRET_COLUMNS[owner.kind];
    core.db.run(`UPDATE ${table} SET ${cipherColumn} = ?, ${nonceColumn} = ? WHERE id = ?`, [
        cipher,
        nonce,
        owner.id,
    ]);
}
