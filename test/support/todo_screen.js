import { fireEvent, screen } from '@testing-library/react-native';

import { actAndFlush, renderApp } from './render_app';
import { seedTodos } from './todo_records';
import { openTab } from './user_actions';

/** Opens the Todo tab of a locked vault. Returns its core. */
export async function openTodos(texts = [], completedTexts = []) {
    const seed = (seedCore) => seedTodos(seedCore, texts, completedTexts);
    const core = await renderApp({ seed, isUnlocked: false });
    await openTab('Todo');
    return core;
}

export function listRowTexts(options) {
    return screen.queryAllByRole('checkbox', options).map((row) => row.props.accessibilityLabel);
}

export function fireFieldEvent(label, eventName) {
    return actAndFlush(() => fireEvent(screen.getByLabelText(label), eventName));
}

export function runAccessibilityAction(text, actionName) {
    const checkbox = screen.getByRole('checkbox', { name: text });
    return actAndFlush(() =>
        fireEvent(checkbox, 'accessibilityAction', { nativeEvent: { actionName } }),
    );
}
