import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Icon } from './icon';
import { MenuSheet } from './menu_sheet';
import { Touchable } from './touchable';

/** Opens a MenuSheet. `isCompact` draws a small icon at the edge of the same touch target. */
export function MenuButton({ isCompact, color = isCompact ? 'textMuted' : 'text', ...menuProps }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <Touchable
                aria-label={t('common.moreActions', { name: menuProps.title })}
                onPress={() => setIsOpen(true)}
                style={[styles.button, isCompact && styles.compact]}
            >
                <Icon name="dots-vertical" size={isCompact ? 'sm' : 'md'} color={color} />
            </Touchable>
            {isOpen && <MenuSheet {...menuProps} onDismiss={() => setIsOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
    compact: { alignItems: 'flex-end', paddingRight: spacing.xs + spacing.xxs },
});
