import { workOrders } from '../../../database/schema/workOrders.js';
import { BusinessRuleError } from '../../sync/errors.js';
import type { RowLock } from '../../sync/LockedRows.js';
import { STATUS_LABELS } from '../workflow.js';

export type WorkOrderRow = typeof workOrders.$inferSelect;

export const workOrderLock: RowLock<typeof workOrders> = {
  table: workOrders,
  key: workOrders.id,
  describeMissingRow: () => 'This work order was not found.',
};

/** Throws unless `workOrder` accepts labor or materials that were reported at `occurredAt`. */
export function assertAcceptsActuals(workOrder: WorkOrderRow, occurredAt: string): void {
  const { wonum, status, changedAt } = workOrder;
  // A closed work order is read-only, so `changedAt` is the time at which it was closed.
  const isAfterClosing = status === 'CLOSE' && occurredAt >= changedAt;
  if (status === 'WAPPR' || status === 'CAN' || isAfterClosing) {
    throw new BusinessRuleError(
      'invalidStatus',
      `${wonum} is ${STATUS_LABELS[status].toLowerCase()}, so it does not accept labor or materials.`,
    );
  }
}

/** Throws if `workOrder` is closed or cancelled. */
export function assertEditable({ wonum, status }: WorkOrderRow): void {
  if (status === 'CLOSE' || status === 'CAN') {
    throw new BusinessRuleError(
      'invalidStatus',
      `${wonum} is ${STATUS_LABELS[status].toLowerCase()}, so it cannot be changed.`,
    );
  }
}
