import {
    addTodo,
    countCompletedTodos,
    countOpenTodos,
    deleteTodo,
    getTodo,
    listTodos,
    restoreTodo,
    setTodoText,
} from '../../../core/todos/todos';
import { lockVault } from '../../../core/vault/session';
import { createTodoVault, listOpenTexts } from '../../support/todo_records';

const INVALID_TEXTS = [
    ['empty text', '', { code: 'required' }],
    ['only whitespace', ' \n\u3000', { code: 'required' }],
    ['201 characters', 'x'.repeat(201), { code: 'tooLong', maxLength: 200 }],
];

test('adds a todo before the others', async () => {
    const core = await createTodoVault(['A', 'B']);
    addTodo(core, { id: 'new', text: 'C' });
    expect(listOpenTexts(core)).toEqual(['C', 'A', 'B']);
});

test('adds a todo while the vault is locked', async () => {
    const core = await createTodoVault();
    lockVault(core);
    addTodo(core, { id: 'new', text: 'A' });
    expect(listOpenTexts(core)).toEqual(['A']);
});

test('ignores a second add with the same id', async () => {
    const core = await createTodoVault(['A']);
    addTodo(core, { id: 'A', text: 'A' });
    expect(listOpenTexts(core)).toEqual(['A']);
});

test.each([
    ['trims the text', '  買牛奶 ', '買牛奶'],
    ['replaces control characters with spaces', 'a\nb\0c', 'a b c'],
    ['accepts 200 emoji', '🔔'.repeat(200), '🔔'.repeat(200)],
])('%s', async (_, text, expected) => {
    const core = await createTodoVault();
    addTodo(core, { id: 'new', text });
    expect(listOpenTexts(core)).toEqual([expected]);
});

test.each(INVALID_TEXTS)('rejects a new todo with %s', async (_, text, expected) => {
    const core = await createTodoVault();
    expect(() => addTodo(core, { id: 'new', text })).toThrow(
        expect.objectContaining({ fieldErrors: { text: expected } }),
    );
});

test.each(INVALID_TEXTS)('rejects an edit to %s', async (_, text, expected) => {
    const core = await createTodoVault(['A']);
    expect(() => setTodoText(core, 'A', text)).toThrow(
        expect.objectContaining({ fieldErrors: { text: expected } }),
    );
});

test('keeps the position of an edited todo', async () => {
    const core = await createTodoVault(['A', 'B', 'C']);
    setTodoText(core, 'B', 'Z');
    expect(listOpenTexts(core)).toEqual(['A', 'Z', 'C']);
});

test('counts open and completed todos separately', async () => {
    const core = await createTodoVault(['A', 'B', 'C'], ['B']);
    expect([countOpenTodos(core), countCompletedTodos(core)]).toEqual([2, 1]);
});

test('lists at most `limit` todos', async () => {
    const core = await createTodoVault(['A', 'B', 'C'], ['B', 'C']);
    expect(listTodos(core, { done: true, limit: 1 })).toEqual([{ id: 'B', text: 'B', done: true }]);
});

test('restores every field of a deleted todo', async () => {
    const core = await createTodoVault(['A', 'B'], ['B']);
    const todo = getTodo(core, 'B');
    deleteTodo(core, 'B');
    core.clock.advance(1000);
    restoreTodo(core, todo);
    expect(getTodo(core, 'B')).toEqual(todo);
});
