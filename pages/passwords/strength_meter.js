import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { estimatePasswordStrength } from '../../core/vault/password_strength';
import { createStylesHook, useTheme } from '../../theme/theme_context';
import { radii, spacing, typography } from '../../theme/tokens';

const SEGMENT_NUMBERS = [1, 2, 3, 4];
const LEVELS_BY_SCORE = [
    { name: 'veryWeak', color: 'error', segmentCount: 1 },
    { name: 'weak', color: 'error', segmentCount: 1 },
    { name: 'fair', color: 'warning', segmentCount: 2 },
    { name: 'good', color: 'success', segmentCount: 3 },
    { name: 'strong', color: 'success', segmentCount: 4 },
];

export function StrengthMeter({ password }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useStyles();
    // Deferred, so that a keystroke is drawn before its estimate runs.
    const deferredPassword = useDeferredValue(password);
    const level = useMemo(
        () =>
            deferredPassword === ''
                ? null
                : LEVELS_BY_SCORE[estimatePasswordStrength(deferredPassword)],
        [deferredPassword],
    );
    const levelName = level && t(`passwords.strength.${level.name}`);

    return (
        <View style={styles.meter}>
            {SEGMENT_NUMBERS.map((number) => (
                <View
                    key={number}
                    style={[
                        styles.segment,
                        number <= level?.segmentCount && { backgroundColor: colors[level.color] },
                    ]}
                />
            ))}
            {level && (
                <AppText
                    aria-label={t('passwords.strength.label', { level: levelName })}
                    variant="caption"
                    color={level.color}
                    style={styles.label}
                >
                    {levelName}
                </AppText>
            )}
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    meter: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: typography.caption.lineHeight,
        paddingHorizontal: spacing.xs,
    },
    segment: {
        flex: 1,
        height: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.outline,
    },
    label: { marginLeft: spacing.sm },
}));
