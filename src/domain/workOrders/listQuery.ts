import { compact } from 'es-toolkit/array/compact';

import type { Schemas, WorkOrder, WorkOrderStatus } from '../../api/types';
import { buildIn, buildComparison } from '../records/conditions';
import type { RecordQueryOf, SortKey } from '../records/recordQuery';
import { PRIORITIES } from './fieldValues';

export type WorkOrderSort = Schemas['WorkOrderSort'];

/** The parameters of `GET /workorders`. An empty list of values does not filter. */
export interface WorkOrderFilter {
  status?: WorkOrderStatus[];
  priority?: number[];
  workType?: WorkOrder['workType'][];
  mine?: boolean;
  unassigned?: boolean;
  assignedTo?: string;
  assetnum?: string;
  location?: string;
  parentWoId?: string;
  dueFrom?: string;
  dueTo?: string;
  /** Instants in the form of `Date#toISOString`, since the device compares them as text. */
  finishedFrom?: string;
  finishedTo?: string;
  search?: string;
  sort?: WorkOrderSort;
}

const DUE_DATE = { field: 'dueDate', isNullable: true } as const;

const SORT_KEYS: Record<WorkOrderSort, SortKey<keyof WorkOrder>[]> = {
  priority: [{ field: 'priority' }, DUE_DATE, { field: 'wonum' }],
  due: [DUE_DATE, { field: 'priority' }, { field: 'wonum' }],
  newest: [
    { field: 'reportedAt', isDescending: true },
    { field: 'wonum', isDescending: true },
  ],
};

/** Selects on the device the rows that the server returns to `username` for `filter`. */
export function buildWorkOrderQuery(
  filter: WorkOrderFilter,
  username: string,
): RecordQueryOf<'workOrder'> {
  // Naming every priority lets SQLite seek `dueFrom` within each of them.
  const priorities = filter.dueFrom && !filter.priority?.length ? PRIORITIES : filter.priority;
  return {
    type: 'workOrder',
    conditions: compact([
      buildIn('status', filter.status),
      buildIn('priority', priorities),
      buildIn('workType', filter.workType),
      filter.mine && buildComparison('assignedTo', 'equals', username),
      filter.unassigned && ({ field: 'assignedTo', operator: 'isNull' } as const),
      buildComparison('assignedTo', 'equals', filter.assignedTo),
      buildComparison('assetnum', 'equals', filter.assetnum),
      buildComparison('location', 'equals', filter.location),
      buildComparison('parentWoId', 'equals', filter.parentWoId),
      buildComparison('dueDate', 'atLeast', filter.dueFrom),
      buildComparison('dueDate', 'atMost', filter.dueTo),
      buildComparison('finishedAt', 'atLeast', filter.finishedFrom),
      buildComparison('finishedAt', 'atMost', filter.finishedTo),
    ]),
    search: filter.search,
    orderBy: SORT_KEYS[filter.sort ?? 'priority'],
  };
}

/** Reads a filter from query parameters, such as the `filter` of a portlet's link. */
export function parseWorkOrderFilter(parameters: Record<string, string>): WorkOrderFilter {
  const { status, priority, workType, mine, unassigned, ...textParameters } = parameters;
  return {
    ...textParameters,
    status: status?.split(',') as WorkOrderFilter['status'],
    priority: priority?.split(',').map(Number),
    workType: workType?.split(',') as WorkOrderFilter['workType'],
    mine: mine === 'true',
    unassigned: unassigned === 'true',
  };
}
