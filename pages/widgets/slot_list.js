import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { Divider } from '../../components/divider';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon_button';
import { IconTile } from '../../components/icon_tile';
import { ListRow } from '../../components/list_row';
import { bindWidget, listSlots, unbindWidget } from '../../core/widgets/bindings';
import { useCore } from '../../state/core_context';
import { useRunUndoable } from '../../state/use_action';
import { useQuery } from '../../state/use_query';

export function SlotList() {
    const { t } = useTranslation();
    const core = useCore();
    const navigation = useNavigation();
    const runUndoable = useRunUndoable();
    const slots = useQuery(listSlots);

    function unpinNote(widgetId, noteId) {
        runUndoable({
            task: () => unbindWidget(core, widgetId),
            undo: () => bindWidget(core, { widgetId, noteId }),
            message: t('widgets.help.unpinned'),
        });
    }

    return (
        <Card>
            {slots.map(({ id, note }, index) => (
                <Fragment key={id}>
                    {index > 0 && <Divider inset="avatar" />}
                    <ListRow
                        leading={<IconTile icon="pin-outline" hue={note && 'blue'} />}
                        title={t(`widgets.sources.${id}`)}
                        subtitle={<Caption>{note?.name ?? t('widgets.help.emptySlot')}</Caption>}
                        badge={!note && <Icon name="plus" color="accent" />}
                        actions={
                            note && (
                                <IconButton
                                    icon="close"
                                    variant="muted"
                                    label={t('widgets.help.unpin', { name: note.name })}
                                    onPress={() => unpinNote(id, note.id)}
                                />
                            )
                        }
                        onPress={() => navigation.navigate('WidgetChooser', { widgetId: id })}
                    />
                </Fragment>
            ))}
        </Card>
    );
}
