import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Dialog } from './dialog';

/** Confirms an irreversible deletion. `message` names what is lost. */
export function DeleteDialog({ name, message, onConfirm, onDismiss }) {
    const { t } = useTranslation();

    function handleConfirm() {
        onDismiss();
        onConfirm();
    }

    return (
        <Dialog title={t('common.deleteTitle', { name })} message={message} onDismiss={onDismiss}>
            <Button variant="danger" label={t('common.delete')} onPress={handleConfirm} />
            <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
        </Dialog>
    );
}
