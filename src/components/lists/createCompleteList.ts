import { noop } from 'es-toolkit/function/noop';

import type { ListEdge, PagedListResult } from '../../hooks/usePagedList';

const END_OF_LIST: ListEdge = {
  hasMore: false,
  isLoading: false,
  hasFailed: false,
  loadPage: noop,
};

/** Lets `PagedList` show rows that are all in memory. */
export function createCompleteList<Row>(
  rows: Row[],
  refresh: () => Promise<unknown>,
): PagedListResult<Row> {
  return {
    data: rows,
    totalCount: rows.length,
    error: null,
    isLocal: false,
    refresh,
    next: END_OF_LIST,
    previous: END_OF_LIST,
  };
}
