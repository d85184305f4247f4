import { sumBy } from 'es-toolkit/math/sumBy';

import type { WorkOrder } from '../../api/types';

export function getTaskProgress({ tasks }: WorkOrder): { doneCount: number; count: number } {
  return { doneCount: tasks.filter(({ status }) => status === 'COMP').length, count: tasks.length };
}

export function hasLockout({ safetyItems }: WorkOrder): boolean {
  return safetyItems.some(({ type }) => type === 'lockout');
}

export function getLoggedHours({ labor }: WorkOrder): number {
  return sumBy(labor, ({ hours }) => hours);
}

export function isAwaitingAssignment({ status, assignedTo }: WorkOrder): boolean {
  return status === 'APPR' && assignedTo === null;
}
