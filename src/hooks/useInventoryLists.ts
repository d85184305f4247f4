import { useMemo } from 'react';

import type { BalanceFilter, ItemFilter, MovementFilter } from '../domain/inventory/listQueries';
import type { Balance, ItemSummary, Movement } from '../domain/inventory/types';
import {
  createBalanceListSource,
  createItemListSource,
  createMovementListSource,
} from '../services/inventory/sources';
import { usePagedList, type PagedListResult } from './usePagedList';

export function useItemList({ stockStatus, search }: ItemFilter): PagedListResult<ItemSummary> {
  return usePagedList(
    useMemo(() => createItemListSource({ stockStatus, search }), [stockStatus, search]),
  );
}

/** Memoize `filter`. */
export function useBalanceList(filter: BalanceFilter): PagedListResult<Balance> {
  return usePagedList(useMemo(() => createBalanceListSource(filter), [filter]));
}

export function useMovementList({
  itemnum,
  returnable,
}: MovementFilter): PagedListResult<Movement> {
  return usePagedList(
    useMemo(() => createMovementListSource({ itemnum, returnable }), [itemnum, returnable]),
  );
}
