import { useEffect, useState, useSyncExternalStore } from 'react';

import { subscribeToTopics, TOPICS } from '../core/database/commit_write';
import { getSetting } from '../core/settings/setting_rows';
import { useCore } from './core_context';

/** Returns `query(core)`, a primitive, and renders again only when a write changes it. */
export function useCoreValue(query) {
    const core = useCore();
    return useSyncExternalStore(core.changes.subscribe, () => query(core));
}

export function useSetting(name) {
    return useCoreValue((core) => getSetting(core, name));
}

/** The number of times the vault was created, restored or erased since mounting. */
export function useVaultGeneration() {
    const core = useCore();
    const [generation, setGeneration] = useState(0);
    useEffect(
        () => subscribeToTopics(core, [TOPICS.vault], () => setGeneration((count) => count + 1)),
        [core],
    );
    return generation;
}
