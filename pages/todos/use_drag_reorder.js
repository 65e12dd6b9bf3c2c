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

    // The list resets its drag state only when its keys change, and a cell its translation only
    // on a layout. A drag that leaves the order unchanged causes neither.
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
        if (from === to) {
            remountRows([ids[to]]);
            return;
        }
        // The write is synchronous, so the drop and the new order render together.
        runCommand(() => {
            try {
                moveTodo(core, ids[to], ids[to - 1] ?? null);
            } catch (error) {
                remountRows(ids.slice(Math.min(from, to), Math.max(from, to) + 1));
                throw error;
            }
        });
    }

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
            animationConfig: DRAG_SPRING,
            onDragBegin: handleDragBegin,
            onPlaceholderIndexChange: () => core.haptics.signalSelection(),
            onRelease: () => setPressedId(null),
            onDragEnd: handleDragEnd,
        },
    };
}
