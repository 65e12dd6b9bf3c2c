import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/sheet';
import { GroupNameForm } from './group_name_form';

/** Renames `group`, or creates one when it is undefined. `onSaved` receives the id. */
export function GroupNameSheet({ group, onSaved, onDismiss }) {
    const { t } = useTranslation();
    return (
        <Sheet title={t(group ? 'groups.rename' : 'groups.new')} onDismiss={onDismiss}>
            <GroupNameForm group={group} onSaved={onSaved} />
        </Sheet>
    );
}
