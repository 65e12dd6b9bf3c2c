import { commitWrite, TOPICS } from '../database/commit_write';
import { vacuumDatabase } from '../database/vacuum';
import { deleteSettingRow } from '../settings/setting_rows';
import { reloadLockout } from './lockout';
import { lockVault } from './session';

const VAULT_TABLES = ['AccountNote', 'Note', 'Account', '"Group"', 'TodoItem', 'Draft', 'Vault'];
const BACKUP_SETTINGS = ['backupBannerDismissedAt', 'firstChangeSinceBackupAt', 'lastBackupAt'];

/** Keeps what belongs to the phone: widget bindings and settings. Call inside a transaction. */
export function deleteVaultRows(core) {
    for (const table of VAULT_TABLES) {
        core.db.run(`DELETE FROM ${table}`);
    }
    deleteSettingRow(core, 'lockout');
    deleteSettingRow(core, 'repeatsComputedAt');
}

/** Returns the app to first run. Needs no key, since it serves a forgotten password. */
export function eraseVault(core) {
    lockVault(core);
    commitWrite(core, [TOPICS.vault], () => {
        deleteVaultRows(core);
        BACKUP_SETTINGS.forEach((name) => deleteSettingRow(core, name));
    });
    reloadLockout(core);
    vacuumDatabase(core);
}
