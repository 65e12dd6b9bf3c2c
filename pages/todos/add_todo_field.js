import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/icon_button';
import { InlineField } from '../../components/inline_field';
import { addTodo } from '../../core/todos/todos';
import { useCore } from '../../state/core_context';
import { useAction } from '../../state/use_action';
import { spacing } from '../../theme/tokens';
import { TodoTextStatus } from './todo_text_status';

export function AddTodoField({ ref, onAdded }) {
    const { t } = useTranslation();
    const core = useCore();
    const createEmptyTodo = () => ({ id: core.crypto.createUuid(), text: '' });
    const [todo, setTodo] = useState(createEmptyTodo);

    const add = useAction(() => {
        addTodo(core, todo);
        setTodo(createEmptyTodo());
        onAdded();
    });
    const isTextMissing = add.fieldErrors.text?.code === 'required';
    const fieldError = isTextMissing ? t('todos.textRequired') : add.getFieldError('text');

    function handleChangeText(text) {
        setTodo((previous) => ({ ...previous, text }));
        add.clearErrors('text');
    }

    function handleBlur() {
        if (isTextMissing) {
            add.clearErrors('text');
        }
    }

    function handleAddPress() {
        ref.current.focus();
        add.run();
    }

    return (
        <View style={styles.field}>
            <InlineField
                ref={ref}
                icon="plus"
                iconColor="accent"
                label={t('todos.addField')}
                value={todo.text}
                onChangeText={handleChangeText}
                onBlur={handleBlur}
                enterKeyHint="next"
                submitBehavior="submit"
                blurOnSubmit={false}
                onSubmitEditing={add.run}
            >
                {todo.text !== '' && (
                    <IconButton
                        icon="arrow-up-circle"
                        color="accent"
                        label={t('todos.add')}
                        onPress={handleAddPress}
                    />
                )}
            </InlineField>
            <TodoTextStatus
                text={todo.text}
                errorMessage={fieldError ?? add.errorMessage}
                style={styles.status}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm, paddingBottom: spacing.md },
    status: { marginHorizontal: spacing.gutter },
});
