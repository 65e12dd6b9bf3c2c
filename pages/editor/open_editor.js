/** Opens the editor of the account or note `{ kind, id }`. */
export function openEditor(navigation, { kind, id }) {
    if (kind === 'account') {
        navigation.navigate('AccountEdit', { accountId: id });
    } else {
        navigation.navigate('NoteEdit', { noteId: id });
    }
}
