import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Page } from '../api/types';
import { MAX_LOADED_PAGE_COUNT } from '../constants/config';
import { getRowCountChange, mergeRows } from '../domain/records/mergeRows';
import type { IdentifiedRow } from '../domain/records/recordQuery';
import type { ReadOrigin } from '../services/records/queryCache';
import type { Snapshot } from '../services/records/RecordRepository';
import type { ListSource } from '../services/records/sourceTypes';
import { useChangedRecords } from './useChangedRecords';
import type { ReadResult } from './useRead';
import { useReadPolicy } from './useReadPolicy';
import { useUserServices } from './useServices';

/** One end of the loaded window of pages. */
export interface ListEdge {
  hasMore: boolean;
  isLoading: boolean;
  /** The last attempt failed. The loaded rows stay, and `loadPage` retries. */
  hasFailed: boolean;
  loadPage: () => void;
}

export interface PagedListResult<Row> extends ReadResult<Row[]> {
  totalCount: number | undefined;
  next: ListEdge;
  previous: ListEdge;
}

type Pages<Row> = InfiniteData<Snapshot<Page<Row>>>;

function usePages<Row>(
  origin: ReadOrigin,
  source: ListSource<Row>,
  isEnabled: boolean,
): UseInfiniteQueryResult<Pages<Row>> {
  const { records, queryClient } = useUserServices();
  return useInfiniteQuery(
    {
      queryKey: [origin, 'pages', source.query],
      queryFn: async ({ pageParam, signal, queryKey }): Promise<Snapshot<Page<Row>>> => {
        const loaded = queryClient.getQueryData<Pages<Row>>(queryKey);
        const topPage = loaded?.pages[0]?.data;
        // Reading the first page by the cursor that led back to it would hide new rows above it.
        const isFirstPage = pageParam === loaded?.pageParams[0] && !topPage?.previousCursor;
        const cursor = isFirstPage ? undefined : pageParam;
        if (origin === 'local') return records.loadPage(source, cursor);
        const snapshot = await records.fetchPage(source, cursor, signal);
        // Only the first page has the count. The others inherit it, so it outlives that page.
        const totalCount = snapshot.data.totalCount ?? topPage?.totalCount;
        return { ...snapshot, data: { ...snapshot.data, totalCount } };
      },
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ data }) => data.nextCursor,
      getPreviousPageParam: ({ data }) => data.previousCursor,
      maxPages: MAX_LOADED_PAGE_COUNT,
      // A list that is opened again starts at its first row, not at the window where it was left.
      gcTime: 0,
      // Sharing compares pages by position, so it would copy every row each time the window moves.
      structuralSharing: false,
      enabled: isEnabled,
    },
    queryClient,
  );
}

/** Counts the stored rows after `firstPage` is shown, unless that page holds them all. */
function useLocalRowCount<Row>(
  source: ListSource<Row>,
  firstPage: Page<Row> | undefined,
): number | undefined {
  const { records, queryClient } = useUserServices();
  const hasOtherPages = Boolean(firstPage?.nextCursor ?? firstPage?.previousCursor);
  const { data: rowCount } = useQuery(
    {
      queryKey: ['local', 'rowCount', source.query],
      queryFn: () => records.countStoredRows(source),
      gcTime: 0,
      enabled: hasOtherPages,
    },
    queryClient,
  );
  return hasOtherPages ? rowCount : firstPage?.items.length;
}

/**
 * A list of any length in either mode, with the pending changes applied. It holds a window of at
 * most `MAX_LOADED_PAGE_COUNT` pages. Memoize `source`.
 */
export function usePagedList<Row extends IdentifiedRow>(
  source: ListSource<Row>,
): PagedListResult<Row> {
  const { queueStore, queryClient } = useUserServices();
  const { query } = source;
  const policy = useReadPolicy();
  const server = usePages('server', source, policy.isServerEnabled);
  const local = usePages('local', source, policy.isLocalEnabled(server));
  // An empty local result says nothing about the server's, so it is not shown in its place.
  const read = policy.selectRead(server, local, Boolean(local.data?.pages[0]?.data.items.length));

  const snapshots = read.data?.pages;
  const changedRecords = useChangedRecords(
    Math.min(...(snapshots ?? []).map(({ appliedBatchCount }) => appliedBatchCount)),
  );
  const rows = useMemo(() => {
    const pages = snapshots?.map(({ data }) => data);
    return pages && mergeRows(pages, query, changedRecords);
  }, [snapshots, query, changedRecords]);

  const serverCopies = useStore(queueStore, (state) => state.serverCopies);
  const pendingRecords = useStore(queueStore, (state) => state.pendingRecords);
  const rowCountChange = useMemo(
    () => getRowCountChange(query, serverCopies, pendingRecords),
    [query, serverCopies, pendingRecords],
  );
  const isLocal = read === local;
  const firstPage = snapshots?.[0]?.data;
  const localRowCount = useLocalRowCount(source, isLocal ? firstPage : undefined);
  const storedCount = firstPage?.totalCount ?? localRowCount;

  function refreshFromFirstRow(): Promise<unknown> {
    const origin = policy.isServerEnabled ? 'server' : 'local';
    queryClient.setQueryData<Pages<Row>>(
      [origin, 'pages', query],
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: [undefined] },
    );
    return { server, local }[origin].refetch();
  }

  return {
    data: rows,
    error: rows || read.isFetching ? null : read.error,
    isLocal,
    refresh: refreshFromFirstRow,
    totalCount: storedCount === undefined ? undefined : Math.max(0, storedCount + rowCountChange),
    next: {
      hasMore: read.hasNextPage,
      isLoading: read.hasNextPage && read.isFetching,
      hasFailed: read.isFetchNextPageError && !read.isFetching,
      loadPage: () => void read.fetchNextPage({ cancelRefetch: false }),
    },
    previous: {
      hasMore: read.hasPreviousPage,
      isLoading: read.hasPreviousPage && read.isFetching,
      hasFailed: read.isFetchPreviousPageError && !read.isFetching,
      loadPage: () => void read.fetchPreviousPage({ cancelRefetch: false }),
    },
  };
}
