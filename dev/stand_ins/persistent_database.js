import { createStore, get, promisifyRequest, set } from 'idb-keyval';

import { createSqlJsDatabase } from './database';

/** The sql.js database, loaded from IndexedDB and stored there again after each write. */
export async function createPersistentDatabase(fileName) {
    const withStore = createStore('hushbell-preview', 'files');
    const database = await createSqlJsDatabase(await get(fileName, withStore));
    const memoryConnection = database.open();
    let isSaveQueued = false;

    function saveDatabase() {
        isSaveQueued = false;
        const bytes = database.exportBytes();
        return withStore('readwrite', (store) => {
            store.put(bytes, fileName);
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
            const archiveKey = `${fileName}.${Date.now()}`;
            get(fileName, withStore).then((bytes) => set(archiveKey, bytes, withStore));
            database.archive();
            queueSave();
        },
    };
}
