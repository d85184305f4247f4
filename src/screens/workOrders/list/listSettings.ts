import { useMemo } from 'react';

import type { WorkOrderStatus } from '../../../api/types';
import type { WorkOrderFilter, WorkOrderSort } from '../../../domain/workOrders/listQuery';
import { OPEN_STATUSES } from '../../../domain/workOrders/statusRules';
import { useHasGrant } from '../../../hooks/useProfile';
import { useStoredValue } from '../../../hooks/useStoredValue';

/** The user's choices for the work order list. This shape is a stored format. */
export interface ListSettings {
  isMine: boolean;
  status: 'open' | 'any' | WorkOrderStatus;
  sort: WorkOrderSort;
}

export function buildListFilter({ isMine, status, sort }: ListSettings): WorkOrderFilter {
  if (status === 'any') return { mine: isMine, sort };
  return { mine: isMine, sort, status: status === 'open' ? OPEN_STATUSES : [status] };
}

/** Remembered per user. Those who approve work start with the whole site's, others with their own. */
export function useListSettings(): [ListSettings, (changes: Partial<ListSettings>) => void] {
  const canApprove = useHasGrant('workorders.approve');
  const [storedSettings, storeSettings] =
    useStoredValue<Partial<ListSettings>>('workOrders.listSettings');
  const settings = useMemo(
    (): ListSettings => ({
      isMine: !canApprove,
      status: 'open',
      sort: 'priority',
      ...storedSettings,
    }),
    [canApprove, storedSettings],
  );
  return [settings, (changes) => void storeSettings({ ...storedSettings, ...changes })];
}
