import fc from 'fast-check';

import { moveTodo, moveTodoDown, moveTodoUp } from '../../../core/todos/move_todo';
import { addTodo, deleteTodo, getTodo, restoreTodo, setTodoDone } from '../../../core/todos/todos';
import { restartCore } from '../../support/test_core';
import { createNumberedTexts, createTodoVault, listOpenTexts } from '../../support/todo_records';

/** Sets sort orders without gaps, as a restored backup can have them. */
function setSortOrders(core, sortOrdersById) {
    for (const [id, sortOrder] of Object.entries(sortOrdersById)) {
        core.db.run('UPDATE TodoItem SET sortOrder = ? WHERE id = ?', [sortOrder, id]);
    }
}

function countChangedRows(core) {
    return core.db.getFirst('SELECT total_changes() AS count').count;
}

test.each([
    ['C', null, ['C', 'A', 'B']],
    ['C', 'A', ['A', 'C', 'B']],
    ['A', 'B', ['B', 'A', 'C']],
    ['A', 'C', ['B', 'C', 'A']],
])('moves %s after %s', async (id, previousId, expected) => {
    const core = await createTodoVault(['A', 'B', 'C']);
    moveTodo(core, id, previousId);
    expect(listOpenTexts(core)).toEqual(expected);
});

test.each([
    ['moves up past a completed todo', moveTodoUp, 'C', ['C', 'A', 'D']],
    ['moves up by one position', moveTodoUp, 'D', ['A', 'D', 'C']],
    ['does not move the first todo up', moveTodoUp, 'A', ['A', 'C', 'D']],
    ['moves down past a completed todo', moveTodoDown, 'A', ['C', 'A', 'D']],
    ['does not move the last todo down', moveTodoDown, 'D', ['A', 'C', 'D']],
])('%s', async (_, move, id, expected) => {
    const core = await createTodoVault(['A', 'B', 'C', 'D'], ['B']);
    move(core, id);
    expect(listOpenTexts(core)).toEqual(expected);
});

test('keeps the order after a restart', async () => {
    const core = await createTodoVault(['A', 'B', 'C']);
    moveTodo(core, 'A', 'B');
    expect(listOpenTexts(await restartCore(core))).toEqual(['B', 'A', 'C']);
});

test('returns an unchecked todo to its position after other todos moved', async () => {
    const core = await createTodoVault(['A', 'B', 'C', 'D'], ['B']);
    moveTodo(core, 'D', null);
    setTodoDone(core, 'B', false);
    expect(listOpenTexts(core)).toEqual(['D', 'A', 'B', 'C']);
});

test('restores the first todo after one that was added since its deletion', async () => {
    const core = await createTodoVault(['A', 'B']);
    const todo = getTodo(core, 'A');
    deleteTodo(core, 'A');
    addTodo(core, { id: 'C', text: 'C' });
    restoreTodo(core, todo);
    expect(listOpenTexts(core)).toEqual(['C', 'A', 'B']);
});

test('writes one row to move one of 1,000 todos', async () => {
    const core = await createTodoVault(createNumberedTexts(1000));
    const initialCount = countChangedRows(core);
    moveTodo(core, 'Todo 999', 'Todo 0');
    expect(countChangedRows(core) - initialCount).toBe(1);
});

test('keeps the order after 40 moves into the same gap', async () => {
    const texts = createNumberedTexts(40);
    const core = await createTodoVault(['A', 'B', ...texts]);
    texts.forEach((id) => moveTodo(core, id, 'A'));
    expect(listOpenTexts(core)).toEqual(['A', ...texts.reverse(), 'B']);
});

test('moves a todo between two with the same sortOrder', async () => {
    const core = await createTodoVault(['C', 'B', 'A']);
    setSortOrders(core, { A: 0, B: 0, C: 0 });
    moveTodo(core, 'C', 'A');
    expect(listOpenTexts(core)).toEqual(['A', 'C', 'B']);
});

test.each([1, 2])('keeps the order when write %i of a move fails', async (writeNumber) => {
    const core = await createTodoVault(['A', 'B', 'C']);
    setSortOrders(core, { A: 0, B: 1, C: 2 });
    core.database.failWrite(writeNumber);
    expect(() => moveTodo(core, 'C', 'A')).toThrow('Failed to write [todos]');
    expect(listOpenTexts(core)).toEqual(['A', 'B', 'C']);
});

test('matches an array after random moves among open and completed todos', async () => {
    const ids = ['A', 'B', 'C', 'D', 'E'];
    const anyMove = fc
        .tuple(fc.constantFrom(...ids), fc.constantFrom(null, ...ids))
        .filter(([id, previousId]) => id !== previousId);

    async function checkMoves(completedIds, moves) {
        const core = await createTodoVault(ids, completedIds);
        setSortOrders(core, { A: 0, B: 1, C: 2, D: 3, E: 4 });
        const expected = [...ids];
        for (const [id, previousId] of moves) {
            moveTodo(core, id, previousId);
            expected.splice(expected.indexOf(id), 1);
            expected.splice(expected.indexOf(previousId) + 1, 0, id);
        }
        completedIds.forEach((id) => setTodoDone(core, id, false));
        expect(listOpenTexts(core)).toEqual(expected);
    }

    const property = fc.asyncProperty(fc.subarray(ids), fc.array(anyMove), checkMoves);
    await fc.assert(property, { seed: 1, numRuns: 25 });
});
