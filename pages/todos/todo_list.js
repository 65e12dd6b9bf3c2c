import { useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { TOAST_CLEARANCE } from '../../components/toast';
import { listTodos } from '../../core/todos/todos';
import { useQuery } from '../../state/use_query';
import { spacing } from '../../theme/tokens';
import { AllDoneCard } from './all_done_card';
import { CompletedSection } from './completed_section';
import { LIST_WINDOW_PROPS } from './list_window';
import { TodoRow } from './todo_row';
import { useDragReorder } from './use_drag_reorder';
import { useEditorScroll } from './use_editor_scroll';

/** The completed todos are the list's footer, so that a row cannot be dropped among them. */
export function TodoList({ listRef, openCount, completedCount }) {
    const viewportRef = useRef(null);
    const editorScroll = useEditorScroll(listRef, viewportRef);
    // Not paged: the list aborts a drag when its data changes, so a drag could not leave its page.
    const todos = useQuery(listTodos, { done: false });
    const { dragProps, cancelDrag } = useDragReorder(todos);

    function handleScrollBeginDrag() {
        Keyboard.dismiss();
        // A fling that starts on a handle can scroll before the drag has disabled scrolling.
        cancelDrag();
    }

    function renderTodo({ item, getIndex, drag, isActive }) {
        return (
            <TodoRow
                id={item.id}
                text={item.text}
                done={false}
                isFirst={getIndex() === 0}
                isLast={getIndex() === openCount - 1}
                isDragging={isActive}
                editorScroll={editorScroll}
                onDragStart={drag}
            />
        );
    }

    return (
        <View
            ref={viewportRef}
            onTouchEnd={cancelDrag}
            onLayout={editorScroll.scrollToFocusedEditor}
            style={styles.list}
        >
            <DraggableFlatList
                {...LIST_WINDOW_PROPS}
                {...dragProps}
                ref={listRef}
                renderItem={renderTodo}
                ListEmptyComponent={AllDoneCard}
                ListFooterComponent={
                    completedCount > 0 ? (
                        <CompletedSection
                            completedCount={completedCount}
                            editorScroll={editorScroll}
                        />
                    ) : null
                }
                onScrollBeginDrag={handleScrollBeginDrag}
                onScrollOffsetChange={editorScroll.setScrollOffset}
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
                containerStyle={styles.list}
                contentContainerStyle={styles.content}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    // Both lists need measureLayout to ignore the scroll offset. A browser includes the offset
    // of a positioned or transformed scroll view.
    scrollView: { position: 'static', transform: [] },
    content: { paddingHorizontal: spacing.gutter, paddingBottom: TOAST_CLEARANCE + spacing.lg },
});
