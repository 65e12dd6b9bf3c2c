import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/app_text';
import { Icon } from '../components/icon';
import { Touchable } from '../components/touchable';
import { createStylesHook } from '../theme/theme_context';
import { MAX_CHROME_FONT_SCALE, radii, sizes, spacing } from '../theme/tokens';

const TABS = {
    Accounts: {
        titleKey: 'accounts.title',
        icon: 'shield-account-outline',
        selectedIcon: 'shield-account',
    },
    Reminders: { titleKey: 'reminders.title', icon: 'bell-outline', selectedIcon: 'bell' },
    Todos: {
        titleKey: 'todos.title',
        icon: 'checkbox-marked-circle-outline',
        selectedIcon: 'check-circle',
    },
    Passwords: { titleKey: 'passwords.title', icon: 'key-outline', selectedIcon: 'key' },
    Settings: { titleKey: 'settings.title', icon: 'cog-outline', selectedIcon: 'cog' },
};

export function TabBar({ state, navigation, insets }) {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map((route, index) => {
                const { titleKey, icon, selectedIcon } = TABS[route.name];
                const isSelected = index === state.index;
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(route.name)}
                        style={styles.tab}
                    >
                        <View
                            collapsable={false}
                            style={[styles.indicator, isSelected && styles.selectedIndicator]}
                        >
                            <Icon
                                name={isSelected ? selectedIcon : icon}
                                color={isSelected ? 'accent' : 'textMuted'}
                            />
                        </View>
                        <AppText
                            variant={isSelected ? 'microStrong' : 'micro'}
                            color={isSelected ? 'text' : 'textMuted'}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                        >
                            {t(titleKey)}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    bar: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderTopColor: colors.outline,
        backgroundColor: colors.surface,
    },
    tab: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        height: sizes.tabBar,
    },
    indicator: {
        overflow: 'hidden',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
    },
    selectedIndicator: { backgroundColor: colors.accentContainer },
}));
