import { TOPICS, tryCommitWrite } from '../database/commit_write';
import { getSetting, writeSettingRow } from '../settings/setting_rows';

// SQLite cannot sort with Intl.Collator. `Account.sortOrder` stores each name's position in
// collated order instead, so that a list reads only its visible page from an index.

const collators = new Map();

function getCollator(language) {
    if (!collators.has(language)) {
        collators.set(language, new Intl.Collator(language, { numeric: true }));
    }
    return collators.get(language);
}

function getStoredOrderCollator(core) {
    return getCollator(getSetting(core, 'sortLanguage'));
}

/** Returns a sorted copy, in which each account's index is a valid `sortOrder`. */
export function sortAccountsByName(core, accounts) {
    const collator = getStoredOrderCollator(core);
    return [...accounts].sort((first, second) => collator.compare(first.name, second.name));
}

function renumberAccounts(core) {
    const accounts = core.db.getAll('SELECT id, name FROM Account ORDER BY sortOrder');
    sortAccountsByName(core, accounts).forEach(({ id }, index) => {
        core.db.run('UPDATE Account SET sortOrder = ? WHERE id = ?', [index, id]);
    });
}

function getAccountAtIndex(core, index) {
    return core.db.getFirst(
        'SELECT name, sortOrder FROM Account ORDER BY sortOrder LIMIT 1 OFFSET ?',
        [index],
    );
}

/** Binary search for the `sortOrder` on each side of `name`; null at an end of the list. */
function findAdjacentSortOrders(core, name) {
    const collator = getStoredOrderCollator(core);
    const adjacent = { previous: null, next: null };
    let low = 0;
    let high = core.db.getFirst('SELECT count(*) AS count FROM Account').count;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        const account = getAccountAtIndex(core, middle);
        if (collator.compare(account.name, name) <= 0) {
            adjacent.previous = account.sortOrder;
            low = middle + 1;
        } else {
            adjacent.next = account.sortOrder;
            high = middle;
        }
    }
    return adjacent;
}

/** Returns an unused `sortOrder` for an account named `name`. Call inside a transaction. */
export function allocateSortOrder(core, name) {
    const { previous, next } = findAdjacentSortOrders(core, name);
    if (next === null) {
        return (previous ?? 0) + 1;
    }
    if (previous === null) {
        return next - 1;
    }
    const midpoint = (previous + next) / 2;
    if (previous < midpoint && midpoint < next) {
        return midpoint;
    }
    renumberAccounts(core);
    return allocateSortOrder(core, name);
}

/** Sorts the accounts again if the interface language is not the one they are sorted for. */
export function syncAccountOrder(core) {
    const { language } = core.localeStore.getState();
    if (getSetting(core, 'sortLanguage') !== language) {
        tryCommitWrite(core, [TOPICS.settings], () => {
            writeSettingRow(core, 'sortLanguage', language);
            renumberAccounts(core);
        });
    }
}
