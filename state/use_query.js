import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo, useState } from 'react';

import { PAGE_SIZE } from '../core/database/paging';
import { useCore } from './core_context';

/** The number of writes so far. On a screen without focus it stays fixed until focus returns. */
function useRevision() {
    const { changes } = useCore();
    const navigation = useContext(NavigationContext);
    const [revision, setRevision] = useState(changes.getEventCount);

    useEffect(() => {
        function refreshRevision() {
            if (navigation?.isFocused() ?? true) {
                setRevision(changes.getEventCount());
            }
        }
        refreshRevision();
        const unsubscribeChanges = changes.subscribe(refreshRevision);
        const unsubscribeFocus = navigation?.addListener('focus', refreshRevision);
        return () => {
            unsubscribeChanges();
            unsubscribeFocus?.();
        };
    }, [changes, navigation]);

    return revision;
}

/** Returns `query(core, params)`, read again after each write. `params` is compared as JSON. */
export function useQuery(query, params) {
    const core = useCore();
    const requestJson = JSON.stringify({ params, revision: useRevision() });
    return useMemo(() => query(core, JSON.parse(requestJson).params), [core, query, requestJson]);
}

/**
 * Returns the row limit of a list, which starts again when `resetKey` changes. Call
 * `extendLimit` with the number of loaded rows when the list nears its end.
 */
export function usePageLimit(resetKey) {
    const [page, setPage] = useState({ resetKey, limit: PAGE_SIZE });
    const limit = page.resetKey === resetKey ? page.limit : PAGE_SIZE;

    function extendLimit(loadedCount) {
        if (loadedCount >= limit) {
            setPage({ resetKey, limit: limit * 2 });
        }
    }

    return { limit, extendLimit };
}

/** `useQuery` for a query that takes `limit` and returns an array. */
export function usePagedQuery(query, params = {}) {
    const { limit, extendLimit } = usePageLimit(JSON.stringify(params));
    const rows = useQuery(query, { ...params, limit });
    return { rows, loadMore: () => extendLimit(rows.length) };
}
