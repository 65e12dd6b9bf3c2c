import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '../../components/delete_dialog';
import { deleteAccount, listExclusiveNotes } from '../../core/accounts/accounts';
import { useCore } from '../../state/core_context';
import { useShowToast } from '../../state/ui_context';
import { useRunCommand } from '../../state/use_action';
import { useQuery } from '../../state/use_query';

const MAX_NAMED_NOTES = 8;

function describeLostNotes(t, notes) {
    const names = notes
        .slice(0, MAX_NAMED_NOTES)
        .map((note) => note.name)
        .join(t('common.listSeparator'));
    const otherCount = notes.length - MAX_NAMED_NOTES;
    return t('accounts.delete.lostNotes', {
        count: notes.length,
        names: otherCount > 0 ? t('common.namesAndOthers', { names, otherCount }) : names,
    });
}

export function DeleteAccountDialog({ account, onDismiss }) {
    const { t } = useTranslation();
    const core = useCore();
    const navigation = useNavigation();
    const runCommand = useRunCommand();
    const showToast = useShowToast();
    const lostNotes = useQuery(listExclusiveNotes, account.id);

    const sentences = [
        lostNotes.length > 0 && describeLostNotes(t, lostNotes),
        t(account.hasPassword ? 'accounts.delete.lostPassword' : 'common.cannotUndo'),
    ];

    function handleConfirm() {
        runCommand(() => {
            deleteAccount(core, account.id);
            navigation.goBack();
            showToast({ message: t('accounts.delete.done') });
        });
    }

    return (
        <DeleteDialog
            name={account.name}
            message={sentences.filter(Boolean).join('\n\n')}
            onConfirm={handleConfirm}
            onDismiss={onDismiss}
        />
    );
}
