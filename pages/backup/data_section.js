import { useTranslation } from 'react-i18next';

import { Card } from '../../components/card';
import { Divider } from '../../components/divider';
import { NavigationRow } from '../../components/navigation_row';
import { SectionLabel } from '../../components/section_label';
import { useOpenFlow } from '../../state/ui_context';
import { BackupRow } from './backup_row';

export function DataSection() {
    const { t } = useTranslation();
    const openFlow = useOpenFlow();

    return (
        <>
            <SectionLabel label={t('backup.section')} />
            <Card>
                <BackupRow />
                <Divider />
                <NavigationRow
                    icon="backup-restore"
                    label={t('backup.restore.action')}
                    onPress={() => openFlow('restore')}
                />
            </Card>
        </>
    );
}
