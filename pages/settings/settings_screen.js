import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Logo } from '../../components/logo';
import { Screen } from '../../components/screen';
import { TabHeader } from '../../components/tab_header';
import { version } from '../../package.json';
import { useCore } from '../../state/core_context';
import { sizes, spacing } from '../../theme/tokens';
import { DataSection } from '../backup/data_section';
import { LockButton } from '../unlock/lock_button';
import { AppSection } from './app_section';
import { PrivacySection } from './privacy_section';
import { SecuritySection } from './security_section';

export function SettingsScreen() {
    const { t } = useTranslation();
    const { crashReports } = useCore();

    return (
        <Screen>
            <TabHeader title={t('settings.title')}>
                <LockButton />
            </TabHeader>
            <ScrollView contentContainerStyle={styles.content}>
                <View style={styles.sections}>
                    <SecuritySection />
                    <DataSection />
                    <AppSection />
                    {crashReports.isAvailable && <PrivacySection />}
                </View>
                <View style={styles.about}>
                    <Logo size={sizes.badge} />
                    <AppText variant="caption" color="textMuted">
                        {t('settings.version', { version })}
                    </AppText>
                </View>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.gutter },
    sections: { marginTop: -spacing.lg },
    about: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
