import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '../../components/card';
import { Divider } from '../../components/divider';
import { NavigationRow } from '../../components/navigation_row';
import { SectionLabel } from '../../components/section_label';
import { AUTO_LOCK_MINUTES, savePreferences } from '../../core/settings/preferences';
import { useCore } from '../../state/core_context';
import { ChoiceRow } from './choice_row';

export function SecuritySection() {
    const { t } = useTranslation();
    const core = useCore();
    const navigation = useNavigation();
    const preferences = useStore(core.preferenceStore);

    return (
        <>
            <SectionLabel label={t('settings.sections.security')} />
            <Card>
                <ChoiceRow
                    icon="timer-lock-outline"
                    label={t('settings.autoLock')}
                    hint={t('settings.autoLockHint')}
                    choices={AUTO_LOCK_MINUTES}
                    getChoiceLabel={(count) => t('settings.autoLockAfter', { count })}
                    value={preferences.autoLockMin}
                    onSave={(autoLockMin) => savePreferences(core, { autoLockMin })}
                />
                <Divider />
                <NavigationRow
                    icon="lock-reset"
                    label={t('settings.changePassword.title')}
                    onPress={() => navigation.navigate('ChangePassword')}
                />
            </Card>
        </>
    );
}
