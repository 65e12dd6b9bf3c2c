import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { createStylesHook } from '../../theme/theme_context';
import { radii, spacing } from '../../theme/tokens';

export function AllDoneCard() {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Card style={styles.card}>
            <View style={styles.circle}>
                <Icon name="check-all" size="lg" color="success" />
            </View>
            <AppText role="heading" variant="heading">
                {t('todos.allDone.title')}
            </AppText>
            <AppText variant="detail" color="textMuted" style={styles.message}>
                {t('todos.allDone.message')}
            </AppText>
        </Card>
    );
}

const useStyles = createStylesHook(({ hues }) => ({
    card: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
    circle: {
        marginBottom: spacing.sm,
        padding: spacing.lg,
        borderRadius: radii.pill,
        backgroundColor: hues.green.background,
    },
    message: { textAlign: 'center' },
}));
