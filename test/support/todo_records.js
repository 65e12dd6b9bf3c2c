import { addTodo, listTodos, setTodoDone } from '../../core/todos/todos';
import { createTestVault } from './test_core';

/** Adds `texts` so that they list in the given order. Each todo's id is its text. */
export function seedTodos(core, texts, completedTexts = []) {
    [...texts].reverse().forEach((text) => addTodo(core, { id: text, text }));
    completedTexts.forEach((text) => setTodoDone(core, text, true));
}

export async function createTodoVault(texts = [], completedTexts = []) {
    const core = await createTestVault();
    seedTodos(core, texts, completedTexts);
    return core;
}

export function createNumberedTexts(count) {
    return Array.from({ length: count }, (_, index) => `Todo ${index}`);
}

export function listOpenTexts(core) {
    return listTodos(core, { done: false }).map((todo) => todo.text);
}
