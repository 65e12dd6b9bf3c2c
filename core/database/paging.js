/** The number of rows that a list reads at first: several screens' worth. */
export const PAGE_SIZE = 50;

/** The value of SQLite's LIMIT that returns every row. */
export const NO_LIMIT = -1;
