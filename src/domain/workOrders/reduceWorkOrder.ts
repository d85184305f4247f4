import { mapValues, without } from 'es-toolkit';

import type { SyncRecord, WorkOrder } from '../../api/types';
import { insertChronologically } from '../records/insertChronologically';
import type { ReducerContext, TransactionKind } from '../transactions/types';

type HistoryEntry = WorkOrder['history'][number];

interface WorkOrderEvent extends Partial<Pick<HistoryEntry, 'status' | 'memo'>> {
  kind: TransactionKind;
  woId: string;
}

/** Returns the work order with `getChanges` applied and the event added to its history. */
export function reduceWorkOrder(
  { localId, createdAt, author, getRecord }: ReducerContext,
  { kind, woId, status = null, memo = null }: WorkOrderEvent,
  getChanges: (workOrder: WorkOrder) => Partial<WorkOrder>,
): SyncRecord[] {
  const workOrder = getRecord('workOrder', woId);
  if (!workOrder) return [];
  const entry = { localId, kind, at: createdAt, userName: author.user.displayName, status, memo };
  const history = insertChronologically<'at', HistoryEntry>(workOrder.history, entry, 'at');
  return [{ type: 'workOrder', data: { ...workOrder, ...getChanges(workOrder), history } }];
}

/** A work order with labor or materials cannot be cancelled. */
export function removeCancelTransitions({ transitions }: WorkOrder): WorkOrder['transitions'] {
  return mapValues(transitions, (statuses) => without(statuses, 'CAN'));
}
