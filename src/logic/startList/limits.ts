export const MAX_START_LIST_BYTES = 1_000_000;
/** The header, title rows and blank rows do not count. */
export const MAX_START_LIST_ROWS = 5000;
