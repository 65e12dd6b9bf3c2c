import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/caption';
import { Chip } from '../../components/chip';
import { Spinner } from '../../components/spinner';
import { useRequestUnlock } from '../../state/use_session';
import { sizes, spacing } from '../../theme/tokens';

/** Offers to search inside notes, then reports the `progress` of `useContentSearch`. */
export function ContentSearchStatus({ progress, onStart }) {
    const { t } = useTranslation();
    const requestUnlock = useRequestUnlock();

    async function handleStart() {
        if (await requestUnlock(t('unlock.reasons.search'))) {
            onStart();
        }
    }

    return (
        <View style={styles.status}>
            {!progress && (
                <Chip
                    tone="accent"
                    icon="text-search"
                    label={t('accounts.search.insideNotes')}
                    onPress={handleStart}
                />
            )}
            {progress?.isComplete === false && (
                <>
                    <Spinner />
                    <Caption>{t('accounts.search.searching')}</Caption>
                </>
            )}
            {progress?.isComplete && (
                <Caption icon="text-search">
                    {t('accounts.search.contentMatches', { count: progress.noteIds.length })}
                </Caption>
            )}
            {progress?.unreadableCount > 0 && (
                <Caption icon="alert-circle-outline" color="error">
                    {t('accounts.search.unreadable', { count: progress.unreadableCount })}
                </Caption>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    status: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        columnGap: spacing.sm,
        minHeight: sizes.touchTarget,
        marginHorizontal: spacing.gutter,
    },
});
