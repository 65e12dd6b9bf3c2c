import { searchAccounts } from '../../../core/accounts/account_lists';
import { getNote } from '../../../core/notes/notes';
import { getVaultPreferences } from '../../../core/settings/preferences';
import { listTodos } from '../../../core/todos/todos';
import { deriveKey, isKeyValid } from '../../../core/vault/keys';
import { decryptSecretBytes } from '../../../core/vault/secrets';
import { getVault } from '../../../core/vault/vault';
import { getCiphertext } from '../../support/records';

function readRecords(core, key) {
    function decryptText(kind, id) {
        const secret = getCiphertext(core, { kind, id });
        return secret.cipher === null
            ? ''
            : core.crypto.decodeUtf8(decryptSecretBytes(core.crypto, key, { kind, id }, secret));
    }

    function readById(sql, getExtraFields) {
        return Object.fromEntries(
            core.db.getAll(sql).map((row) => [row.id, { ...row, ...getExtraFields?.(row.id) }]),
        );
    }

    return {
        groups: readById('SELECT id, name FROM "Group"'),
        accounts: readById('SELECT id, name, groupId FROM Account', (id) => ({
            password: decryptText('account', id),
        })),
        notes: readById('SELECT id FROM Note', (id) => {
            const { name, noteTime, timeZone, remind, repeat, accountIds } = getNote(core, id);
            const content = decryptText('note', id);
            return { name, noteTime, timeZone, remind, repeat, accountIds, content };
        }),
        drafts: readById('SELECT id FROM Draft', (id) => ({
            form: JSON.parse(decryptText('draft', id)),
        })),
    };
}

function checkReferences(core) {
    const orphanedNotes = core.db.getAll(
        'SELECT id FROM Note WHERE id NOT IN (SELECT noteId FROM AccountNote)',
    );
    expect(orphanedNotes).toEqual([]);
    expect(core.db.getAll('PRAGMA foreign_key_check')).toEqual([]);
}

/** Decrypts with a key derived from the model's password, so it also checks a locked vault. */
export async function checkData({ core }, { vault, drafts, isUnlocked }) {
    const { password, preferences, groups, accounts, notes, todos } = vault;
    const vaultRow = getVault(core);
    const key = await deriveKey(core.crypto, password, vaultRow);

    expect(isKeyValid(core.crypto, key, vaultRow.verifier)).toBe(true);
    expect(core.sessionStore.getState().key).toEqual(isUnlocked ? key : null);
    expect(readRecords(core, key)).toEqual({ groups, accounts, notes, drafts });
    checkReferences(core);
    for (const done of [false, true]) {
        expect(listTodos(core, { done })).toEqual(todos.filter((todo) => todo.done === done));
    }
    expect(getVaultPreferences(core.db)).toEqual(preferences);
    expect(core.preferenceStore.getState()).toEqual(preferences);
}

export function checkAccountOrder({ core }, { vault }) {
    const { language } = vault.preferences;
    const collator = new Intl.Collator(language === 'system' ? 'en' : language, { numeric: true });
    const names = searchAccounts(core, { query: '', limit: 50 }).map((account) => account.name);
    expect(names).toEqual(names.toSorted(collator.compare));
}
