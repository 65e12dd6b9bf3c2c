/**
 * Returns the `{ kind, id, name }` of the account or note that a secret or a draft belongs to.
 * `name` is null for a record that exists only as a draft.
 */
export function getSecretRecord(core, id) {
    return core.db.getFirst(
        `SELECT 'account' AS kind, id, name FROM Account WHERE id = ?1
         UNION ALL SELECT 'note', id, name FROM Note WHERE id = ?1
         UNION ALL SELECT kind, id, NULL FROM Draft WHERE id = ?1`,
        [id],
    );
}
