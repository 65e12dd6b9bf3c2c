import { readAccountPassword } from '../../../core/accounts/accounts';
import { decryptDraft, getDraft } from '../../../core/vault/drafts';
import { describeSecret } from '../../../core/vault/secrets';
import { isUnlocked, lockVault, requireKey } from '../../../core/vault/session';
import { unlockVault } from '../../../core/vault/unlock';
import { getVault } from '../../../core/vault/vault';
import {
    MASTER_PASSWORD,
    NEW_MASTER_PASSWORD,
    SHORT_MASTER_PASSWORD,
} from '../../../dev/test_logins';
import { dumpTables } from '../../support/database_inspection';
import { attemptUnlock, changeToNewPassword } from '../../support/master_password';
import {
    addAccount,
    addDraft,
    addNote,
    corruptSecret,
    readNoteContent,
} from '../../support/records';
import { createTestVault, restartCore } from '../../support/test_core';

const SECRETS = { account: '  k9 Tz ', note: '密碼\n4821', draft: { password: 'unsaved' } };

let core;
let ids;

beforeEach(async () => {
    core = await createTestVault();
    ids = {
        account: addAccount(core, { password: SECRETS.account }),
        note: addNote(core, { content: SECRETS.note }),
        draft: addDraft(core, { form: SECRETS.draft }),
    };
});

function readSecrets(unlockedCore) {
    return {
        account: readAccountPassword(unlockedCore, ids.account),
        note: readNoteContent(unlockedCore, ids.note),
        draft: decryptDraft(unlockedCore, getDraft(unlockedCore, ids.draft)),
    };
}

async function restartAndUnlock(password) {
    const restartedCore = await restartCore(core);
    await unlockVault(restartedCore, password);
    return restartedCore;
}

describe('a completed change', () => {
    test('rejects the old password', async () => {
        await changeToNewPassword(core);

        expect(await attemptUnlock(core, MASTER_PASSWORD)).toBe('wrongPassword');
    });

    test('opens every secret unchanged with the new password', async () => {
        await changeToNewPassword(core);

        expect(readSecrets(await restartAndUnlock(NEW_MASTER_PASSWORD))).toEqual(SECRETS);
    });

    test('uses a new salt', async () => {
        const { kdfSalt } = getVault(core);

        await changeToNewPassword(core);

        expect(getVault(core).kdfSalt).not.toEqual(kdfSalt);
    });

    test('zeroes the old key', async () => {
        const oldKey = requireKey(core);

        await changeToNewPassword(core);

        expect(oldKey).toEqual(new Uint8Array(32));
    });

    test('replaces the key before it emits the change', async () => {
        const statuses = [];
        core.changes.subscribe(() => {
            statuses.push(describeSecret(core, { kind: 'note', id: ids.note }).status);
        });

        await changeToNewPassword(core);

        expect(statuses).toEqual(['readable']);
    });

    test('includes a secret saved during key derivation', async () => {
        const change = changeToNewPassword(core);
        const accountId = addAccount(core, { password: 'concurrent' });
        await change;

        expect(readAccountPassword(core, accountId)).toBe('concurrent');
    });

    test('stays locked and loses nothing after a lock during key derivation', async () => {
        const change = changeToNewPassword(core);
        lockVault(core);
        await change;

        expect(isUnlocked(core)).toBe(false);
        expect(readSecrets(await restartAndUnlock(NEW_MASTER_PASSWORD))).toEqual(SECRETS);
    });

    test('is applied once after two concurrent calls', async () => {
        const results = await Promise.allSettled([
            changeToNewPassword(core),
            changeToNewPassword(core),
        ]);

        expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
        expect(readSecrets(core)).toEqual(SECRETS);
    });
});

describe('a failed change', () => {
    test('reports a new password that is too short', async () => {
        const input = { password: SHORT_MASTER_PASSWORD, confirmation: SHORT_MASTER_PASSWORD };

        await expect(changeToNewPassword(core, input)).rejects.toMatchObject({
            fieldErrors: { password: { code: 'tooShort' } },
        });
    });

    test('keeps the old password and every secret, whichever write fails', async () => {
        const trialCore = await restartCore(core);
        await changeToNewPassword(trialCore);
        const { writeCount } = trialCore.database;
        expect(writeCount).toBeGreaterThanOrEqual(4);

        for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
            core.database.failWrite(writeNumber);

            await expect(changeToNewPassword(core)).rejects.toMatchObject({ code: 'writeFailed' });
            expect(readSecrets(core)).toEqual(SECRETS);
            expect(readSecrets(await restartAndUnlock(MASTER_PASSWORD))).toEqual(SECRETS);
        }
    });

    test('keeps 150 secrets under the old password when the 75th write fails', async () => {
        const passwords = Array.from({ length: 150 }, (_, index) => `password ${index}`);
        const accountIds = passwords.map((password) => addAccount(core, { password }));
        core.database.failWrite(75);

        await expect(changeToNewPassword(core)).rejects.toMatchObject({ code: 'writeFailed' });

        const restartedCore = await restartAndUnlock(MASTER_PASSWORD);
        expect(accountIds.map((id) => readAccountPassword(restartedCore, id))).toEqual(passwords);
        expect(await attemptUnlock(restartedCore, NEW_MASTER_PASSWORD)).toBe('wrongPassword');
    });

    test('zeroes both derived keys', async () => {
        const deriveKey = jest.spyOn(core.crypto, 'deriveKey');
        core.database.failWrite(1);

        await expect(changeToNewPassword(core)).rejects.toMatchObject({ code: 'writeFailed' });

        const keys = await Promise.all(deriveKey.mock.results.map((result) => result.value));
        expect(keys).toEqual([new Uint8Array(32), new Uint8Array(32)]);
    });

    test.each([
        ['account', { kind: 'account', name: 'Bank' }],
        ['note', { kind: 'note', name: 'PIN' }],
        ['draft', { kind: 'account', name: null }],
    ])('names a damaged %s and changes nothing', async (kind, expectedRecord) => {
        corruptSecret(core, { kind, id: ids[kind] });
        const expectedTables = dumpTables(core);

        await expect(changeToNewPassword(core)).rejects.toMatchObject({
            code: 'recordUnreadable',
            details: { id: ids[kind], ...expectedRecord },
        });
        expect(dumpTables(core)).toEqual(expectedTables);
    });
});
