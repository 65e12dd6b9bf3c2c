import { runWithoutForeignKeys } from '../../../core/database/foreign_keys';
import { createBackupText, restoreText } from '../../support/backups';
import { createTestVault } from '../../support/test_core';

function insertDanglingLink(core) {
    core.db.run("INSERT INTO AccountNote (accountId, noteId) VALUES ('missing', 'missing')");
}

test('enforces foreign keys after a restore', async () => {
    const core = await createTestVault();
    await restoreText(core, await createBackupText(core));
    expect(() => insertDanglingLink(core)).toThrow('FOREIGN KEY constraint failed');
});

test('enforces foreign keys after a task that throws', async () => {
    const core = await createTestVault();
    expect(() => runWithoutForeignKeys(core.db, () => core.db.run('invalid SQL'))).toThrow(
        'syntax error',
    );
    expect(() => insertDanglingLink(core)).toThrow('FOREIGN KEY constraint failed');
});
