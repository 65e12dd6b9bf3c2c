import { useTranslation } from 'react-i18next';

import { Logo } from '../../components/logo';
import { Sheet } from '../../components/sheet';
import { sizes } from '../../theme/tokens';
import { UnlockForm } from './unlock_form';

export function UnlockSheet({ reason, onClose }) {
    const { t } = useTranslation();
    return (
        <Sheet
            title={t('unlock.action')}
            subtitle={reason}
            leading={<Logo size={sizes.logo} />}
            onDismiss={onClose}
        >
            <UnlockForm onClose={onClose} />
        </Sheet>
    );
}
