import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { IconButton } from '../../components/icon_button';
import { Sheet } from '../../components/sheet';
import { Touchable } from '../../components/touchable';
import { NOTE_COLORS } from '../../core/notes/notes';
import { useTheme } from '../../theme/theme_context';
import { radii, sizes, spacing } from '../../theme/tokens';

export function ColorButton({ color, onChange }) {
    const { t } = useTranslation();
    const { colors, hues } = useTheme();
    const [isOpen, setIsOpen] = useState(false);

    function renderSwatch(option) {
        const hue = hues[option] ?? { text: colors.text, background: colors.surfaceVariant };
        const isSelected = option === color;
        return (
            <Touchable
                key={String(option)}
                role="radio"
                aria-checked={isSelected}
                onPress={() => {
                    onChange(option);
                    setIsOpen(false);
                }}
                style={[
                    styles.swatch,
                    {
                        backgroundColor: hue.background,
                        borderColor: isSelected ? hue.text : hue.background,
                    },
                ]}
            >
                <AppText variant="bodyStrong" style={{ color: hue.text }}>
                    {t(`notes.colors.${option ?? 'none'}`)}
                </AppText>
            </Touchable>
        );
    }

    return (
        <>
            <IconButton
                icon="palette-outline"
                label={t('notes.color')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={t('notes.color')} onDismiss={() => setIsOpen(false)}>
                    <View role="radiogroup" style={styles.swatches}>
                        {[...NOTE_COLORS, null].map(renderSwatch)}
                    </View>
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    swatch: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        flexBasis: '30%',
        minHeight: sizes.row,
        borderWidth: 2,
        borderRadius: radii.card,
    },
});
