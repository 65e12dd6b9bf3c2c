import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ADD_BUTTON_CLEARANCE, AddButton } from '../../components/add_button';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { IconButton } from '../../components/icon_button';
import { LinkButton } from '../../components/link_button';
import { Screen } from '../../components/screen';
import { SectionLabel } from '../../components/section_label';
import { StackHeader } from '../../components/stack_header';
import { getAccount } from '../../core/accounts/accounts';
import { countAccountNotes } from '../../core/notes/note_lists';
import { useQuery } from '../../state/use_query';
import { LinkNoteSheet } from '../notes/link_note_sheet';
import { NoteGrid } from '../notes/note_grid';
import { LockButton } from '../unlock/lock_button';
import { AccountMenu } from './account_menu';
import { AccountTitle } from './account_title';
import { PasswordCard } from './password_card';

export function AccountDetailScreen({ navigation, route }) {
    const { accountId } = route.params;
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const account = useQuery(getAccount, accountId);
    const noteCount = useQuery(countAccountNotes, accountId);
    const [isLinking, setIsLinking] = useState(false);
    const editAccount = () => navigation.navigate('AccountEdit', { accountId });
    const addNote = () => navigation.navigate('NoteEdit', { accountId });

    // A deleted account's screen is still mounted while it animates out.
    if (!account) {
        return <Screen />;
    }
    return (
        <Screen>
            <StackHeader>
                <IconButton
                    icon="pencil-outline"
                    label={t('accounts.edit')}
                    onPress={editAccount}
                />
                <AccountMenu
                    account={account}
                    onEdit={editAccount}
                    onLinkNote={() => setIsLinking(true)}
                />
                <LockButton />
            </StackHeader>
            <NoteGrid
                account={account}
                paddingBottom={ADD_BUTTON_CLEARANCE + insets.bottom}
                ListHeaderComponent={
                    <>
                        <AccountTitle account={account} />
                        <PasswordCard account={account} onAddPassword={editAccount} />
                        <SectionLabel label={t('notes.count', { count: noteCount })}>
                            <LinkButton
                                icon="link-variant"
                                label={t('notes.link.title')}
                                onPress={() => setIsLinking(true)}
                            />
                        </SectionLabel>
                    </>
                }
                ListEmptyComponent={
                    <EmptyState
                        isCompact
                        icon="note-text-outline"
                        title={t('notes.empty.title')}
                        message={t('notes.empty.message')}
                    >
                        <Button icon="plus" label={t('notes.add')} onPress={addNote} />
                    </EmptyState>
                }
            />
            {noteCount > 0 && (
                <AddButton label={t('notes.add')} bottomInset={insets.bottom} onPress={addNote} />
            )}
            {isLinking && <LinkNoteSheet account={account} onDismiss={() => setIsLinking(false)} />}
        </Screen>
    );
}
