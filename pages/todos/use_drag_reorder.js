import { useRef, useState } from 'react';
import { ReduceMotion, useSharedValue } from 'react-native-reanimated';

import { moveTodo } from '../../core/todos/move_todo';
import { useCore } from '../../state/core_context';
import { useRunCommand } from '../../state/use_action';
import { AUTOSCROLL_WINDOW_SIZE, LIST_WINDOW_PROPS } from './list_window';
import { ROW_SPRING } from './row_spring';

// The list's pan gesture covers every row. It must not activate until a handle is pressed, or it
// would cancel scrolling and swiping.
const IDLE_ACTIVATION_DISTANCE = 10_000;
const PRESSED_ACTIVATION_DISTANCE = 1;

// A cell keeps its last nonzero translation after a drag, so it has to animate back to zero.
const DRAG_SPRING = { ...ROW_SPRING, reduceMotion: ReduceMotion.Never };

/** Returns the props of a DraggableFlatList that reorders `todos`, and `cancelDrag`. */
export function useDragReorder(todos) {
    const core = useCore();
    const runCommand = useRunCommand();
    // `{ id, isPressed, hasScrolled }` from the press of a handle until the dropped row settles.
    const [drag, setDrag] = useState(null);
    const [remountCounts, setRemountCounts] = useState(new Map());
    const animatedValuesRef = useRef(null);
    const outerScrollOffset = useSharedValue(0);
    const isPressed = drag?.isPressed ?? false;

    function updateDrag(changes) {
        setDrag((current) => current && { ...current, ...changes });
    }

    function finishDrag(movedIds) {
        setDrag(null);
        // A cell that stays mounted keeps its translation until after its next layout, which
        // flickers. The list also resets its own drag state only when its keys change.
        setRemountCounts((counts) => {
            const nextCounts = new Map(counts);
            movedIds.forEach((id) => nextCounts.set(id, (counts.get(id) ?? 0) + 1));
            return nextCounts;
        });
    }

    /** Ends a drag whose release the list did not report. Otherwise it does nothing. */
    function cancelDrag() {
        if (isPressed) {
            finishDrag([drag.id]);
        }
    }

    function handleDragBegin(index) {
        // For one frame, the list adds the change in its own plus the outer scroll offset since the
        // previous drag to this one, which triggers autoscroll. This keeps that sum at zero.
        outerScrollOffset.set(-animatedValuesRef.current.scrollOffset.get());
        setDrag({ id: todos[index].id, isPressed: true, hasScrolled: false });
        core.haptics.signalSelection();
    }

    function handleDragEnd({ data, from, to }) {
        const ids = data.map((todo) => todo.id);
        finishDrag(ids.slice(Math.min(from, to), Math.max(from, to) + 1));
        if (from !== to) {
            // The write is synchronous, so the drop and the new order render together.
            runCommand(() => moveTodo(core, ids[to], ids[to - 1] ?? null));
        }
    }

    function handleViewableItemsChanged() {
        updateDrag({ hasScrolled: true });
        // Every mounted row is a drop target. By default only viewable rows are, and that range
        // is wrong wherever a row can move without a layout event, as in a browser.
        animatedValuesRef.current?.viewableIndexMin.set(0);
        animatedValuesRef.current?.viewableIndexMax.set(Infinity);
    }

    return {
        cancelDrag,
        dragProps: {
            data: todos.map((todo) => ({
                ...todo,
                key: `${todo.id}:${remountCounts.get(todo.id) ?? 0}`,
            })),
            keyExtractor: (todo) => todo.key,
            activationDistance: isPressed ? PRESSED_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE,
            // Applies to the scroll view's gesture handler, which a fast first move would activate.
            enabled: !isPressed,
            animationConfig: DRAG_SPRING,
            outerScrollOffset,
            windowSize: drag?.hasScrolled ? AUTOSCROLL_WINDOW_SIZE : LIST_WINDOW_PROPS.windowSize,
            onAnimValInit: (values) => {
                animatedValuesRef.current = values;
            },
            onDragBegin: handleDragBegin,
            onPlaceholderIndexChange: () => core.haptics.signalSelection(),
            onViewableItemsChanged: handleViewableItemsChanged,
            onRelease: () => updateDrag({ isPressed: false }),
            onDragEnd: handleDragEnd,
        },
    };
}
