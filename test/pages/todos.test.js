import { fireEvent, screen } from '@testing-library/react-native';

import { actAndFlush, restartApp } from '../support/render_app';
import { createNumberedTexts } from '../support/todo_records';
import {
    fireFieldEvent,
    listRowTexts,
    openTodos,
    runAccessibilityAction,
} from '../support/todo_screen';
import { fillField, openTab, pressButton, pressByRole } from '../support/user_actions';

async function submitNewTodo(text) {
    await fillField('Add a todo', text);
    await fireFieldEvent('Add a todo', 'submitEditing');
}

test('shows the empty state without todos', async () => {
    await openTodos();
    expect(screen.getByRole('heading', { name: 'No todos yet' })).toBeOnTheScreen();
});

test('shows All done once the last open todo is checked', async () => {
    await openTodos(['Call']);
    await pressByRole('checkbox', 'Call');
    expect(screen.getByRole('heading', { name: 'All done' })).toBeOnTheScreen();
});

test('lists a new todo first', async () => {
    await openTodos(['Call']);
    await submitNewTodo('Pay');
    expect(listRowTexts()).toEqual(['Pay', 'Call']);
});

test('clears the field after adding', async () => {
    await openTodos();
    await submitNewTodo('Pay');
    expect(screen.getByLabelText('Add a todo')).toHaveDisplayValue('');
});

test('adds one todo on a double tap of Add', async () => {
    await openTodos();
    await fillField('Add a todo', 'Pay');
    const button = screen.getByRole('button', { name: 'Add' });
    await actAndFlush(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    expect(listRowTexts()).toEqual(['Pay']);
});

test.each([
    ['blank', '  ', 'Type what you need to do.'],
    ['too long', 'x'.repeat(201), 'Shorten this to 200 characters or fewer.'],
])('explains why a new todo that is %s is rejected', async (_, text, expected) => {
    await openTodos();
    await submitNewTodo(text);
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('keeps the typed text when adding fails', async () => {
    const core = await openTodos();
    core.database.failWrite(1);
    await submitNewTodo('Pay');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Add a todo')).toHaveDisplayValue('Pay');
});

test('lowers the open count when a todo is checked', async () => {
    await openTodos(['Call', 'Pay', 'Scan']);
    await pressByRole('checkbox', 'Pay');
    expect(screen.getByText('2 open')).toBeOnTheScreen();
});

test('returns an unchecked todo to its position', async () => {
    await openTodos(['Call', 'Pay', 'Scan'], ['Pay']);
    await pressByRole('checkbox', 'Pay');
    expect(listRowTexts({ checked: false })).toEqual(['Call', 'Pay', 'Scan']);
});

test('keeps completed todos hidden after a restart', async () => {
    const core = await openTodos(['Call', 'Pay'], ['Pay']);
    await pressButton('Hide');
    await restartApp(core);
    await openTab('Todo');
    expect(listRowTexts()).toEqual(['Call']);
});

test.each([
    ['moveUp', ['Pay', 'Call', 'Scan']],
    ['moveDown', ['Call', 'Scan', 'Pay']],
    ['delete', ['Call', 'Scan']],
])('runs the screen reader action %s', async (actionName, expected) => {
    await openTodos(['Call', 'Pay', 'Scan']);
    await runAccessibilityAction('Pay', actionName);
    expect(listRowTexts()).toEqual(expected);
});

test.each([
    ['first', 'Call', ['Move down', 'Delete']],
    ['last', 'Pay', ['Move up', 'Delete']],
    ['completed', 'Scan', ['Delete']],
])('offers only the possible actions on the %s todo', async (_, name, expected) => {
    await openTodos(['Call', 'Pay', 'Scan'], ['Scan']);
    const { accessibilityActions } = screen.getByRole('checkbox', { name }).props;
    expect(accessibilityActions.map((action) => action.label)).toEqual(expected);
});

test('restores a deleted todo to its position on Undo', async () => {
    await openTodos(['Call', 'Pay', 'Scan']);
    await runAccessibilityAction('Pay', 'delete');
    await pressButton('Undo');
    expect(listRowTexts()).toEqual(['Call', 'Pay', 'Scan']);
});

test('reports a failed deletion and keeps the todo', async () => {
    const core = await openTodos(['Call']);
    core.database.failWrite(1);
    await runAccessibilityAction('Call', 'delete');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(listRowTexts()).toEqual(['Call']);
});

test('reports a failed check and leaves the todo open', async () => {
    const core = await openTodos(['Call']);
    core.database.failWrite(1);
    await pressByRole('checkbox', 'Call');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(listRowTexts({ checked: false })).toEqual(['Call']);
});

test('counts the todos beyond the rendered rows', async () => {
    await openTodos(createNumberedTexts(1000));
    expect(screen.getByText('1,000 open')).toBeOnTheScreen();
});
