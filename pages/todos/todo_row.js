import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { CardSegment } from '../../components/card_segment';
import { Icon } from '../../components/icon';
import { Touchable } from '../../components/touchable';
import { createStylesHook } from '../../theme/theme_context';
import { radii, sizes, spacing } from '../../theme/tokens';
import { DRAG_HANDLE_WIDTH, DragHandle } from './drag_handle';
import { SwipeToDelete } from './swipe_to_delete';
import { TodoEditor } from './todo_editor';
import { useTodoEdits } from './todo_edits_context';
import { useTodoActions } from './use_todo_actions';

/** Takes only primitive and stable props, so a write renders only the rows that it changed. */
export const TodoRow = memo(function TodoRow({
    id,
    text,
    done,
    isFirst,
    isLast,
    isDragging = false,
    editorScroll,
    onDragStart,
}) {
    const { t } = useTranslation();
    const styles = useStyles();
    const edit = useTodoEdits((state) => state.edits.get(id));
    const actions = useTodoActions({ id, text, done, isFirst, isLast });
    const [isSwiping, setIsSwiping] = useState(false);

    return (
        <View
            collapsable={false}
            style={isDragging && [styles.dragged, !isFirst && styles.dividerSpace]}
        >
            <CardSegment
                isFirst={isFirst || isDragging}
                isLast={isLast || isDragging}
                dividerInset="icon"
            >
                <SwipeToDelete
                    isEnabled={!edit}
                    rightInset={done ? 0 : DRAG_HANDLE_WIDTH}
                    onSwipingChange={setIsSwiping}
                    onDelete={actions.deleteWithUndo}
                >
                    <View style={[styles.row, (edit || isDragging) && styles.activeRow]}>
                        <Touchable
                            {...actions.accessibilityProps}
                            role="checkbox"
                            aria-label={text}
                            aria-checked={done}
                            disabled={isSwiping}
                            onPress={actions.toggleDone}
                            style={styles.checkbox}
                        >
                            <Icon
                                name={done ? 'check-circle' : 'circle-outline'}
                                color={done ? 'accent' : 'textMuted'}
                            />
                        </Touchable>
                        {edit ? (
                            <TodoEditor id={id} edit={edit} editorScroll={editorScroll} />
                        ) : (
                            <Touchable
                                {...actions.accessibilityProps}
                                aria-label={t('todos.editNamed', { text })}
                                disabled={isSwiping}
                                onPress={actions.startEdit}
                                style={styles.text}
                            >
                                <AppText
                                    color={done ? 'textMuted' : 'text'}
                                    style={done && styles.completedText}
                                >
                                    {text}
                                </AppText>
                            </Touchable>
                        )}
                        {!done && !edit && (
                            <DragHandle
                                {...actions.accessibilityProps}
                                label={t('todos.reorderNamed', { text })}
                                isDragging={isDragging}
                                onDragStart={onDragStart}
                            />
                        )}
                    </View>
                </SwipeToDelete>
            </CardSegment>
        </View>
    );
});

const useStyles = createStylesHook(({ colors }) => ({
    dragged: { borderRadius: radii.card, boxShadow: `0 4px 16px ${colors.shadow}` },
    // A dragged row has no divider. The margin keeps its height, so the rows below do not shift.
    dividerSpace: { marginTop: 1 },
    row: { flexDirection: 'row', backgroundColor: colors.surface },
    activeRow: { backgroundColor: colors.surfaceVariant },
    checkbox: {
        justifyContent: 'center',
        height: sizes.optionRow,
        paddingLeft: spacing.lg,
        paddingRight: spacing.md,
    },
    text: { flex: 1, paddingVertical: spacing.lg },
    completedText: { paddingRight: spacing.lg, textDecorationLine: 'line-through' },
}));
