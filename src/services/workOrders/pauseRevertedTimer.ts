import { findKey } from 'es-toolkit/object/findKey';

import { createRecordLookup } from '../../domain/records/recordKeys';
import {
  LABOR_TIMERS_KEY,
  pauseTimer,
  type LaborTimers,
} from '../../domain/workOrders/laborTimers';
import type { QueueState } from '../../stores/queueStore';
import type { UserContext } from '../context';

/**
 * Pauses the running timer if its work order was in progress only through changes that have left
 * the queue since `previousState`. The elapsed time stays, for the user to log or discard.
 */
export async function pauseRevertedTimer(
  { storedValues, queueStore, adapters }: UserContext,
  previousState: QueueState,
): Promise<void> {
  const timers = storedValues.getValue<LaborTimers>(LABOR_TIMERS_KEY) ?? {};
  const woId = findKey(timers, ({ resumedAt }) => resumedAt !== null);
  if (!woId) return;

  const isInProgress = ({ pendingRecords }: QueueState): boolean =>
    createRecordLookup(pendingRecords, previousState.serverCopies)('workOrder', woId)?.status ===
    'INPRG';
  if (!isInProgress(previousState) || isInProgress(queueStore.getState())) return;
  await storedValues.setValue(
    LABOR_TIMERS_KEY,
    pauseTimer(timers, woId, adapters.getCurrentTime()),
  );
}
