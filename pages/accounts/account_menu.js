import { useTranslation } from 'react-i18next';

import { MenuButton } from '../../components/menu_button';
import { useUnlockedPrompt } from '../../state/use_session';
import { DeleteAccountDialog } from './delete_account_dialog';

export function AccountMenu({ account, onEdit, onLinkNote }) {
    const { t } = useTranslation();
    const deletePrompt = useUnlockedPrompt(t('unlock.reasons.delete', { name: account.name }));
    const items = [
        { icon: 'pencil-outline', label: t('accounts.edit'), onPress: onEdit },
        { icon: 'link-variant', label: t('notes.link.title'), onPress: onLinkNote },
        {
            icon: 'trash-can-outline',
            label: t('accounts.delete.action'),
            isDestructive: true,
            onPress: deletePrompt.open,
        },
    ];

    return (
        <>
            <MenuButton title={account.name} items={items} />
            {deletePrompt.isOpen && (
                <DeleteAccountDialog account={account} onDismiss={deletePrompt.close} />
            )}
        </>
    );
}
