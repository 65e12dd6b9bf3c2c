import { useEffect, useState } from 'react';

import { createRecoveryCore } from '../../core/backup/recovery';
import { startAutoLock } from '../../core/vault/auto_lock';
import { CoreContext } from '../../state/core_context';
import { PrivacyCover } from '../unlock/privacy_cover';

/** Provides a core without a database, which is enough for forms and password fields. */
export function RecoveryCoreProvider({ adapters, children }) {
    const [core] = useState(() => createRecoveryCore(adapters));
    useEffect(() => startAutoLock(core), [core]);

    return (
        <CoreContext value={core}>
            {children}
            <PrivacyCover />
        </CoreContext>
    );
}
