import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSegment } from '../../components/card_segment';
import { createSegmentItems } from '../../components/list_items';
import { NoMatchState } from '../../components/no_match_state';
import { SearchField } from '../../components/search_field';
import { VirtualList } from '../../components/virtual_list';
import { usePagedQuery } from '../../state/use_query';
import { spacing } from '../../theme/tokens';

/** A search field over the paged results of `search(core, { ...params, query, limit })`. */
export function SearchableList({ search, params, searchLabel, renderRow, emptyState }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const { rows, loadMore } = usePagedQuery(search, { ...params, query });

    function renderItem({ record, segment }) {
        return <CardSegment {...segment}>{renderRow(record)}</CardSegment>;
    }

    if (rows.length === 0 && query === '') {
        return emptyState;
    }
    return (
        <>
            <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
            {rows.length === 0 ? (
                <NoMatchState message={t('common.noMatchingName')} onClear={() => setQuery('')} />
            ) : (
                <VirtualList
                    items={createSegmentItems('row', rows)}
                    renderers={{ row: renderItem }}
                    scrollResetKey={query}
                    paddingTop={spacing.xs}
                    onEndReached={loadMore}
                />
            )}
        </>
    );
}
