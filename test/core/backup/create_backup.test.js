import { createBackup } from '../../../core/backup/create_backup';
import { lockVault } from '../../../core/vault/session';
import { MASTER_PASSWORD } from '../../../dev/test_logins';
import { createSeededBackupText, createSeededVault } from '../../support/backups';
import { decryptBackupText } from './reference_decryptor';

describe('the file', () => {
    test('has exactly the six documented fields', async () => {
        expect(JSON.parse(await createSeededBackupText())).toEqual({
            formatVersion: 1,
            exportedAt: '2027-01-08T09:41:00.000Z',
            kdfSalt: expect.stringMatching(/^[\w+/]{22}==$/),
            kdfIterations: 210_000,
            verifier: expect.stringMatching(/^[\w+/]{60}$/),
            payload: expect.stringMatching(/^[\w+/]+=*$/),
        });
    });

    test('is named with the date in the device zone', async () => {
        const { file } = await createBackup(await createSeededVault({ timeZone: 'Asia/Taipei' }));
        expect(file.name).toBe('hushbell-backup-2027-01-08-1741.json');
    });

    test('opens with the reference decryptor', async () => {
        expect(decryptBackupText(await createSeededBackupText(), MASTER_PASSWORD)).toMatchObject({
            verifier: 'hushbell-vault-v1',
            secrets: {
                'account:harbor-bank': '  k9 Tz ',
                'account:qingshan': '',
                'note:pin': '密碼 4821 🔐',
            },
        });
    });

    test('holds no drafts or settings', async () => {
        const { tables } = decryptBackupText(await createSeededBackupText(), MASTER_PASSWORD);
        expect(Object.keys(tables)).toEqual([
            'Vault',
            'Group',
            'Account',
            'Note',
            'AccountNote',
            'TodoItem',
            'WidgetBinding',
        ]);
    });

    test('holds no derived columns', async () => {
        const { tables } = decryptBackupText(await createSeededBackupText(), MASTER_PASSWORD);
        expect(Object.keys(tables.Account[0])).toEqual([
            'id',
            'name',
            'groupId',
            'createdAt',
            'updatedAt',
            'passwordNonce',
            'passwordCipher',
        ]);
    });
});

test('reports each stage in order', async () => {
    const stages = [];
    await createBackup(await createSeededVault(), { onStage: (stage) => stages.push(stage) });
    expect(stages).toEqual(['encrypting', 'verifying', 'writing']);
});

test('writes a valid file when the vault locks after verification', async () => {
    const core = await createSeededVault();
    const onStage = (stage) => stage === 'writing' && lockVault(core);
    const { file } = await createBackup(core, { onStage });
    expect(decryptBackupText(await file.readText(), MASTER_PASSWORD).tables.Note).toHaveLength(2);
});

describe('leaves no file', () => {
    async function expectFailure(core, expectedError, options) {
        await expect(createBackup(core, options)).rejects.toMatchObject(expectedError);
        expect(core.files.listTemporaryFileNames()).toEqual([]);
    }

    test.each(['encrypting', 'verifying'])('when the vault locks before %s', async (lockStage) => {
        const core = await createSeededVault();
        const onStage = (stage) => stage === lockStage && lockVault(core);
        await expectFailure(core, { code: 'locked' }, { onStage });
    });

    test('on a full disk', async () => {
        const core = await createSeededVault();
        core.files.failWriting(true);
        await expectFailure(core, { code: 'backupWriteFailed' });
    });

    test('after a truncated write', async () => {
        const core = await createSeededVault();
        core.files.truncateWrites(100);
        await expectFailure(core, { code: 'backupWriteFailed' });
    });

    test('when a restore would refuse a record, and names it', async () => {
        const core = await createSeededVault();
        core.db.run("UPDATE Note SET timeZone = 'Mars/Olympus' WHERE id = 'payment'");
        await expectFailure(core, { code: 'recordInvalid', details: { name: 'Card payment' } });
    });

    test('when it would exceed 128 MB', async () => {
        const core = await createSeededVault();
        core.db.run('UPDATE Note SET contentCipher = zeroblob(37 * 1024 * 1024)');
        await expectFailure(core, { code: 'vaultTooLarge' });
    });
});
