import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Dialog } from '../../components/dialog';
import { EmptyState } from '../../components/empty_state';
import { ErrorBanner } from '../../components/error_banner';
import { FormScrollView } from '../../components/form_scroll_view';
import { Screen } from '../../components/screen';
import { StackHeader } from '../../components/stack_header';
import { useRequestUnlock } from '../../state/use_session';
import { spacing } from '../../theme/tokens';

/** The screen around an editor's fields. `editor` comes from `useEditor`. */
export function EditorFrame({ editor, headerButtons, children, ...headerProps }) {
    const { t } = useTranslation();
    const requestUnlock = useRequestUnlock();
    const scrollRef = useRef(null);
    const { fieldErrors } = editor.save;

    // The name is the first field, and every other error is drawn near the end of the form.
    useEffect(() => {
        if (fieldErrors.name) {
            scrollRef.current?.scrollTo({ y: 0 });
        } else if (Object.keys(fieldErrors).length > 0) {
            Keyboard.dismiss();
            scrollRef.current?.scrollToEnd();
        }
    }, [fieldErrors]);

    if (editor.isDraftLocked) {
        return (
            <Screen>
                <StackHeader {...headerProps} />
                <EmptyState
                    icon="file-lock-outline"
                    title={t('editor.lockedDraft.title')}
                    message={t('editor.lockedDraft.message')}
                >
                    <Button
                        label={t('unlock.action')}
                        onPress={() => requestUnlock(t('unlock.reasons.draft'))}
                    />
                </EmptyState>
            </Screen>
        );
    }
    return (
        <Screen>
            <StackHeader {...headerProps}>
                {headerButtons}
                <Button isCompact label={t('common.save')} onPress={editor.save.run} />
            </StackHeader>
            <ErrorBanner
                message={
                    editor.save.errorMessage ??
                    (editor.isDraftUnreadable && t('editor.unreadableDraft'))
                }
                style={styles.failure}
            />
            <FormScrollView ref={scrollRef}>{children}</FormScrollView>
            {editor.isLeaving && (
                <Dialog
                    title={t('editor.leave.title')}
                    message={t('editor.leave.message')}
                    onDismiss={editor.cancelLeaving}
                >
                    <Button label={t('common.save')} onPress={editor.save.run} />
                    <Button
                        variant="dangerTonal"
                        label={t('editor.leave.discard')}
                        onPress={editor.discardChanges}
                    />
                    <Button
                        variant="secondary"
                        label={t('editor.leave.keepEditing')}
                        onPress={editor.cancelLeaving}
                    />
                </Dialog>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    failure: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
