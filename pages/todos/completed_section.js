import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { LinkButton } from '../../components/link_button';
import { SectionLabel } from '../../components/section_label';
import { saveSetting } from '../../core/settings/settings';
import { listTodos } from '../../core/todos/todos';
import { useCore } from '../../state/core_context';
import { useRunCommand } from '../../state/use_action';
import { useSetting } from '../../state/use_core_value';
import { usePagedQuery } from '../../state/use_query';
import { LIST_WINDOW_PROPS } from './list_window';
import { useTodoEdits } from './todo_edits_context';
import { TodoRow } from './todo_row';

export function CompletedSection({ completedCount, editorScroll }) {
    const { t } = useTranslation();
    const core = useCore();
    const runCommand = useRunCommand();
    const finishAllEdits = useTodoEdits((state) => state.finishAllEdits);
    const isHidden = useSetting('hideCompletedTodos');
    const { rows: todos, loadMore } = usePagedQuery(listTodos, { done: true });

    function toggleHidden() {
        finishAllEdits();
        runCommand(() => saveSetting(core, 'hideCompletedTodos', !isHidden));
    }

    function renderTodo({ item, index }) {
        return (
            <TodoRow
                {...item}
                isFirst={index === 0}
                isLast={index === completedCount - 1}
                editorScroll={editorScroll}
            />
        );
    }

    return (
        <View>
            <SectionLabel label={t('todos.completed', { completedCount })}>
                <LinkButton
                    label={isHidden ? t('todos.show') : t('todos.hide')}
                    onPress={toggleHidden}
                />
            </SectionLabel>
            {!isHidden && (
                // A nested FlatList has no scroll view, and virtualizes by the outer list's offset.
                <FlatList
                    {...LIST_WINDOW_PROPS}
                    data={todos}
                    renderItem={renderTodo}
                    onEndReached={loadMore}
                />
            )}
        </View>
    );
}
