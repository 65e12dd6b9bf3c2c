import { useTranslation } from 'react-i18next';

import { AppText } from './app_text';

export function LengthCounter({ length, maxLength }) {
    const { t } = useTranslation();
    return (
        <AppText variant="caption" color={length > maxLength ? 'error' : 'textMuted'}>
            {t('common.lengthCounter', { length, maxLength })}
        </AppText>
    );
}
