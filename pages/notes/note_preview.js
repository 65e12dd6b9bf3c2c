import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Icon } from '../../components/icon';
import { useSecret } from '../../state/use_secret';
import { spacing } from '../../theme/tokens';

// More than the card's lines can show, and far less than a long note would cost to lay out.
const MAX_PREVIEW_LENGTH = 240;
const PLACEHOLDERS = {
    locked: { icon: 'lock-outline', color: 'textMuted', textKey: 'common.locked' },
    unreadable: { icon: 'alert-circle-outline', color: 'error', textKey: 'errors.cannotDecrypt' },
};

export function NotePreview({ noteId }) {
    const { t } = useTranslation();
    const { status, text } = useSecret({ kind: 'note', id: noteId });

    if (status === 'readable') {
        return (
            <View style={styles.content}>
                <AppText variant="detail" color={text ? 'text' : 'textMuted'} numberOfLines={4}>
                    {text
                        ? text
                              .trimStart()
                              .slice(0, MAX_PREVIEW_LENGTH)
                              .replace(/\n\s*\n/g, '\n')
                        : t('notes.noContent')}
                </AppText>
            </View>
        );
    }
    const { icon, color, textKey } = PLACEHOLDERS[status];
    return (
        <View style={[styles.content, styles.placeholder]}>
            <Icon name={icon} color={color} />
            <AppText variant="detail" color={color}>
                {t(textKey)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: spacing.xs },
    placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
