import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ADD_BUTTON_CLEARANCE, AddButton } from '../../components/add_button';
import { Button } from '../../components/button';
import { CardSegment } from '../../components/card_segment';
import { DeleteDialog } from '../../components/delete_dialog';
import { EmptyState } from '../../components/empty_state';
import { IconButton } from '../../components/icon_button';
import { createSegmentItems } from '../../components/list_items';
import { Screen } from '../../components/screen';
import { StackHeader } from '../../components/stack_header';
import { VirtualList } from '../../components/virtual_list';
import { deleteGroup, listGroups } from '../../core/accounts/groups';
import { useCore } from '../../state/core_context';
import { useRunCommand } from '../../state/use_action';
import { usePagedQuery } from '../../state/use_query';
import { GroupNameSheet } from './group_name_sheet';
import { GroupRow } from './group_row';

export function GroupsScreen() {
    const { t } = useTranslation();
    const core = useCore();
    const insets = useSafeAreaInsets();
    const runCommand = useRunCommand();
    const { rows: groups, loadMore } = usePagedQuery(listGroups);
    const [prompt, setPrompt] = useState(null);
    const closePrompt = () => setPrompt(null);
    const addGroup = () => setPrompt({ type: 'name' });

    function renderGroupItem({ record: group, segment }) {
        const { name } = group;
        return (
            <CardSegment {...segment}>
                <GroupRow
                    group={group}
                    actions={
                        <>
                            <IconButton
                                icon="pencil-outline"
                                variant="muted"
                                label={t('groups.renameNamed', { name })}
                                onPress={() => setPrompt({ type: 'name', group })}
                            />
                            <IconButton
                                icon="trash-can-outline"
                                variant="muted"
                                label={t('groups.deleteNamed', { name })}
                                onPress={() => setPrompt({ type: 'delete', group })}
                            />
                        </>
                    }
                />
            </CardSegment>
        );
    }

    return (
        <Screen>
            <StackHeader title={t('groups.title')} />
            {groups.length === 0 ? (
                <EmptyState
                    icon="folder-outline"
                    title={t('groups.empty.title')}
                    message={t('groups.empty.message')}
                >
                    <Button icon="plus" label={t('groups.add')} onPress={addGroup} />
                </EmptyState>
            ) : (
                <>
                    <VirtualList
                        items={createSegmentItems('group', groups)}
                        renderers={{ group: renderGroupItem }}
                        paddingBottom={ADD_BUTTON_CLEARANCE + insets.bottom}
                        onEndReached={loadMore}
                    />
                    <AddButton
                        label={t('groups.add')}
                        bottomInset={insets.bottom}
                        onPress={addGroup}
                    />
                </>
            )}
            {prompt?.type === 'name' && (
                <GroupNameSheet
                    group={prompt.group}
                    onSaved={closePrompt}
                    onDismiss={closePrompt}
                />
            )}
            {prompt?.type === 'delete' && (
                <DeleteDialog
                    name={prompt.group.name}
                    message={t('groups.deleteMessage', { count: prompt.group.accountCount })}
                    onConfirm={() => runCommand(() => deleteGroup(core, prompt.group.id))}
                    onDismiss={closePrompt}
                />
            )}
        </Screen>
    );
}
