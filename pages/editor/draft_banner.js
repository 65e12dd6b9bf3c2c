import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { getLatestDraftRecord } from '../../core/vault/drafts';
import { useQuery } from '../../state/use_query';
import { useRequestUnlock } from '../../state/use_session';
import { openEditor } from './open_editor';

export function DraftBanner({ style }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const requestUnlock = useRequestUnlock();
    const record = useQuery(getLatestDraftRecord);

    async function continueDraft() {
        if (await requestUnlock(t('unlock.reasons.draft'))) {
            openEditor(navigation, record);
        }
    }

    if (!record) {
        return null;
    }
    return (
        <Banner
            tone="accent"
            icon="file-edit-outline"
            message={
                record.name === null
                    ? t(`editor.draftBanner.${record.kind}`)
                    : t('editor.draftBanner.saved', { name: record.name })
            }
            action={{ label: t('common.continue'), onPress: continueDraft }}
            style={style}
        />
    );
}
