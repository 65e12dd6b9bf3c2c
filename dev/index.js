import { registerRootComponent } from 'expo';

import './preview.css';
import App from '../App';
import { openCore } from '../core/open_core';
import { hasVault } from '../core/vault/vault';
import { createSampleVault } from './sample_vault';
import { createBrowserAdapters } from './stand_ins';
import { createSqlJsDatabase } from './stand_ins/database';
import { loadFonts } from './stand_ins/fonts';
import { createPersistentDatabase } from './stand_ins/persistent_database';

const query = new URLSearchParams(location.search);
const isSample = query.get('seed') === 'sample';

async function createPreviewDatabase() {
    // The screen benchmark serves a file, which is not stored again after each write.
    if (query.has('database')) {
        const response = await fetch(`/${encodeURIComponent(query.get('database'))}`);
        return createSqlJsDatabase(await response.arrayBuffer());
    }
    // The sample has its own file, so loading it never replaces a vault made in the preview.
    return createPersistentDatabase(isSample ? 'sample.db' : 'hushbell.db');
}

async function startPreview() {
    const adapters = createBrowserAdapters({ database: await createPreviewDatabase() });
    if (isSample) {
        const core = await openCore(adapters);
        if (!hasVault(core)) {
            await createSampleVault(core);
        }
    }
    await loadFonts();
    registerRootComponent(() => <App adapters={adapters} />);
}

startPreview();
