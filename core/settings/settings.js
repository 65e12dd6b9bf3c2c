import { commitWrite, TOPICS } from '../database/commit_write';
import { writeSettingRow } from './setting_rows';

export function saveSetting(core, name, value) {
    commitWrite(core, [TOPICS.settings], () => writeSettingRow(core, name, value));
}

export async function saveCrashReportConsent(core, isEnabled) {
    saveSetting(core, 'crashReportsEnabled', isEnabled);
    await core.crashReports.setEnabled(isEnabled);
}
