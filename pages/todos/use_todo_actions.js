import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { moveTodoDown, moveTodoUp } from '../../core/todos/move_todo';
import { deleteTodo, getTodo, restoreTodo, setTodoDone } from '../../core/todos/todos';
import { useCore } from '../../state/core_context';
import { useRunCommand, useRunUndoable } from '../../state/use_action';
import { useTodoEdits } from './todo_edits_context';

/** The commands of one row, and the props that offer its gestures to a screen reader. */
export function useTodoActions({ id, text, done, isFirst, isLast }) {
    const { t } = useTranslation();
    const core = useCore();
    const runCommand = useRunCommand();
    const runUndoable = useRunUndoable();
    const setEditText = useTodoEdits((state) => state.setEditText);
    const finishAllEdits = useTodoEdits((state) => state.finishAllEdits);

    function startEdit() {
        finishAllEdits();
        setEditText(id, text);
    }

    function toggleDone() {
        finishAllEdits();
        core.haptics.signalSelection();
        runCommand(() => setTodoDone(core, id, !done));
    }

    /** Resolves to false if the write failed. */
    async function deleteWithUndo() {
        finishAllEdits();
        const todo = getTodo(core, id);
        if (todo) {
            await runUndoable({
                task: () => deleteTodo(core, id),
                undo: () => restoreTodo(core, todo),
                message: t('todos.deleted'),
            });
        }
        return getTodo(core, id) === null;
    }

    function runMove(move, announcement) {
        runCommand(() => {
            move(core, id);
            AccessibilityInfo.announceForAccessibility(announcement);
        });
    }

    const accessibilityHandlers = {
        moveUp: () => runMove(moveTodoUp, t('todos.movedUp')),
        moveDown: () => runMove(moveTodoDown, t('todos.movedDown')),
        delete: deleteWithUndo,
    };

    return {
        startEdit,
        toggleDone,
        deleteWithUndo,
        accessibilityProps: {
            accessibilityActions: [
                !done && !isFirst && { name: 'moveUp', label: t('todos.moveUp') },
                !done && !isLast && { name: 'moveDown', label: t('todos.moveDown') },
                { name: 'delete', label: t('common.delete') },
            ].filter(Boolean),
            onAccessibilityAction: (event) => accessibilityHandlers[event.nativeEvent.actionName](),
        },
    };
}
