import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/app_text';
import { Button } from '../../components/button';
import { Dialog } from '../../components/dialog';
import { Sheet } from '../../components/sheet';
import { useOpenFlow } from '../../state/ui_context';
import { EraseForm } from './erase_form';

export function ForgotPasswordFlow({ onClose }) {
    const { t } = useTranslation();
    const openFlow = useOpenFlow();
    const [isErasing, setIsErasing] = useState(false);

    if (isErasing) {
        return (
            <Dialog
                title={t('unlock.erase.title')}
                message={t('unlock.erase.message')}
                onDismiss={onClose}
            >
                <EraseForm onClose={onClose} />
            </Dialog>
        );
    }
    return (
        <Sheet title={t('unlock.forgot.title')} onDismiss={onClose}>
            <AppText color="textMuted">{t('unlock.forgot.explanation')}</AppText>
            <AppText color="textMuted">{t('unlock.forgot.options')}</AppText>
            <Button label={t('backup.restore.title')} onPress={() => openFlow('restore')} />
            <Button
                variant="dangerTonal"
                label={t('unlock.erase.action')}
                onPress={() => setIsErasing(true)}
            />
        </Sheet>
    );
}
