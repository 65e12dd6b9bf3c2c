import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { Screen } from '../../components/screen';
import { TabHeader } from '../../components/tab_header';
import { countCompletedTodos, countOpenTodos } from '../../core/todos/todos';
import { useQuery } from '../../state/use_query';
import { LockButton } from '../unlock/lock_button';
import { AddTodoField } from './add_todo_field';
import { TodoEditsProvider } from './todo_edits_context';
import { TodoList } from './todo_list';

export function TodosScreen() {
    const { t } = useTranslation();
    const addFieldRef = useRef(null);
    const listRef = useRef(null);
    const openCount = useQuery(countOpenTodos);
    const completedCount = useQuery(countCompletedTodos);
    const hasTodos = openCount + completedCount > 0;

    return (
        <Screen>
            <TabHeader
                title={t('todos.title')}
                subtitle={hasTodos && t('todos.openCount', { count: openCount })}
            >
                <LockButton />
            </TabHeader>
            <AddTodoField
                ref={addFieldRef}
                onAdded={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
            />
            <KeyboardAvoidingView behavior="padding" style={styles.content}>
                {hasTodos ? (
                    <TodoEditsProvider>
                        <TodoList
                            listRef={listRef}
                            openCount={openCount}
                            completedCount={completedCount}
                        />
                    </TodoEditsProvider>
                ) : (
                    <EmptyState
                        icon="checkbox-marked-circle-outline"
                        title={t('todos.empty.title')}
                        message={t('todos.empty.message')}
                    >
                        <Button
                            icon="plus"
                            label={t('todos.empty.action')}
                            onPress={() => addFieldRef.current.focus()}
                        />
                    </EmptyState>
                )}
            </KeyboardAvoidingView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
