import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ADD_BUTTON_CLEARANCE } from '../../components/add_button';
import { CardSegment } from '../../components/card_segment';
import { createSectionItems } from '../../components/list_items';
import { NoMatchState } from '../../components/no_match_state';
import { VirtualList } from '../../components/virtual_list';
import { searchNames } from '../../core/accounts/name_search';
import { listNotesByIds } from '../../core/notes/note_lists';
import { useContentSearch } from '../../state/use_content_search';
import { usePageLimit, useQuery } from '../../state/use_query';
import { AccountMatchRow } from '../accounts/account_match_row';
import { NoteRow } from '../notes/note_row';
import { ContentSearchStatus } from './content_search_status';

export function SearchResults({ query, onClear }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { progress, startSearch } = useContentSearch(query);
    const { limit, extendLimit } = usePageLimit(query);
    const contentMatches = useQuery(listNotesByIds, progress?.noteIds.slice(0, limit) ?? []);
    const { accounts, notes } = useQuery(searchNames, {
        query,
        limit: limit - contentMatches.length,
    });
    const matchCount = contentMatches.length + accounts.length + notes.length;
    const isSearching = progress?.isComplete === false;

    function renderAccountItem({ record, segment }) {
        return (
            <CardSegment {...segment}>
                <AccountMatchRow
                    account={record}
                    onPress={() => navigation.navigate('AccountDetail', { accountId: record.id })}
                />
            </CardSegment>
        );
    }

    function renderNoteItem({ record, segment }) {
        return (
            <CardSegment {...segment}>
                <NoteRow
                    note={record}
                    onPress={() => navigation.navigate('NoteEdit', { noteId: record.id })}
                />
            </CardSegment>
        );
    }

    return (
        <>
            <ContentSearchStatus progress={progress} onStart={startSearch} />
            {matchCount === 0 && !isSearching ? (
                <NoMatchState
                    message={t(
                        progress ? 'accounts.search.noMatchAnywhere' : 'common.noMatchingName',
                    )}
                    onClear={onClear}
                />
            ) : (
                <VirtualList
                    items={[
                        ...createSectionItems(
                            { label: t('accounts.search.contentSection') },
                            'content',
                            contentMatches,
                        ),
                        ...createSectionItems({ label: t('accounts.title') }, 'account', accounts),
                        ...createSectionItems(
                            { label: t('accounts.search.noteSection') },
                            'note',
                            notes,
                        ),
                    ]}
                    renderers={{
                        account: renderAccountItem,
                        content: renderNoteItem,
                        note: renderNoteItem,
                    }}
                    scrollResetKey={query}
                    paddingBottom={ADD_BUTTON_CLEARANCE}
                    onEndReached={() => extendLimit(matchCount)}
                />
            )}
        </>
    );
}
