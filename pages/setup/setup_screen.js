import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Banner } from '../../components/banner';
import { BrandBackdrop } from '../../components/brand_backdrop';
import { Button } from '../../components/button';
import { ChoiceChips } from '../../components/choice_chips';
import { ErrorBanner } from '../../components/error_banner';
import { FormScrollView } from '../../components/form_scroll_view';
import { Logo } from '../../components/logo';
import { Screen } from '../../components/screen';
import { savePreferences } from '../../core/settings/preferences';
import { createVault } from '../../core/vault/vault';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { useCore } from '../../state/core_context';
import { useLocale } from '../../state/locale_context';
import { useOpenFlow } from '../../state/ui_context';
import { useAction, useRunCommand } from '../../state/use_action';
import { sizes, spacing } from '../../theme/tokens';
import { NewPasswordFields } from './new_password_fields';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function SetupScreen() {
    const { t } = useTranslation();
    const core = useCore();
    const openFlow = useOpenFlow();
    const runCommand = useRunCommand();
    const { language } = useLocale();
    const [form, setForm] = useState({ password: '', confirmation: '' });
    const create = useAction(() => createVault(core, form));

    return (
        <Screen>
            <BrandBackdrop />
            <FormScrollView contentStyle={styles.content}>
                <View style={styles.introduction}>
                    <Logo size={sizes.logoLarge} />
                    <AppText role="heading" variant="brand" style={styles.name}>
                        Hushbell
                    </AppText>
                    <AppText variant="paragraph" color="onBrandMuted">
                        {t('setup.tagline')}
                    </AppText>
                </View>
                <ChoiceChips
                    label={t('settings.language')}
                    options={LANGUAGE_OPTIONS}
                    value={language}
                    onChange={(value) =>
                        runCommand(() => savePreferences(core, { language: value }))
                    }
                />
                <NewPasswordFields
                    label={t('unlock.masterPassword')}
                    form={form}
                    setForm={setForm}
                    action={create}
                />
                <Banner icon="alert-outline" message={t('setup.warning')} />
                <ErrorBanner message={create.errorMessage} />
                <View style={styles.actions}>
                    <Button label={t('setup.create')} isBusy={create.isBusy} onPress={create.run} />
                    <Button
                        variant="text"
                        label={t('backup.restore.title')}
                        isDisabled={create.isBusy}
                        onPress={() => openFlow('restore')}
                    />
                </View>
            </FormScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.md, paddingHorizontal: spacing.xl },
    introduction: {
        flexGrow: 1,
        justifyContent: 'flex-end',
        gap: spacing.sm,
        paddingTop: spacing.xl,
        paddingBottom: spacing.lg,
    },
    name: { marginTop: spacing.md },
    actions: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingTop: spacing.sm },
});
