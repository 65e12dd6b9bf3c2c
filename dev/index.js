import { registerRootComponent } from 'expo';

import './preview.css';
import App from '../App';
import { openCore } from '../core/open_core';
import { hasVault } from '../core/vault/vault';
import { createSampleVault } from './sample_vault';
import { createBrowserAdapters } from './stand_ins';
import { loadFonts } from './stand_ins/fonts';
import { createPersistentDatabase } from './stand_ins/persistent_database';

async function startPreview() {
    // The sample has its own database, so loading it never replaces a vault made in the preview.
    const isSample = new URLSearchParams(location.search).get('seed') === 'sample';
    const database = await createPersistentDatabase(isSample ? 'sample.db' : 'hushbell.db');
    const adapters = createBrowserAdapters({ database });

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
