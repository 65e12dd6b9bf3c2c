import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { startTicker } from '../core/reminders/ticker';
import { useCore } from './core_context';
import { useIsCovered } from './use_session';

const TickContext = createContext(null);

/** Gives a screen its one timer, which runs only while the screen is visible. */
function TickProvider({ children }) {
    const core = useCore();
    const [store] = useState(() => createStore(() => ({ now: core.clock.getNow() })));
    const isFocused = useIsFocused();
    const isCovered = useIsCovered();

    useEffect(() => {
        if (isFocused && !isCovered) {
            return startTicker(core, (now) => store.setState({ now }));
        }
    }, [core, store, isFocused, isCovered]);

    return <TickContext value={store}>{children}</TickContext>;
}

/** Returns `selector(now)`, a primitive, and renders again only when that value changes. */
export function useTick(selector) {
    return useStore(useContext(TickContext), ({ now }) => selector(now));
}

/** The navigator `layout` of a screen that calls `useTick`. */
export function renderWithTicks({ children }) {
    return <TickProvider>{children}</TickProvider>;
}
