import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { spacing } from '../theme/tokens';
import { SectionLabel } from './section_label';

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

// Otherwise an item added at the top would be inserted out of view.
const SCROLL_ANCHORING = { disabled: true };

/**
 * Each of `items` has a `key` and a `type`, and `renderers` has a function for each type other
 * than `label`. The list returns to its top when `scrollResetKey` changes.
 */
export function VirtualList({
    items,
    renderers,
    scrollResetKey,
    paddingTop = 0,
    paddingBottom = spacing.gutter,
    ...props
}) {
    const listRef = useRef(null);

    useEffect(() => {
        listRef.current.scrollToOffset({ offset: 0, animated: false });
    }, [scrollResetKey]);

    return (
        <FlashList
            ref={listRef}
            data={items}
            renderItem={({ item }) =>
                item.type === 'label' ? (
                    <SectionLabel {...item.labelProps} />
                ) : (
                    renderers[item.type](item)
                )
            }
            keyExtractor={getItemKey}
            getItemType={getItemType}
            onEndReachedThreshold={0.5}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingTop, paddingBottom }}
            {...props}
        />
    );
}
