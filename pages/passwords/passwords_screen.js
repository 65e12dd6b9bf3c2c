import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { Screen } from '../../components/screen';
import { TabHeader } from '../../components/tab_header';
import { useIsUnlocked, useRequestUnlock } from '../../state/use_session';
import { LockButton } from '../unlock/lock_button';
import { PasswordList } from './password_list';

export function PasswordsScreen({ navigation }) {
    const { t } = useTranslation();
    const isUnlocked = useIsUnlocked();
    const requestUnlock = useRequestUnlock();

    return (
        <Screen>
            <TabHeader title={t('passwords.title')}>
                <LockButton />
            </TabHeader>
            {isUnlocked ? (
                <PasswordList onAddAccount={() => navigation.navigate('AccountEdit')} />
            ) : (
                <EmptyState
                    icon="lock-outline"
                    title={t('passwords.locked.title')}
                    message={t('passwords.locked.message')}
                >
                    <Button
                        label={t('unlock.action')}
                        onPress={() => requestUnlock(t('unlock.reasons.passwords'))}
                    />
                </EmptyState>
            )}
        </Screen>
    );
}
