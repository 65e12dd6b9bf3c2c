import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/icon_button';
import { Input } from '../../components/input';
import { LinkButton } from '../../components/link_button';
import { translateError } from '../../state/use_action';
import { sizes, spacing, typography } from '../../theme/tokens';
import { useTodoEdits } from './todo_edits_context';
import { TodoTextStatus } from './todo_text_status';

// Longer text scrolls inside the input, so that the editor fits above the keyboard.
const MAX_INPUT_HEIGHT = 5 * typography.body.lineHeight;

function translateEditError(t, error) {
    const isTextMissing = error.fieldErrors?.text?.code === 'required';
    return isTextMissing ? t('todos.textRequired') : translateError(t, error);
}

/** `edit` is `{ text, error }`, and `editorScroll` comes from `useEditorScroll`. */
export function TodoEditor({ id, edit, editorScroll }) {
    const { t } = useTranslation();
    const { setEditText, finishEdit, discardEdit } = useTodoEdits();
    const editorRef = useRef(null);
    const [hasBeenFocused, setHasBeenFocused] = useState(false);
    const endOfText = { start: edit.text.length, end: edit.text.length };

    // An editor that mounts with an earlier error, as the list scrolls, must not move the list.
    function handleLayout() {
        if (hasBeenFocused) {
            editorScroll.scrollToEditor(editorRef);
        }
    }

    function handleFocus() {
        setHasBeenFocused(true);
        editorScroll.setFocusedEditor(editorRef);
    }

    function handleBlur() {
        editorScroll.setFocusedEditor(null);
        finishEdit(id);
    }

    return (
        <View ref={editorRef} onLayout={handleLayout} style={styles.editor}>
            <View style={styles.field}>
                <Input
                    multiline
                    autoFocus={!edit.error}
                    label={t('todos.editField')}
                    value={edit.text}
                    selection={hasBeenFocused ? undefined : endOfText}
                    onChangeText={(text) => setEditText(id, text)}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    enterKeyHint="done"
                    blurOnSubmit
                    onSubmitEditing={() => finishEdit(id)}
                    style={styles.input}
                />
                <View style={styles.saveButton}>
                    <IconButton
                        icon="check"
                        color="accent"
                        label={t('common.save')}
                        onPress={() => finishEdit(id)}
                    />
                </View>
            </View>
            <TodoTextStatus
                text={edit.text}
                errorMessage={edit.error && translateEditError(t, edit.error)}
                style={[styles.status, !edit.error && styles.lastLine]}
            />
            {edit.error && (
                <View style={styles.discardButton}>
                    <LinkButton label={t('todos.discardEdit')} onPress={() => discardEdit(id)} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { flex: 1 },
    field: { flexDirection: 'row' },
    input: {
        flex: 1,
        minWidth: 0,
        maxHeight: MAX_INPUT_HEIGHT,
        marginVertical: spacing.lg,
        textAlignVertical: 'top',
    },
    saveButton: { justifyContent: 'center', height: sizes.optionRow, paddingRight: spacing.xs },
    status: { marginLeft: -spacing.xs, marginRight: spacing.md },
    lastLine: { marginBottom: spacing.md },
    discardButton: { alignSelf: 'flex-start' },
});
