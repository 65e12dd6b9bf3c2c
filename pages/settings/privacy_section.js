import { useTranslation } from 'react-i18next';

import { Card } from '../../components/card';
import { SectionLabel } from '../../components/section_label';
import { SwitchRow } from '../../components/switch_row';
import { saveCrashReportConsent } from '../../core/settings/settings';
import { useCore } from '../../state/core_context';
import { useShowToast } from '../../state/ui_context';
import { useRunCommand } from '../../state/use_action';
import { useSetting } from '../../state/use_core_value';

export function PrivacySection() {
    const { t } = useTranslation();
    const core = useCore();
    const runCommand = useRunCommand();
    const showToast = useShowToast();
    const isEnabled = useSetting('crashReportsEnabled');

    async function saveConsent(isOn) {
        await saveCrashReportConsent(core, isOn);
        showToast({ message: t(isOn ? 'settings.crashReports.on' : 'settings.crashReports.off') });
    }

    return (
        <>
            <SectionLabel label={t('settings.sections.privacy')} />
            <Card>
                <SwitchRow
                    icon="bug-outline"
                    label={t('settings.crashReports.label')}
                    description={t('settings.crashReports.description')}
                    isOn={isEnabled}
                    onChange={(isOn) => runCommand(() => saveConsent(isOn))}
                />
            </Card>
        </>
    );
}
