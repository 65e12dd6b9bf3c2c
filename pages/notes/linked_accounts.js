import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/card';
import { Chip } from '../../components/chip';
import { ChipRow } from '../../components/chip_row';
import { FieldError } from '../../components/field_error';
import { SectionLabel } from '../../components/section_label';
import { listAccountsByIds } from '../../core/accounts/account_lists';
import { useQuery } from '../../state/use_query';
import { spacing } from '../../theme/tokens';
import { LinkAccountsSheet } from './link_accounts_sheet';

const MAX_CHIP_COUNT = 8;

export function LinkedAccounts({ accountIds, error, onChange }) {
    const { t } = useTranslation();
    const accounts = useQuery(listAccountsByIds, accountIds);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const otherCount = accounts.length - MAX_CHIP_COUNT;

    function toggleAccount(accountId) {
        const otherIds = accountIds.filter((id) => id !== accountId);
        // Sorted as they are stored, so that unlinking and linking again is not a change.
        onChange(accountIds.includes(accountId) ? otherIds : [...otherIds, accountId].sort());
    }

    return (
        <>
            <SectionLabel label={t('notes.accounts.title')} />
            <Card style={styles.card}>
                <ChipRow>
                    {accounts.slice(0, MAX_CHIP_COUNT).map(({ id, name }) => (
                        <Chip
                            key={id}
                            tone="accent"
                            trailingIcon="close"
                            label={name}
                            aria-label={t('notes.accounts.unlink', { name })}
                            onPress={() => toggleAccount(id)}
                        />
                    ))}
                    {otherCount > 0 && (
                        <Chip
                            tone="accent"
                            label={t('common.others', { otherCount })}
                            onPress={() => setIsSheetOpen(true)}
                        />
                    )}
                    <Chip
                        icon="plus"
                        label={t('notes.accounts.link')}
                        onPress={() => setIsSheetOpen(true)}
                    />
                </ChipRow>
            </Card>
            <FieldError message={error} />
            {isSheetOpen && (
                <LinkAccountsSheet
                    linkedAccounts={accounts}
                    onToggle={toggleAccount}
                    onDismiss={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    card: { marginBottom: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
