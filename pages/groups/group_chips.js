import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/chip';
import { ChoiceChips } from '../../components/choice_chips';
import { SheetFrame } from '../../components/sheet_frame';
import { listGroups } from '../../core/accounts/groups';
import { useQuery } from '../../state/use_query';
import { SearchableList } from '../search/searchable_list';
import { GroupNameSheet } from './group_name_sheet';
import { GroupRow } from './group_row';

const MAX_CHIP_COUNT = 8;

/** Chooses an account's group. Groups beyond the first few are in a searchable sheet. */
export function GroupChips({ groupId, onChange }) {
    const { t } = useTranslation();
    const groups = useQuery(listGroups);
    const [openSheet, setOpenSheet] = useState(null);
    const shownGroups = groups.filter(
        (group, index) => index < MAX_CHIP_COUNT || group.id === groupId,
    );
    const closeSheet = () => setOpenSheet(null);

    function selectGroup(selectedId) {
        onChange(selectedId);
        closeSheet();
    }

    return (
        <>
            <ChoiceChips
                label={t('groups.field')}
                options={[
                    { value: null, label: t('groups.none') },
                    ...shownGroups.map((group) => ({ value: group.id, label: group.name })),
                ]}
                value={shownGroups.some((group) => group.id === groupId) ? groupId : null}
                onChange={onChange}
            >
                {groups.length > shownGroups.length && (
                    <Chip
                        icon="dots-horizontal"
                        label={t('groups.all')}
                        onPress={() => setOpenSheet('all')}
                    />
                )}
                <Chip
                    icon="plus"
                    label={t('groups.newShort')}
                    aria-label={t('groups.new')}
                    onPress={() => setOpenSheet('new')}
                />
            </ChoiceChips>
            {openSheet === 'new' && <GroupNameSheet onSaved={selectGroup} onDismiss={closeSheet} />}
            {openSheet === 'all' && (
                <SheetFrame isTall title={t('groups.all')} onDismiss={closeSheet}>
                    <SearchableList
                        search={listGroups}
                        searchLabel={t('groups.search')}
                        renderRow={(group) => (
                            <GroupRow group={group} onPress={() => selectGroup(group.id)} />
                        )}
                    />
                </SheetFrame>
            )}
        </>
    );
}
