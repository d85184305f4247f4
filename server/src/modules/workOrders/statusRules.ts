import { BusinessRuleError } from '../sync/errors.js';
import type { WorkOrder, WorkOrderStatus } from './schemas.js';
import { STATUS_LABELS } from './workflow.js';

/** The statuses of work that remains to be done. */
export const OPEN_STATUSES: WorkOrderStatus[] = ['WAPPR', 'APPR', 'WMATL', 'INPRG'];

/** The statuses in which a work order is read-only. */
export const FINAL_STATUSES: WorkOrderStatus[] = ['CLOSE', 'CAN'];

type WorkOrderState = Pick<WorkOrder, 'wonum' | 'status' | 'changedAt'>;

/** Whether the work order was already closed or cancelled at `occurredAt`, a UTC instant. */
export function isFinalAt({ status, changedAt }: WorkOrderState, occurredAt: string): boolean {
  // No change follows a final status, so `changedAt` is the time at which it was set.
  return FINAL_STATUSES.includes(status) && occurredAt >= changedAt;
}

/** Returns the start of a message, as in "WO-1042 is closed". */
export function describeStatus({ wonum, status }: WorkOrderState): string {
  return `${wonum} is ${STATUS_LABELS[status].toLowerCase()}`;
}

/** Throws unless `workOrder` accepts labor or materials that were reported at `occurredAt`. */
export function assertAcceptsActuals(workOrder: WorkOrderState, occurredAt: string): void {
  const { status } = workOrder;
  if (status === 'WAPPR' || status === 'CAN' || isFinalAt(workOrder, occurredAt)) {
    throw new BusinessRuleError(
      'invalidStatus',
      `${describeStatus(workOrder)}, so it does not accept labor or materials.`,
    );
  }
}

/** Throws if `workOrder` is closed or cancelled. */
export function assertEditable(workOrder: WorkOrderState): void {
  if (FINAL_STATUSES.includes(workOrder.status)) {
    throw new BusinessRuleError(
      'invalidStatus',
      `${describeStatus(workOrder)}, so it cannot be changed.`,
    );
  }
}
