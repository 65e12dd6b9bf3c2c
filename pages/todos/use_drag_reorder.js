import { useState } from 'react';
import { ReduceMotion } from 'react-native-reanimated';

import { moveTodo } from '../../core/todos/move_todo';
import { useCore } from '../../state/core_context';
import { useRunCommand } from '../../state/use_action';
import { ROW_SPRING } from './row_spring';

// The list's pan gesture covers every row. It must not activate until a handle is pressed, or it
// would cancel scrolling and swiping.
const ACTIVATION_DISTANCES = { pressed: 1, idle: 10_000 };

// A cell keeps its last nonzero translation after a drag, so it has to animate back to zero.
const DRAG_SPRING = { ...ROW_SPRING, reduceMotion: ReduceMotion.Never };

/** Returns the props of a DraggableFlatList that reorders `todos`, and `cancelDrag`. */
export function useDragReorder(todos) {
    const core = useCore();
    const runCommand = useRunCommand();
    const [pressedId, setPressedId] = useState(null);
    const [remountCounts, setRemountCounts] = useState(new Map());

    // A cell that stays mounted keeps its translation until after its next layout, which flickers.
    // The list also resets its drag state only when its keys change.
    function remountRows(ids) {
        setRemountCounts(
            (counts) => new Map([...counts, ...ids.map((id) => [id, (counts.get(id) ?? 0) + 1])]),
        );
    }

    function handleDragBegin(index) {
        setPressedId(todos[index].id);
        core.haptics.signalSelection();
    }

    function handleDragEnd({ data, from, to }) {
        const ids = data.map((todo) => todo.id);
        remountRows(ids.slice(Math.min(from, to), Math.max(from, to) + 1));
        if (from !== to) {
            // The write is synchronous, so the drop and the new order render together.
            runCommand(() => moveTodo(core, ids[to], ids[to - 1] ?? null));
        }
    }

    /** Ends a drag whose touch the list did not see released. Otherwise it does nothing. */
    function cancelDrag() {
        if (pressedId !== null) {
            remountRows([pressedId]);
            setPressedId(null);
        }
    }

    return {
        cancelDrag,
        dragProps: {
            data: todos.map((todo) => ({
                ...todo,
                key: `${todo.id}:${remountCounts.get(todo.id) ?? 0}`,
            })),
            keyExtractor: (todo) => todo.key,
            activationDistance: ACTIVATION_DISTANCES[pressedId === null ? 'idle' : 'pressed'],
            // The scroll view's gesture handler, which a fast first move would otherwise activate.
            enabled: pressedId === null,
            animationConfig: DRAG_SPRING,
            onDragBegin: handleDragBegin,
            onPlaceholderIndexChange: () => core.haptics.signalSelection(),
            onRelease: () => setPressedId(null),
            onDragEnd: handleDragEnd,
        },
    };
}
