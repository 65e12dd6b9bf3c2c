import fc from 'fast-check';

import { moveTodo } from '../../../core/todos/move_todo';
import { addTodo, deleteTodo, setTodoDone } from '../../../core/todos/todos';
import { names, todoIds } from './arbitraries';

function findTodo({ vault }, id) {
    return vault.todos.find((todo) => todo.id === id);
}

function hasTodo(model, id) {
    return findTodo(model, id) !== undefined;
}

export const TODO_COMMANDS = {
    addTodo: {
        weight: 3,
        input: { id: todoIds, text: names },
        run: ({ core }, todo) => addTodo(core, todo),
        apply(model, { id, text }) {
            if (!hasTodo(model, id)) {
                model.vault.todos.unshift({ id, text, done: false });
            }
        },
    },

    setTodoDone: {
        weight: 3,
        input: { id: todoIds, done: fc.boolean() },
        canRun: (model, { id }) => hasTodo(model, id),
        run: ({ core }, { id, done }) => setTodoDone(core, id, done),
        apply(model, { id, done }) {
            findTodo(model, id).done = done;
        },
    },

    moveTodo: {
        weight: 3,
        input: { id: todoIds, previousId: fc.option(todoIds) },
        canRun: (model, { id, previousId }) =>
            id !== previousId &&
            hasTodo(model, id) &&
            (previousId === null || hasTodo(model, previousId)),
        run: ({ core }, { id, previousId }) => moveTodo(core, id, previousId),
        apply(model, { id, previousId }) {
            const otherTodos = model.vault.todos.filter((todo) => todo.id !== id);
            const index = otherTodos.findIndex((todo) => todo.id === previousId) + 1;
            model.vault.todos = otherTodos.toSpliced(index, 0, findTodo(model, id));
        },
    },

    deleteTodo: {
        weight: 1,
        input: { id: todoIds },
        run: ({ core }, { id }) => deleteTodo(core, id),
        apply({ vault }, { id }) {
            vault.todos = vault.todos.filter((todo) => todo.id !== id);
        },
    },
};
