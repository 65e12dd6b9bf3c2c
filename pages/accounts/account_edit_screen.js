import { StackActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LengthCounter } from '../../components/length_counter';
import { SectionLabel } from '../../components/section_label';
import { TextField } from '../../components/text_field';
import { getAccount, saveAccount } from '../../core/accounts/accounts';
import { countCodePoints } from '../../core/text';
import { MAX_LENGTHS } from '../../core/validation';
import { useCore } from '../../state/core_context';
import { EditorFrame } from '../editor/editor_frame';
import { useEditor } from '../editor/use_editor';
import { GroupChips } from '../groups/group_chips';
import { AccountPasswordEditor } from './account_password_editor';

function loadAccountForm(core, accountId = core.crypto.createUuid()) {
    const account = getAccount(core, accountId);
    return {
        owner: { kind: 'account', id: accountId },
        isNew: account === null,
        savedValues: { name: account?.name ?? '', groupId: account?.groupId ?? null },
    };
}

export function AccountEditScreen({ route }) {
    const { t } = useTranslation();
    const core = useCore();
    const passwordRef = useRef(null);
    const [form] = useState(() => loadAccountForm(core, route.params?.accountId));
    const editor = useEditor({
        ...form,
        secretField: 'password',
        saveRecord: saveAccount,
        savedAction: form.isNew
            ? StackActions.replace('AccountDetail', { accountId: form.owner.id })
            : undefined,
    });
    const { values, setValues, save } = editor;

    return (
        <EditorFrame
            editor={editor}
            backIcon="close"
            title={t(form.isNew ? 'editor.newRecord.account' : 'accounts.edit')}
        >
            <TextField
                autoFocus={values.name === ''}
                label={t('accounts.name')}
                value={values.name}
                error={save.getFieldError('name')}
                onChangeText={(name) => setValues({ name })}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => passwordRef.current?.focus()}
            >
                <LengthCounter
                    length={countCodePoints(values.name)}
                    maxLength={MAX_LENGTHS.accountName}
                />
            </TextField>
            <SectionLabel label={t('groups.field')} />
            <GroupChips groupId={values.groupId} onChange={(groupId) => setValues({ groupId })} />
            <SectionLabel label={t('accounts.password')} />
            <AccountPasswordEditor ref={passwordRef} editor={editor} />
        </EditorFrame>
    );
}
