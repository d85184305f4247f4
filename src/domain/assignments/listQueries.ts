import { without } from 'es-toolkit/array/without';

import type { RecordQueryOf } from '../records/recordQuery';
import { ALL_STATUSES } from '../workOrders/statusRules';

export const CREW_QUERY: RecordQueryOf<'crewMember'> = {
  type: 'crewMember',
  conditions: [],
  orderBy: [{ field: 'displayName' }],
};

/** Selects the rows of `GET /assignments`: the work that takes up the crew's hours on `date`. */
export function buildScheduledWorkQuery(date: string): RecordQueryOf<'workOrder'> {
  return {
    type: 'workOrder',
    conditions: [
      { field: 'scheduledDate', operator: 'equals', value: date },
      { field: 'assignedTo', operator: 'isNotNull' },
      { field: 'status', operator: 'in', values: without(ALL_STATUSES, 'CAN') },
    ],
    orderBy: [{ field: 'priority' }, { field: 'wonum' }],
  };
}
