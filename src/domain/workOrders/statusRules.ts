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

export function getTaskProgress({ tasks }: WorkOrder): { doneCount: number; count: number } {
  return { doneCount: tasks.filter(({ status }) => status === 'COMP').length, count: tasks.length };
}
