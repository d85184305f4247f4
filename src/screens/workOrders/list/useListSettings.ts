import { useMemo } from 'react';

import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useHasGrant } from '../../../hooks/useProfile';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { NO_EXTRA_FILTERS, type ListSettings } from './listSettings';

/** Remembered per user. Those who approve work start with the whole site's, others with their own. */
export function useListSettings(): [ListSettings, (changes: Partial<ListSettings>) => void] {
  const runAction = useDeviceAction();
  const canApprove = useHasGrant('workorders.approve');
  const [storedSettings, storeSettings] =
    useStoredValue<Partial<ListSettings>>('workOrders.listSettings');
  const settings = useMemo(
    (): ListSettings => ({
      isMine: !canApprove,
      status: 'open',
      sort: 'priority',
      ...NO_EXTRA_FILTERS,
      ...storedSettings,
    }),
    [canApprove, storedSettings],
  );
  return [
    settings,
    (changes) => void runAction(() => storeSettings({ ...storedSettings, ...changes })),
  ];
}
