import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { IconButton } from './icon_button';
import { InlineField } from './inline_field';
import { SECRET_INPUT_PROPS } from './input';

export function SearchField({ label, value, onChangeText }) {
    const { t } = useTranslation();
    return (
        <View style={styles.field}>
            <InlineField
                {...SECRET_INPUT_PROPS}
                role="searchbox"
                icon="magnify"
                label={label}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                enterKeyHint="search"
            >
                {value !== '' && (
                    <IconButton
                        icon="close-circle"
                        variant="muted"
                        label={t('common.clearSearch')}
                        onPress={() => onChangeText('')}
                    />
                )}
            </InlineField>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { marginBottom: spacing.sm },
});
