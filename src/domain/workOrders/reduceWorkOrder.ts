import { without } from 'es-toolkit/array/without';
import { mapValues } from 'es-toolkit/object/mapValues';

import type { SyncRecord, WorkOrder } from '../../api/types';
import { insertChronologically } from '../records/insertChronologically';
import type { RecordReference } from '../records/recordKeys';
import type { ReducerContext, TransactionKind } from '../transactions/types';

type HistoryEntry = WorkOrder['history'][number];

interface WorkOrderEvent extends Partial<Pick<HistoryEntry, 'status' | 'memo'>> {
  kind: TransactionKind;
}

export const REFERENCE_DATA: RecordReference = { type: 'reference', id: 'reference' };

export function buildHistoryEntry(
  { localId, createdAt, author }: ReducerContext,
  { kind, status = null, memo = null }: WorkOrderEvent,
): HistoryEntry {
  return { localId, kind, at: createdAt, userName: author.user.displayName, status, memo };
}

/** Returns the work order with `getChanges` applied and the event added to its history. */
export function reduceWorkOrder(
  context: ReducerContext,
  event: WorkOrderEvent & { woId: string },
  getChanges?: (workOrder: WorkOrder) => Partial<WorkOrder>,
): SyncRecord[] {
  const workOrder = context.getRecord('workOrder', event.woId);
  if (!workOrder) return [];
  const entry = buildHistoryEntry(context, event);
  const history = insertChronologically(workOrder.history, entry, 'at');
  return [{ type: 'workOrder', data: { ...workOrder, ...getChanges?.(workOrder), history } }];
}

/** A work order with labor or materials cannot be cancelled. */
export function removeCancelTransitions({ transitions }: WorkOrder): WorkOrder['transitions'] {
  return mapValues(transitions, (statuses) => without(statuses, 'CAN'));
}
