import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, sizes, spacing } from '../theme/tokens';
import { AppText } from './app_text';
import { IconButton } from './icon_button';

/** `children` are the buttons at the end. */
export function StackHeader({ title, backIcon = 'arrow-left', children }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <View style={styles.header}>
            <IconButton
                icon={backIcon}
                label={t('common.back')}
                onPress={() => navigation.goBack()}
            />
            <View style={styles.title}>
                {title && (
                    <AppText
                        role="heading"
                        variant="headerTitle"
                        numberOfLines={2}
                        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    >
                        {title}
                    </AppText>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xxs,
        minHeight: sizes.header,
        paddingLeft: spacing.sm,
        paddingRight: spacing.gutter,
        paddingVertical: spacing.md,
    },
    title: { flex: 1 },
});
