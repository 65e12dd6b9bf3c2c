import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '../../components/card';
import { Divider } from '../../components/divider';
import { NavigationRow } from '../../components/navigation_row';
import { SectionLabel } from '../../components/section_label';
import { LANGUAGE_PREFERENCES } from '../../core/settings/language';
import { savePreferences } from '../../core/settings/preferences';
import { saveSetting } from '../../core/settings/settings';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { useCore } from '../../state/core_context';
import { useSetting } from '../../state/use_core_value';
import { APPEARANCES } from '../../theme/theme_context';
import { ChoiceRow } from './choice_row';

export function AppSection() {
    const { t } = useTranslation();
    const core = useCore();
    const navigation = useNavigation();
    const preferences = useStore(core.preferenceStore);
    const appearance = useSetting('appearance');

    return (
        <>
            <SectionLabel label={t('settings.sections.app')} />
            <Card>
                <ChoiceRow
                    icon="translate"
                    label={t('settings.language')}
                    choices={LANGUAGE_PREFERENCES}
                    getChoiceLabel={(choice) =>
                        LANGUAGE_NAMES[choice] ?? t('settings.choices.system')
                    }
                    value={preferences.language}
                    onSave={(language) => savePreferences(core, { language })}
                />
                <Divider />
                <ChoiceRow
                    icon="theme-light-dark"
                    label={t('settings.appearance')}
                    choices={APPEARANCES}
                    getChoiceLabel={(choice) => t(`settings.choices.${choice}`)}
                    value={appearance}
                    onSave={(choice) => saveSetting(core, 'appearance', choice)}
                />
                <Divider />
                <NavigationRow
                    icon="widgets-outline"
                    label={t('widgets.help.title')}
                    onPress={() => navigation.navigate('WidgetHelp')}
                />
            </Card>
        </>
    );
}
