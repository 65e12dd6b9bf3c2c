import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { getTodo, setTodoText } from '../../core/todos/todos';
import { useCore } from '../../state/core_context';

const TodoEditsContext = createContext(null);

function createEditStore(core) {
    return createStore((set, get) => {
        function setEdit(id, edit) {
            set({ edits: new Map(get().edits).set(id, edit) });
        }

        function closeEdit(id) {
            const edits = new Map(get().edits);
            edits.delete(id);
            set({ edits });
        }

        /** Returns false, and stores the error in the edit, if the text could not be saved. */
        function saveEdit(id) {
            const { text } = get().edits.get(id);
            try {
                if (text !== getTodo(core, id)?.text) {
                    setTodoText(core, id, text);
                }
                setEdit(id, { text });
                return true;
            } catch (error) {
                setEdit(id, { text, error });
                return false;
            }
        }

        function finishEdit(id) {
            if (get().edits.has(id) && saveEdit(id)) {
                closeEdit(id);
            }
        }

        return {
            /** Maps the id of each todo with an open editor to `{ text, error }`. */
            edits: new Map(),
            setEditText: (id, text) => setEdit(id, { text }),
            discardEdit: closeEdit,
            finishEdit,
            finishAllEdits: () => [...get().edits.keys()].forEach(finishEdit),
            saveAllEdits: () => [...get().edits.keys()].forEach(saveEdit),
        };
    });
}

/**
 * Holds edited text outside the rows, which unmount when scrolled away, checked or hidden.
 * Saves it on leaving the tab or the foreground, where an input gets no blur event.
 */
export function TodoEditsProvider({ children }) {
    const core = useCore();
    const navigation = useNavigation();
    const [store] = useState(() => createEditStore(core));
    const { finishAllEdits, saveAllEdits } = store.getState();

    useEffect(() => navigation.addListener('blur', finishAllEdits), [navigation, finishAllEdits]);
    useEffect(() => core.draftRequests.subscribe(saveAllEdits), [core, saveAllEdits]);

    return <TodoEditsContext value={store}>{children}</TodoEditsContext>;
}

export function useTodoEdits(selector) {
    return useStore(useContext(TodoEditsContext), selector);
}
