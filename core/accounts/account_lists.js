import { normalizeQuery } from '../text';
import { listGroups } from './groups';

const SUMMARY_COLUMNS = `
    id, name,
    (SELECT count(*) FROM AccountNote WHERE accountId = Account.id) AS noteCount,
    (SELECT min(nextRemindAt) FROM AccountNote JOIN Note ON Note.id = noteId
     WHERE accountId = Account.id) AS nextRemindAt`;

export function hasAccounts(core) {
    return core.db.getFirst('SELECT 1 FROM Account LIMIT 1') !== null;
}

function getUngroupedSection(core) {
    const { accountCount } = core.db.getFirst(
        'SELECT count(*) AS accountCount FROM Account WHERE groupId IS NULL',
    );
    return { id: null, name: null, accountCount };
}

/**
 * Returns the first `limit` accounts as `{ id, name, accountCount, accounts }` sections, one per
 * group that has accounts. The ungrouped section is last, with a null id and name.
 */
export function listAccountSections(core, { limit }) {
    const sections = [];
    let remainingCount = limit;
    for (const group of [...listGroups(core), getUngroupedSection(core)]) {
        if (group.accountCount > 0 && remainingCount > 0) {
            const accounts = core.db.getAll(
                `SELECT ${SUMMARY_COLUMNS} FROM Account WHERE groupId IS ?
                 ORDER BY sortOrder LIMIT ?`,
                [group.id, remainingCount],
            );
            sections.push({ ...group, accounts });
            remainingCount -= accounts.length;
        }
    }
    return sections;
}

/** An empty `query` matches every account. */
export function searchAccounts(core, { query, limit }) {
    return core.db.getAll(
        `SELECT id, name, (SELECT name FROM "Group" WHERE id = groupId) AS groupName
         FROM Account WHERE instr(searchName, ?) ORDER BY sortOrder LIMIT ?`,
        [normalizeQuery(query), limit],
    );
}

export function searchAccountsWithPassword(core, { query, limit }) {
    return core.db.getAll(
        `SELECT id, name FROM Account WHERE instr(searchName, ?) AND passwordCipher IS NOT NULL
         ORDER BY sortOrder LIMIT ?`,
        [normalizeQuery(query), limit],
    );
}

/** Returns the `{ id, name }` of those accounts that still exist, by name. */
export function listAccountsByIds(core, accountIds) {
    return core.db.getAll(
        `SELECT Account.id, name FROM json_each(?) CROSS JOIN Account ON Account.id = value
         ORDER BY sortOrder`,
        [JSON.stringify([...new Set(accountIds)])],
    );
}
