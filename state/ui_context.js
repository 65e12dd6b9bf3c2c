import { createContext, useContext, useState } from 'react';
import { createStore, useStore } from 'zustand';

const UiContext = createContext(null);

function createUiStore() {
    return createStore((set) => ({
        toast: null,
        toastCount: 0,
        /** Takes the props of Toast. */
        showToast: (toast) => set(({ toastCount }) => ({ toast, toastCount: toastCount + 1 })),
        hideToast: () => set({ toast: null }),

        /** `{ reason, resolve }` while the Unlock sheet is open. */
        unlockRequest: null,
        setUnlockRequest: (unlockRequest) => set({ unlockRequest }),

        /** The name of the open flow. Flows outlive a navigation reset. */
        flow: null,
        openFlow: (flow) => set({ flow }),
        closeFlow: () => set({ flow: null }),
    }));
}

/** Holds the state of what is drawn above every screen. */
export function UiProvider({ children }) {
    const [store] = useState(createUiStore);
    return <UiContext value={store}>{children}</UiContext>;
}

export function useUi(selector) {
    return useStore(useContext(UiContext), selector);
}

export function useShowToast() {
    return useUi((ui) => ui.showToast);
}

export function useOpenFlow() {
    return useUi((ui) => ui.openFlow);
}
