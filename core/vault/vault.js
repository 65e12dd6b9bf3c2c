import { z } from 'zod';

import { commitWrite, TOPICS } from '../database/commit_write';
import { countCodePoints } from '../text';
import { createSecretSchema, MAX_LENGTHS, parseInput } from '../validation';
import { createKeyMaterial } from './keys';
import { getLockCount, replaceKey } from './session';

const MIN_MASTER_PASSWORD_LENGTH = 6;

export const newMasterPasswordSchema = z
    .object({
        password: createSecretSchema(MAX_LENGTHS.password).refine(
            (password) => countCodePoints(password) >= MIN_MASTER_PASSWORD_LENGTH,
            { params: { code: 'tooShort', minLength: MIN_MASTER_PASSWORD_LENGTH } },
        ),
        confirmation: z.string(),
    })
    .refine(({ password, confirmation }) => password === confirmation, {
        path: ['confirmation'],
        params: { code: 'passwordMismatch' },
    });

/** Returns null before first-run setup. */
export function getVault(core) {
    return core.db.getFirst('SELECT * FROM Vault');
}

export function hasVault(core) {
    return getVault(core) !== null;
}

/** Creates the vault from `{ password, confirmation }` and leaves it unlocked. */
export async function createVault(core, input) {
    const { password } = parseInput(newMasterPasswordSchema, input);
    const lockCount = getLockCount(core);
    const { key, kdfSalt, kdfIterations, verifier } = await createKeyMaterial(
        core.crypto,
        password,
    );
    const { language, autoLockMin } = core.preferenceStore.getState();
    commitWrite(core, [TOPICS.vault], () => {
        core.db.run(
            `INSERT INTO Vault (id, kdfSalt, kdfIterations, verifier, language, autoLockMin, createdAt)
             VALUES (1, ?, ?, ?, ?, ?, ?)`,
            [kdfSalt, kdfIterations, verifier, language, autoLockMin, core.clock.getNow()],
        );
    });
    replaceKey(core, key, lockCount);
}
