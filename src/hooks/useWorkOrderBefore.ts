import { takeWhile } from 'es-toolkit';
import { useState } from 'react';

import type { WorkOrder } from '../api/types';
import { createRecordLookup } from '../domain/records/recordKeys';
import { reduceTransactions } from '../domain/transactions/reducers';
import { useProfile } from './useProfile';
import { useUserServices } from './useServices';

/**
 * The version that a form's change applies to, captured when the form opens: `workOrder` itself,
 * or its state before the queued change `localId`.
 */
export function useWorkOrderBefore(workOrder: WorkOrder, localId: string | undefined): WorkOrder {
  const { queueStore } = useUserServices();
  const author = useProfile();
  const [original] = useState(() => {
    if (!localId) return workOrder;
    const { transactions, serverCopies } = queueStore.getState();
    const earlier = takeWhile(transactions, (transaction) => transaction.localId !== localId);
    const pendingRecords = reduceTransactions(earlier, { author, serverCopies });
    return createRecordLookup(pendingRecords, serverCopies)('workOrder', workOrder.id) ?? workOrder;
  });
  return original;
}
