import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { WorkOrder } from '../../api/types';
import type { Change } from '../transactions/types';
import type { LaborPeriod } from './laborTimers';

interface Completion {
  labor: LaborPeriod | null;
  doneTaskIds: number[];
  failureReport: WorkOrder['failureReport'];
  note: string;
}

/**
 * Returns the changes that complete `workOrder`. Each part is its own change, so that discarding a
 * status that conflicts does not lose the labor, the failure report or the note.
 */
export function buildCompletionChanges(
  workOrder: WorkOrder,
  { labor, doneTaskIds, failureReport, note }: Completion,
): Change[] {
  const { id: woId, rowstamp } = workOrder;
  const changes = doneTaskIds.map((taskId): Change => ({
    kind: 'task.complete',
    payload: { woId, taskId },
  }));
  if (labor) changes.push({ kind: 'labor.create', payload: { woId, ...labor } });
  if (!isEqual(failureReport, workOrder.failureReport)) {
    changes.push({ kind: 'workOrder.reportFailure', payload: { woId, ...failureReport } });
  }
  if (note) changes.push({ kind: 'note.create', payload: { woId, text: note } });
  changes.push({ kind: 'workOrder.changeStatus', payload: { woId, rowstamp, status: 'COMP' } });
  return changes;
}
