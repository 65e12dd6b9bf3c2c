import { useEffect, useState } from 'react';

import { continueContentSearch, INITIAL_CONTENT_SEARCH } from '../core/notes/content_search';
import { isUnlocked } from '../core/vault/session';
import { useCore } from './core_context';
import { useLockEffect } from './use_session';

/** `progress` is null until `startSearch`, and again after a lock or a change of `query`. */
export function useContentSearch(query) {
    const core = useCore();
    const [search, setSearch] = useState(null);
    const progress = search?.query === query ? search.progress : null;

    useLockEffect(() => setSearch(null));

    useEffect(() => {
        if (progress && !progress.isComplete) {
            // One batch per timer, so that input and rendering run in between.
            const timerId = setTimeout(() => {
                if (isUnlocked(core)) {
                    setSearch({ query, progress: continueContentSearch(core, query, progress) });
                }
            });
            return () => clearTimeout(timerId);
        }
    }, [core, query, progress]);

    return { progress, startSearch: () => setSearch({ query, progress: INITIAL_CONTENT_SEARCH }) };
}
