import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { IconTile } from '../../components/icon_tile';
import { Sheet } from '../../components/sheet';
import { RecordCounts } from './record_counts';

export function RestoreSummarySheet({ recordCounts, onClose }) {
    const { t } = useTranslation();

    return (
        <Sheet
            title={t('backup.summary.title')}
            leading={<IconTile icon="check" hue="green" />}
            onDismiss={onClose}
        >
            <RecordCounts counts={recordCounts} />
            <Banner tone="accent" icon="key-outline" message={t('backup.summary.password')} />
            <Button label={t('common.done')} onPress={onClose} />
        </Sheet>
    );
}
