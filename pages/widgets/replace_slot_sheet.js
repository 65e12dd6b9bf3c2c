import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../components/menu_sheet';
import { listSlots } from '../../core/widgets/bindings';
import { useQuery } from '../../state/use_query';

export function ReplaceSlotSheet({ note, onSelect, onDismiss }) {
    const { t } = useTranslation();
    const slots = useQuery(listSlots);

    return (
        <MenuSheet
            title={t('widgets.add.replaceTitle')}
            subtitle={t('widgets.add.replaceHint', { name: note.name })}
            items={slots.map((slot) => ({
                icon: 'pin-outline',
                label: t(`widgets.sources.${slot.id}`),
                description: slot.note?.name,
                onPress: () => onSelect(slot.id),
            }))}
            onDismiss={onDismiss}
        />
    );
}
