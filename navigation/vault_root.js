import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { hasVault } from '../core/vault/vault';
import { SetupScreen } from '../pages/setup/setup_screen';
import { PrivacyCover } from '../pages/unlock/privacy_cover';
import { useCore } from '../state/core_context';
import { useCoreValue, useSetting, useVaultGeneration } from '../state/use_core_value';
import { AppShell } from './app_shell';
import { GlobalOverlays } from './global_overlays';
import { NavigationRoot } from './navigation_root';

export function VaultRoot() {
    const core = useCore();
    const locale = useStore(core.localeStore);
    const isSetUp = useCoreValue(hasVault);
    const savedAppearance = useSetting('appearance');
    // First run is drawn on the navy brand surface.
    const appearance = isSetUp ? savedAppearance : 'dark';
    const vaultGeneration = useVaultGeneration();

    useLayoutEffect(() => {
        core.appearance.setAppearance(appearance);
    }, [core, appearance]);

    function handleRenderError(error) {
        // The failure screen replaces any open editor, which must store its draft first.
        core.draftRequests.emit();
        core.crashReports.recordError(error);
    }

    return (
        <>
            <AppShell locale={locale} appearance={appearance} onError={handleRenderError}>
                {isSetUp ? (
                    <NavigationRoot key={vaultGeneration} opensInitialUrl={vaultGeneration === 0} />
                ) : (
                    <SetupScreen />
                )}
                <GlobalOverlays />
            </AppShell>
            <PrivacyCover />
        </>
    );
}
