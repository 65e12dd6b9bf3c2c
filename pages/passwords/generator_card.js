import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '../../components/app_text';
import { Card } from '../../components/card';
import { Divider } from '../../components/divider';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon_button';
import { OptionRow } from '../../components/option_row';
import { SwitchRow } from '../../components/switch_row';
import {
    generatePassword,
    MAX_GENERATED_LENGTH,
    MIN_GENERATED_LENGTH,
} from '../../core/accounts/password_generator';
import { useCore } from '../../state/core_context';
import { useTheme } from '../../theme/theme_context';
import { sizes, spacing } from '../../theme/tokens';

const DEFAULT_OPTIONS = { length: 20, hasNumbers: true, hasSymbols: true };

/** One row until it is pressed. From then on, each change of an option generates again. */
export function GeneratorCard({ onGenerate }) {
    const { t } = useTranslation();
    const { crypto } = useCore();
    const { colors } = useTheme();
    const [options, setOptions] = useState(null);
    const titleProps = { icon: 'auto-fix', label: t('passwords.generator.title') };

    function applyOptions(changes) {
        const nextOptions = { ...options, ...changes };
        Keyboard.dismiss();
        setOptions(nextOptions);
        onGenerate(generatePassword(crypto, nextOptions));
    }

    if (!options) {
        return (
            <Card>
                <OptionRow
                    {...titleProps}
                    trailing={<Icon name="chevron-down" size="sm" color="textMuted" />}
                    onPress={() => applyOptions(DEFAULT_OPTIONS)}
                />
            </Card>
        );
    }
    return (
        <Card style={styles.card}>
            <OptionRow
                {...titleProps}
                trailing={
                    <IconButton
                        icon="refresh"
                        variant="tonal"
                        label={t('passwords.generator.again')}
                        onPress={() => applyOptions({})}
                    />
                }
            />
            <Divider />
            <OptionRow icon="arrow-expand-horizontal" label={t('passwords.generator.length')}>
                <Slider
                    accessibilityLabel={t('passwords.generator.length')}
                    minimumValue={MIN_GENERATED_LENGTH}
                    maximumValue={MAX_GENERATED_LENGTH}
                    step={1}
                    value={DEFAULT_OPTIONS.length}
                    onValueChange={(length) =>
                        length !== options.length && applyOptions({ length })
                    }
                    minimumTrackTintColor={colors.primary}
                    maximumTrackTintColor={colors.track}
                    thumbTintColor={colors.sliderThumb}
                    style={styles.slider}
                />
                <AppText variant="bodyStrong" style={styles.length}>
                    {options.length}
                </AppText>
            </OptionRow>
            <Divider />
            <SwitchRow
                icon="numeric"
                label={t('passwords.generator.numbers')}
                isOn={options.hasNumbers}
                onChange={(hasNumbers) => applyOptions({ hasNumbers })}
            />
            <Divider />
            <SwitchRow
                icon="pound"
                label={t('passwords.generator.symbols')}
                isOn={options.hasSymbols}
                onChange={(hasSymbols) => applyOptions({ hasSymbols })}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: spacing.xxs },
    slider: { flex: 1, minWidth: 2 * sizes.touchTarget, height: sizes.touchTarget },
    length: { minWidth: spacing.xl, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
