import { without } from 'es-toolkit/array/without';

import type { WorkOrder, WorkOrderStatus } from '../../api/types';

export const OPEN_STATUSES: WorkOrderStatus[] = ['WAPPR', 'APPR', 'WMATL', 'INPRG'];
export const ALL_STATUSES: WorkOrderStatus[] = [...OPEN_STATUSES, 'COMP', 'CLOSE', 'CAN'];

const USUAL_NEXT_STATUSES: Partial<Record<WorkOrderStatus, WorkOrderStatus>> = {
  WAPPR: 'APPR',
  APPR: 'INPRG',
  WMATL: 'INPRG',
  INPRG: 'COMP',
  COMP: 'CLOSE',
};

/** Returns the usual next status, if the server lists that transition for this user. */
export function getNextStatus({ status, transitions }: WorkOrder): WorkOrderStatus | undefined {
  return transitions[status].find((candidate) => candidate === USUAL_NEXT_STATUSES[status]);
}

/** Whether labor and materials can be reported in `status`. */
export function canReportActuals(status: WorkOrderStatus): boolean {
  return ['APPR', 'WMATL', 'INPRG', 'COMP'].includes(status);
}

/** A closed or cancelled work order is read-only. */
export function isFinalStatus(status: WorkOrderStatus): status is 'CLOSE' | 'CAN' {
  return status === 'CLOSE' || status === 'CAN';
}

/** Returns the statuses that the server lists besides the usual next one. */
export function getOtherStatuses(workOrder: WorkOrder): WorkOrderStatus[] {
  const nextStatus = getNextStatus(workOrder);
  return workOrder.transitions[workOrder.status].filter((status) => status !== nextStatus);
}

/** Returns the statuses that the status form offers. Starting and completing have their own steps. */
export function getMemoStatuses({ status, transitions }: WorkOrder): WorkOrderStatus[] {
  return without(transitions[status], 'INPRG', 'COMP');
}
