import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Avatar } from '../../components/avatar';
import { Caption } from '../../components/caption';
import { spacing } from '../../theme/tokens';

export function AccountTitle({ account }) {
    const { t } = useTranslation();
    return (
        <View style={styles.title}>
            <Avatar isLarge account={account} />
            <View style={styles.text}>
                <AppText role="heading" variant="detailTitle">
                    {account.name}
                </AppText>
                <Caption icon="folder-outline">
                    {account.groupName ?? t('groups.ungrouped')}
                </Caption>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    title: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        marginBottom: spacing.lg,
    },
    text: { flex: 1, gap: spacing.xxs },
});
