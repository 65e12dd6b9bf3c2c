// Open and completed todos share one order, so an unchecked todo returns to its position.
// Neighbors start this far apart, so a move takes the midpoint and writes one row.
const SORT_ORDER_GAP = 2 ** 20;

export function getFirstSortOrder(core) {
    // `done IN (0, 1)` matches every row, and lets SQLite seek in TodoItemByDone.
    const { sortOrder } = core.db.getFirst(
        'SELECT min(sortOrder) AS sortOrder FROM TodoItem WHERE done IN (0, 1)',
    );
    return sortOrder === null ? 0 : sortOrder - SORT_ORDER_GAP;
}

/** Returns an unused `sortOrder` directly after the todo `previous`. Call inside a transaction. */
export function allocateSortOrderAfter(core, previous) {
    const next = core.db.getFirst(
        `SELECT min(sortOrder) AS sortOrder FROM TodoItem
         WHERE done IN (0, 1) AND sortOrder >= ? AND id != ?`,
        [previous.sortOrder, previous.id],
    );
    if (next.sortOrder === null) {
        return previous.sortOrder + SORT_ORDER_GAP;
    }
    if (next.sortOrder - previous.sortOrder > 1) {
        return Math.floor((previous.sortOrder + next.sortOrder) / 2);
    }
    core.db.run(
        `UPDATE TodoItem SET sortOrder = sortOrder + ?
         WHERE (sortOrder, rowid) > (SELECT sortOrder, rowid FROM TodoItem WHERE id = ?)`,
        [SORT_ORDER_GAP, previous.id],
    );
    return previous.sortOrder + SORT_ORDER_GAP / 2;
}
