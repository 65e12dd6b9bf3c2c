/** The number of rows that a list reads at first: about two screens. */
export const PAGE_SIZE = 24;

/** The value of SQLite's LIMIT that returns every row. */
export const NO_LIMIT = -1;
