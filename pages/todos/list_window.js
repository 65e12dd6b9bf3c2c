/** Each mounted row has gesture handlers, so the lists mount fewer than FlatList's 21 screens. */
export const LIST_WINDOW_PROPS = {
    initialNumToRender: 14,
    windowSize: 5,
    onEndReachedThreshold: 2,
    removeClippedSubviews: false,
};
