import { Caption } from '../../components/caption';
import { IconTile } from '../../components/icon_tile';
import { ListRow } from '../../components/list_row';
import { describeAccounts } from './describe_accounts';

export function NoteRow({ note, ...rowProps }) {
    return (
        <ListRow
            leading={<IconTile icon="note-text-outline" hue={note.color} />}
            title={note.name}
            subtitle={<Caption>{describeAccounts(note)}</Caption>}
            {...rowProps}
        />
    );
}
