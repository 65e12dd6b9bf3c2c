/** Each mounted row has gesture handlers, so the lists mount fewer than FlatList's 21 screens. */
export const LIST_WINDOW_PROPS = {
    initialNumToRender: 14,
    windowSize: 3,
    removeClippedSubviews: false,
};

/** Keeps a dragged row mounted while the list scrolls up to 10 screens from its position. */
export const AUTOSCROLL_WINDOW_SIZE = 21;
