import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { VirtualList } from '../../components/virtual_list';
import { listAccountNotes } from '../../core/notes/note_lists';
import { usePagedQuery } from '../../state/use_query';
import { MAX_CHROME_FONT_SCALE, spacing } from '../../theme/tokens';
import { NoteCard } from './note_card';

function createRowItems(notes, columnCount) {
    const items = [];
    for (let index = 0; index < notes.length; index += columnCount) {
        items.push({
            type: 'row',
            key: notes[index].id,
            notes: notes.slice(index, index + columnCount),
        });
    }
    return items;
}

/** An account's notes in two columns, or in one when the text is large. */
export function NoteGrid({ account, ...listProps }) {
    const { rows: notes, loadMore } = usePagedQuery(listAccountNotes, { accountId: account.id });
    const columnCount = useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE ? 1 : 2;

    function renderRow(item) {
        return (
            <View style={styles.row}>
                {item.notes.map((note) => (
                    <NoteCard key={note.id} note={note} account={account} />
                ))}
                {item.notes.length < columnCount && <View style={styles.emptyCell} />}
            </View>
        );
    }

    return (
        <VirtualList
            items={createRowItems(notes, columnCount)}
            renderers={{ row: renderRow }}
            onEndReached={loadMore}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
    emptyCell: { flex: 1 },
});
