import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppShell } from './navigation/app_shell';
import { VaultRoot } from './navigation/vault_root';
import { RecoveryCoreProvider } from './pages/backup/recovery_core_provider';
import { DatabaseFailureScreen } from './pages/failure/database_failure_screen';
import { CoreContext } from './state/core_context';
import { useStartup } from './state/use_startup';

export default function App({ adapters }) {
    const { startup, retryStartup } = useStartup(adapters);

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                    {startup?.core && (
                        <CoreContext value={startup.core}>
                            <VaultRoot />
                        </CoreContext>
                    )}
                    {startup?.error && (
                        <RecoveryCoreProvider adapters={adapters}>
                            <AppShell
                                locale={startup.locale}
                                appearance="system"
                                onError={adapters.crashReports.recordError}
                            >
                                <DatabaseFailureScreen
                                    adapters={adapters}
                                    error={startup.error}
                                    onRetry={retryStartup}
                                />
                            </AppShell>
                        </RecoveryCoreProvider>
                    )}
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
