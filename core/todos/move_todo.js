import { commitWrite, TOPICS } from '../database/commit_write';
import { allocateSortOrderAfter, getFirstSortOrder } from './todo_order';
import { getTodo } from './todos';

/** Moves the todo directly after the todo `previousId`, or before all others if that is null. */
export function moveTodo(core, id, previousId) {
    commitWrite(core, [TOPICS.todos], () => {
        const sortOrder =
            previousId === null
                ? getFirstSortOrder(core)
                : allocateSortOrderAfter(core, getTodo(core, previousId));
        core.db.run('UPDATE TodoItem SET sortOrder = ? WHERE id = ?', [sortOrder, id]);
    });
}

/** Moves the todo before the previous open todo, if there is one. */
export function moveTodoUp(core, id) {
    const [previous, secondPrevious] = core.db.getAll(
        `SELECT id FROM TodoItem
         WHERE done = 0 AND (sortOrder, rowid) < (SELECT sortOrder, rowid FROM TodoItem WHERE id = ?)
         ORDER BY sortOrder DESC, rowid DESC LIMIT 2`,
        [id],
    );
    if (previous) {
        moveTodo(core, id, secondPrevious?.id ?? null);
    }
}

/** Moves the todo after the next open todo, if there is one. */
export function moveTodoDown(core, id) {
    const next = core.db.getFirst(
        `SELECT id FROM TodoItem
         WHERE done = 0 AND (sortOrder, rowid) > (SELECT sortOrder, rowid FROM TodoItem WHERE id = ?)
         ORDER BY sortOrder, rowid LIMIT 1`,
        [id],
    );
    if (next) {
        moveTodo(core, id, next.id);
    }
}
