import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { ErrorBanner } from '../../components/error_banner';
import { TextField } from '../../components/text_field';
import { normalizeQuery } from '../../core/text';
import { eraseVault } from '../../core/vault/erase';
import { useCore } from '../../state/core_context';
import { useAction } from '../../state/use_action';

export function EraseForm({ onClose }) {
    const { t } = useTranslation();
    const core = useCore();
    const [typedWord, setTypedWord] = useState('');
    const word = t('unlock.erase.word');

    const erase = useAction(() => {
        eraseVault(core);
        onClose();
    });

    return (
        <>
            <TextField
                label={t('unlock.erase.prompt', { word })}
                value={typedWord}
                onChangeText={setTypedWord}
                autoCapitalize="characters"
            />
            <ErrorBanner message={erase.errorMessage} />
            <Button
                variant="danger"
                label={t('unlock.erase.action')}
                isDisabled={normalizeQuery(typedWord) !== normalizeQuery(word)}
                onPress={erase.run}
            />
            <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
    );
}
