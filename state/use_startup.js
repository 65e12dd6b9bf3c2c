import { useEffect, useState } from 'react';

import { resolveLocale } from '../core/settings/language';
import { readPreferenceCopy } from '../core/settings/preferences';
import { startCore } from '../core/start_core';

async function attemptStartup(adapters) {
    try {
        return { core: await startCore(adapters) };
    } catch (error) {
        const { language } = await readPreferenceCopy(adapters);
        return { error, locale: resolveLocale(adapters.locale, language) };
    }
}

/** `startup` is null, then `{ core }` or `{ error, locale }`. */
export function useStartup(adapters) {
    const [startup, setStartup] = useState(null);

    useEffect(() => {
        adapters.screenPrivacy.enable().catch(adapters.crashReports.recordError);
        adapters.files.deleteTemporaryFiles().catch(adapters.crashReports.recordError);
        attemptStartup(adapters).then(setStartup);
    }, [adapters]);

    useEffect(() => {
        if (startup) {
            adapters.splash.hide();
        }
    }, [adapters, startup]);

    return { startup, retryStartup: () => attemptStartup(adapters).then(setStartup) };
}
