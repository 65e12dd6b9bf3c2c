import { screen } from '@testing-library/react-native';

import { restartApp } from '../support/render_app';
import {
    fireFieldEvent,
    listRowTexts,
    openTodos,
    runAccessibilityAction,
} from '../support/todo_screen';
import {
    fillField,
    openTab,
    pressButton,
    pressByRole,
    setAppState,
    suspendAndResume,
} from '../support/user_actions';

const TOO_LONG_TEXT = 'x'.repeat(201);

async function editTodo(text, newText) {
    await pressButton(`Edit ${text}`);
    await fillField('Todo text', newText);
}

test.each([
    ['the return key', () => fireFieldEvent('Todo text', 'submitEditing')],
    ['Save', () => pressButton('Save')],
    ['blur', () => fireFieldEvent('Todo text', 'blur')],
    ['editing another todo', () => pressButton('Edit Pay')],
    ['checking the todo', () => pressByRole('checkbox', 'Call')],
])('saves an edit on %s', async (_, finishEdit) => {
    await openTodos(['Pay', 'Call']);
    await editTodo('Call', 'Call Mia');
    await finishEdit();
    expect(listRowTexts()).toEqual(['Pay', 'Call Mia']);
});

test.each([
    ['the tab', () => openTab('Accounts')],
    ['the foreground', (core) => setAppState(core, 'background')],
])('stores an edit on leaving %s', async (_, leaveEditor) => {
    const core = await openTodos(['Call']);
    await editTodo('Call', 'Call Mia');
    await leaveEditor(core);
    await restartApp(core);
    await openTab('Todo');
    expect(listRowTexts()).toEqual(['Call Mia']);
});

test('keeps the editor open after returning to the foreground', async () => {
    const core = await openTodos(['Call']);
    await editTodo('Call', 'Call Mia');
    await suspendAndResume(core, 120_000);
    expect(screen.getByLabelText('Todo text')).toHaveDisplayValue('Call Mia');
});

test('writes nothing when the text is unchanged', async () => {
    const core = await openTodos(['Call']);
    const initialWriteCount = core.database.writeCount;
    await pressButton('Edit Call');
    await pressButton('Save');
    expect(core.database.writeCount).toBe(initialWriteCount);
});

test.each([
    ['empty', '', 'Type what you need to do.'],
    ['too long', TOO_LONG_TEXT, 'Shorten this to 200 characters or fewer.'],
])('keeps text that is %s in the editor with its error', async (_, text, expected) => {
    await openTodos(['Call']);
    await editTodo('Call', text);
    await fireFieldEvent('Todo text', 'blur');
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByLabelText('Todo text')).toHaveDisplayValue(text);
});

test('counts code points near the limit', async () => {
    await openTodos(['Call']);
    await editTodo('Call', '🔔'.repeat(180));
    expect(screen.getByText('180 / 200')).toBeOnTheScreen();
});

test('clears the error on typing', async () => {
    await openTodos(['Call']);
    await editTodo('Call', '');
    await pressButton('Save');
    await fillField('Todo text', 'C');
    expect(screen.queryByRole('alert')).toBeNull();
});

test('keeps an invalid edit while its row is hidden', async () => {
    await openTodos(['Call'], ['Call']);
    await editTodo('Call', TOO_LONG_TEXT);
    await pressButton('Hide');
    await pressButton('Show');
    expect(screen.getByLabelText('Todo text')).toHaveDisplayValue(TOO_LONG_TEXT);
});

test('shows the saved text after Discard changes', async () => {
    await openTodos(['Call']);
    await editTodo('Call', '');
    await pressButton('Save');
    await pressButton('Discard changes');
    expect(screen.getByText('Call')).toBeOnTheScreen();
});

test('saves on a retry after a failed write', async () => {
    const core = await openTodos(['Call']);
    await editTodo('Call', 'Call Mia');
    core.database.failWrite(1);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    await pressButton('Save');
    expect(listRowTexts()).toEqual(['Call Mia']);
});

test('restores the edited text when a deletion during the edit is undone', async () => {
    await openTodos(['Call']);
    await editTodo('Call', 'Call Mia');
    await runAccessibilityAction('Call', 'delete');
    await pressButton('Undo');
    expect(listRowTexts()).toEqual(['Call Mia']);
});
