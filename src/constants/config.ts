/** Timeout of an ordinary call. Bulk transfers add time in proportion to their size. */
export const REQUEST_TIMEOUT_MS = 15_000;
export const PROBE_TIMEOUT_MS = 3_000;

export const PAGE_SIZE = 50;
/** A list keeps this many pages in memory and drops the farthest one as the user scrolls. */
export const MAX_LOADED_PAGE_COUNT = 10;

export const DOWNLOAD_CHUNK_SIZE = 1_000;
export const CONCURRENT_CHUNK_COUNT = 3;

export const REFRESH_INTERVAL_MS = 15 * 60_000;
export const MAX_LOG_ENTRY_COUNT = 1_000;
