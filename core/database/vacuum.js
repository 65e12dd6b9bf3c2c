/**
 * Rebuilds the file without deleted data. `secure_delete` misses the copies that a page split
 * leaves in unused space. The cost grows with the vault, so it follows only writes that replace
 * the key. Call after the commit; a failure, as on a full disk, is only recorded.
 */
export function vacuumDatabase(core) {
    try {
        core.db.execute('VACUUM');
    } catch (error) {
        core.crashReports.recordError(error);
    }
}
