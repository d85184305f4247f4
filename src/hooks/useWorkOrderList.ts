import { useMemo } from 'react';

import type { WorkOrderSummary } from '../api/types';
import type { WorkOrderFilter } from '../domain/workOrders/listQuery';
import { createWorkOrderListSource } from '../services/workOrders/sources';
import { usePagedList, type PagedListResult } from './usePagedList';
import { useProfile } from './useProfile';

/** Memoize `filter`. */
export function useWorkOrderList(filter: WorkOrderFilter): PagedListResult<WorkOrderSummary> {
  const { username } = useProfile().user;
  return usePagedList(
    useMemo(() => createWorkOrderListSource(filter, username), [filter, username]),
  );
}
