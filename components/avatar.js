import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme_context';
import { radii, sizes } from '../theme/tokens';
import { AppText } from './app_text';

// A flag is two code points, and a combining mark belongs to the letter before it.
const FIRST_CHARACTER = /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.\p{M}*)/u;

function selectHue(hues, id) {
    const choices = Object.values(hues);
    const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
    return choices[checksum % choices.length];
}

export function Avatar({ account, isLarge }) {
    const hue = selectHue(useTheme().hues, account.id);
    return (
        <View
            aria-hidden
            style={[styles.avatar, isLarge && styles.large, { backgroundColor: hue.background }]}
        >
            <AppText
                variant={isLarge ? 'editorTitle' : 'headerTitle'}
                allowFontScaling={false}
                style={{ color: hue.text }}
            >
                {account.name.match(FIRST_CHARACTER)?.[0].toUpperCase()}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.avatar,
        height: sizes.avatar,
        borderRadius: radii.small,
    },
    large: { width: sizes.avatarLarge, height: sizes.avatarLarge, borderRadius: radii.card },
});
