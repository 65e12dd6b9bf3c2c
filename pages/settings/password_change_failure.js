import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/error_banner';
import { openEditor } from '../editor/open_editor';
import { isPasswordRejection } from '../unlock/current_password_field';

/** Shows why `action` failed, and leads to the record if one of its secrets is unreadable. */
export function PasswordChangeFailure({ action: { error, errorMessage } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    if (error?.code !== 'recordUnreadable') {
        return !isPasswordRejection(error) && <ErrorBanner message={errorMessage} />;
    }
    const record = error.details;
    return (
        <ErrorBanner
            message={t('errors.recordUnreadable', {
                name: record.name ?? t(`editor.newRecord.${record.kind}`),
            })}
            action={{ label: t('common.open'), onPress: () => openEditor(navigation, record) }}
        />
    );
}
