import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { ErrorBanner } from '../../components/error_banner';
import { LengthCounter } from '../../components/length_counter';
import { TextField } from '../../components/text_field';
import { saveGroup } from '../../core/accounts/groups';
import { countCodePoints } from '../../core/text';
import { MAX_LENGTHS } from '../../core/validation';
import { useCore } from '../../state/core_context';
import { useAction } from '../../state/use_action';

export function GroupNameForm({ group, onSaved }) {
    const { t } = useTranslation();
    const core = useCore();
    const [id] = useState(() => group?.id ?? core.crypto.createUuid());
    const [name, setName] = useState(group?.name ?? '');

    const save = useAction(() => {
        saveGroup(core, { id, name });
        onSaved(id);
    });

    function handleChangeText(text) {
        setName(text);
        save.clearErrors('name');
    }

    return (
        <>
            <TextField
                autoFocus
                label={t('groups.name')}
                value={name}
                error={save.getFieldError('name')}
                onChangeText={handleChangeText}
                enterKeyHint="done"
                submitBehavior="submit"
                onSubmitEditing={save.run}
            >
                <LengthCounter length={countCodePoints(name)} maxLength={MAX_LENGTHS.groupName} />
            </TextField>
            <ErrorBanner message={save.errorMessage} />
            <Button label={t('common.save')} onPress={save.run} />
        </>
    );
}
