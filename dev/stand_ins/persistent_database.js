import { createStore, get, promisifyRequest } from 'idb-keyval';

import { createSqlJsDatabase } from './database';

const DATABASE_KEY = 'hushbell.db';

/** The sql.js database, loaded from IndexedDB and stored there again after each write. */
export async function createPersistentDatabase() {
    const withStore = createStore('hushbell-preview', 'files');
    const database = await createSqlJsDatabase(await get(DATABASE_KEY, withStore));
    let isSaveQueued = false;

    function saveBytes(key) {
        const bytes = database.exportBytes();
        return withStore('readwrite', (store) => {
            store.put(bytes, key);
            // A reload aborts a transaction that is still waiting to commit automatically.
            store.transaction.commit();
            return promisifyRequest(store.transaction);
        });
    }

    // Transactions are synchronous, so the microtask runs once, after the commit or the rollback.
    function queueSave() {
        if (isSaveQueued) {
            return;
        }
        isSaveQueued = true;
        queueMicrotask(() => {
            isSaveQueued = false;
            saveBytes(DATABASE_KEY);
        });
    }

    const memoryConnection = database.open();
    const connection = {
        ...memoryConnection,
        execute(script) {
            memoryConnection.execute(script);
            queueSave();
        },
        run(sql, params) {
            memoryConnection.run(sql, params);
            queueSave();
        },
    };

    return {
        open: () => connection,
        archive() {
            saveBytes(`hushbell-${Date.now()}.db`);
            database.archive();
            queueSave();
        },
    };
}
