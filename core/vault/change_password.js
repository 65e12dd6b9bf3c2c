import { commitWrite, TOPICS } from '../database/commit_write';
import { vacuumDatabase } from '../database/vacuum';
import { CoreError } from '../errors';
import { parseInput } from '../validation';
import { createKeyMaterial } from './keys';
import { getSecretRecord } from './secret_records';
import {
    decryptSecretBytes,
    encryptSecretBytes,
    SECRET_COLUMNS,
    writeSecretColumns,
} from './secrets';
import { getLockCount, replaceKey } from './session';
import { deriveCandidateKey, isVaultKey, verifyCandidateKey } from './unlock';
import { newMasterPasswordSchema } from './vault';

function decryptForReencryption(core, key, owner, secret) {
    try {
        return decryptSecretBytes(core.crypto, key, owner, secret);
    } catch (cause) {
        const details = getSecretRecord(core, owner.id);
        throw new CoreError('recordUnreadable', cause.message, { cause, details });
    }
}

function reencryptSecrets(core, oldKey, newKey) {
    for (const [kind, { table, cipherColumn, nonceColumn }] of Object.entries(SECRET_COLUMNS)) {
        const secrets = core.db.getAll(
            `SELECT id, ${cipherColumn} AS cipher, ${nonceColumn} AS nonce FROM ${table}
             WHERE ${cipherColumn} IS NOT NULL`,
        );
        for (const secret of secrets) {
            const owner = { kind, id: secret.id };
            const plaintext = decryptForReencryption(core, oldKey, owner, secret);
            writeSecretColumns(
                core,
                owner,
                encryptSecretBytes(core.crypto, newKey, owner, plaintext),
            );
        }
    }
}

function writeKeyChange(core, oldKey, { key, kdfSalt, kdfIterations, verifier }) {
    if (!isVaultKey(core, oldKey)) {
        throw new CoreError('wrongPassword', 'The vault was replaced during key derivation');
    }
    reencryptSecrets(core, oldKey, key);
    core.db.run('UPDATE Vault SET kdfSalt = ?, kdfIterations = ?, verifier = ?', [
        kdfSalt,
        kdfIterations,
        verifier,
    ]);
}

/**
 * Re-encrypts every secret in one transaction. On `recordUnreadable`, whose details are the
 * record's `{ kind, id, name }`, and on any other error, nothing has changed.
 */
export async function changeMasterPassword(core, { currentPassword, ...input }) {
    const { password } = parseInput(newMasterPasswordSchema, input);
    const lockCount = getLockCount(core);
    const oldKey = await deriveCandidateKey(core, currentPassword);
    let keyMaterial;
    try {
        verifyCandidateKey(core, oldKey);
        keyMaterial = await createKeyMaterial(core.crypto, password);
        commitWrite(
            core,
            [TOPICS.accounts, TOPICS.drafts],
            () => writeKeyChange(core, oldKey, keyMaterial),
            { onCommit: () => replaceKey(core, keyMaterial.key, lockCount) },
        );
    } catch (error) {
        keyMaterial?.key.fill(0);
        throw error;
    } finally {
        oldKey.fill(0);
    }
    vacuumDatabase(core);
}
