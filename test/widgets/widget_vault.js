import { startCore } from '../../core/start_core';
import { addTodo } from '../../core/todos/todos';
import { createVault } from '../../core/vault/vault';
import { bindWidget } from '../../core/widgets/bindings';
import { MASTER_PASSWORD } from '../../dev/test_logins';
import { addReminder } from '../support/records';
import { flushPromises } from '../support/test_core';

/** Starts the core on the adapters of a new home screen, with an empty, unlocked vault. */
export async function startWidgetVault(createHomeScreen) {
    const homeScreen = await createHomeScreen();
    const core = await startCore(homeScreen.adapters);
    await createVault(core, { password: MASTER_PASSWORD, confirmation: MASTER_PASSWORD });
    await flushPromises();
    return { homeScreen, core };
}

/** Adds a Reminder widget for a new reminder. `fields` are those of `addReminder`. */
export async function addBoundWidget({ homeScreen, core }, fields) {
    const noteId = addReminder(core, { name: 'Rent', ...fields });
    const widget = await homeScreen.addReminderWidget();
    bindWidget(core, { widgetId: String(widget.widgetId), noteId });
    await flushPromises();
    return { widget, noteId };
}

export async function startWithBoundWidget(createHomeScreen, fields) {
    const vault = await startWidgetVault(createHomeScreen);
    return { ...vault, ...(await addBoundWidget(vault, fields)) };
}

/** Returns the new ids. */
export function addTodos(core, todoCount) {
    const ids = Array.from({ length: todoCount }, () => core.crypto.createUuid());
    ids.forEach((id) => addTodo(core, { id, text: 'Book the dentist' }));
    return ids;
}

export async function startWithTodoWidget(createHomeScreen, todoCount) {
    const { homeScreen, core } = await startWidgetVault(createHomeScreen);
    const todoIds = addTodos(core, todoCount);
    const widget = await homeScreen.addTodoWidget();
    await flushPromises();
    return { homeScreen, core, todoIds, widget };
}
