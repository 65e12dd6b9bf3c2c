import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Card } from '../../components/card';
import { Touchable } from '../../components/touchable';
import { useTheme } from '../../theme/theme_context';
import { sizes, spacing } from '../../theme/tokens';
import { NoteCardFooter } from './note_card_footer';
import { NoteMenu } from './note_menu';
import { NotePreview } from './note_preview';

export function NoteCard({ note, account }) {
    const navigation = useNavigation();
    const hue = useTheme().hues[note.color];

    return (
        <Card style={[styles.card, hue && { backgroundColor: hue.background }]}>
            <Touchable
                onPress={() => navigation.navigate('NoteEdit', { noteId: note.id })}
                style={styles.body}
            >
                <AppText
                    variant="bodyStrong"
                    numberOfLines={2}
                    style={[styles.name, hue && { color: hue.text }]}
                >
                    {note.name}
                </AppText>
                <NotePreview noteId={note.id} />
                <NoteCardFooter note={note} />
            </Touchable>
            <View style={styles.menu}>
                <NoteMenu note={note} account={account} isCompact />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1 },
    body: { flexGrow: 1, gap: spacing.xs, minHeight: sizes.noteCard, padding: spacing.md },
    name: { paddingRight: spacing.md },
    menu: { position: 'absolute', top: spacing.xxs, right: 0 },
});
