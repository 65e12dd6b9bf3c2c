import { searchNotes } from '../notes/note_lists';
import { searchAccounts } from './account_lists';

/** Returns the first `limit` matches: accounts, then notes. */
export function searchNames(core, { query, limit }) {
    const accounts = searchAccounts(core, { query, limit });
    return { accounts, notes: searchNotes(core, { query, limit: limit - accounts.length }) };
}
