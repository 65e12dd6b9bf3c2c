import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Button } from '../../components/button';
import { Dialog } from '../../components/dialog';
import { spacing } from '../../theme/tokens';
import { BackupFileCard } from './backup_file_card';
import { RecordCounts } from './record_counts';

export function ReplaceDataDialog({ backup, target, onConfirm, onClose }) {
    const { t } = useTranslation();

    return (
        <Dialog title={t('backup.replace.title')} message={target.warning} onDismiss={onClose}>
            {target.recordCounts && <RecordCounts counts={target.recordCounts} />}
            <View style={styles.backup}>
                <AppText variant="label" color="textMuted">
                    {t('backup.replace.source')}
                </AppText>
                <BackupFileCard fileName={backup.fileName} exportedAt={backup.exportedAt} />
            </View>
            {target.isEmpty ? (
                <Button label={t('common.continue')} onPress={onConfirm} />
            ) : (
                <Button variant="danger" label={t('backup.replace.action')} onPress={onConfirm} />
            )}
            <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    backup: { gap: spacing.sm, marginVertical: spacing.sm },
});
