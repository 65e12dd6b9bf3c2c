import { useMemo, useRef } from 'react';

/**
 * Keeps the focused editor inside the list's viewport, which shrinks as the keyboard opens.
 * The draggable list supplies its own scroll view, so KeyboardAwareScrollView cannot do this.
 */
export function useEditorScroll(listRef, viewportRef) {
    const scrollOffsetRef = useRef(0);
    const focusedEditorRef = useRef(null);

    return useMemo(() => {
        function scrollToEditor(editorRef) {
            editorRef?.current?.measureInWindow((editorX, editorY, editorWidth, editorHeight) => {
                viewportRef.current?.measureInWindow((x, y, width, height) => {
                    const overflow = editorY + editorHeight - (y + height);
                    if (overflow > 0) {
                        const offset = scrollOffsetRef.current + overflow;
                        listRef.current?.scrollToOffset({ offset, animated: false });
                    }
                });
            });
        }

        return {
            scrollToEditor,
            scrollToFocusedEditor: () => scrollToEditor(focusedEditorRef.current),
            /** Takes the ref of the editor's view, or null. */
            setFocusedEditor(editorRef) {
                focusedEditorRef.current = editorRef;
                scrollToEditor(editorRef);
            },
            setScrollOffset(offset) {
                scrollOffsetRef.current = offset;
            },
        };
    }, [listRef, viewportRef]);
}
