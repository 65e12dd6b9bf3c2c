import { createStore, get, promisifyRequest, set } from 'idb-keyval';

import { createSqlJsDatabase } from './database';

const DATABASE_KEY = 'hushbell.db';

/** The sql.js database, loaded from IndexedDB and stored there again after each write. */
export async function createPersistentDatabase() {
    const withStore = createStore('hushbell-preview', 'files');
    const database = await createSqlJsDatabase(await get(DATABASE_KEY, withStore));
    const memoryConnection = database.open();
    let isSaveQueued = false;

    function saveDatabase() {
        isSaveQueued = false;
        const bytes = database.exportBytes();
        return withStore('readwrite', (store) => {
            store.put(bytes, DATABASE_KEY);
            // A reload aborts a transaction that is still waiting to commit automatically.
            store.transaction.commit();
            return promisifyRequest(store.transaction);
        });
    }

    // SQLite transactions are synchronous, so the microtask runs after the commit or the rollback.
    function queueSave() {
        if (!isSaveQueued) {
            isSaveQueued = true;
            queueMicrotask(saveDatabase);
        }
    }

    const connection = {
        ...memoryConnection,
        run(sql, params) {
            queueSave();
            memoryConnection.run(sql, params);
        },
        runTransaction(task) {
            queueSave();
            return memoryConnection.runTransaction(task);
        },
    };

    return {
        open: () => connection,
        archive() {
            const archiveKey = `hushbell-${Date.now()}.db`;
            get(DATABASE_KEY, withStore).then((bytes) => set(archiveKey, bytes, withStore));
            database.archive();
            queueSave();
        },
    };
}
