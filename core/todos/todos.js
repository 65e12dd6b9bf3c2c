import { z } from 'zod';

import { commitWrite, TOPICS } from '../database/commit_write';
import { NO_LIMIT } from '../database/paging';
import { createNameSchema, MAX_LENGTHS, parseInput } from '../validation';
import { allocateSortOrderAfter, getFirstSortOrder } from './todo_order';

const todoSchema = z.object({ id: z.string(), text: createNameSchema(MAX_LENGTHS.todoText) });

function insertTodo(core, { id, text, done, sortOrder, createdAt }) {
    core.db.run(
        `INSERT INTO TodoItem (id, text, done, sortOrder, createdAt) VALUES (?, ?, ?, ?, ?)
         ON CONFLICT (id) DO NOTHING`,
        [id, text, Number(done), sortOrder, createdAt],
    );
}

/** Returns `{ id, text, done, sortOrder, createdAt }`, or null. */
export function getTodo(core, id) {
    const row = core.db.getFirst('SELECT * FROM TodoItem WHERE id = ?', [id]);
    return row ? { ...row, done: Boolean(row.done) } : null;
}

/** Returns `{ id, text, done }` of the open or the completed todos, in the owner's order. */
export function listTodos(core, { done, limit = NO_LIMIT }) {
    return core.db
        .getAll('SELECT id, text FROM TodoItem WHERE done = ? ORDER BY sortOrder, rowid LIMIT ?', [
            Number(done),
            limit,
        ])
        .map((row) => ({ ...row, done }));
}

export function countOpenTodos(core) {
    return core.db.getFirst('SELECT count(*) AS count FROM TodoItem WHERE done = 0').count;
}

export function countCompletedTodos(core) {
    return core.db.getFirst('SELECT count(*) AS count FROM TodoItem WHERE done = 1').count;
}

/** Adds an open todo before all others. A second call with the same `id` adds nothing. */
export function addTodo(core, input) {
    const { id, text } = parseInput(todoSchema, input);
    commitWrite(core, [TOPICS.todos], () => {
        const sortOrder = getFirstSortOrder(core);
        insertTodo(core, { id, text, done: false, sortOrder, createdAt: core.clock.getNow() });
    });
}

export function setTodoText(core, id, text) {
    const todo = parseInput(todoSchema, { id, text });
    commitWrite(core, [TOPICS.todos], () => {
        core.db.run('UPDATE TodoItem SET text = ? WHERE id = ?', [todo.text, id]);
    });
}

export function setTodoDone(core, id, done) {
    commitWrite(core, [TOPICS.todos], () => {
        core.db.run('UPDATE TodoItem SET done = ? WHERE id = ?', [Number(done), id]);
    });
}

export function deleteTodo(core, id) {
    commitWrite(core, [TOPICS.todos], () => {
        core.db.run('DELETE FROM TodoItem WHERE id = ?', [id]);
    });
}

/** Reverses `deleteTodo`. `todo` is the result of `getTodo` before the deletion. */
export function restoreTodo(core, todo) {
    commitWrite(core, [TOPICS.todos], () => {
        // A todo that was added or moved since the deletion can have the same sortOrder.
        const conflictingTodo = core.db.getFirst(
            'SELECT id, sortOrder FROM TodoItem WHERE done IN (0, 1) AND sortOrder = ?',
            [todo.sortOrder],
        );
        const sortOrder = conflictingTodo
            ? allocateSortOrderAfter(core, conflictingTodo)
            : todo.sortOrder;
        insertTodo(core, { ...todo, sortOrder });
    });
}
