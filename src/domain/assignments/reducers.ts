import { omitBy } from 'es-toolkit/object/omitBy';
import { isUndefined } from 'es-toolkit/predicate/isUndefined';

import type { RecordLookup } from '../records/recordKeys';
import type { TransactionReducer } from '../transactions/types';
import { reduceWorkOrder, REFERENCE_DATA } from '../workOrders/reduceWorkOrder';

export function getPersonName(username: string, getRecord: RecordLookup): string {
  const people = getRecord('reference', REFERENCE_DATA.id)?.people;
  return people?.find((person) => person.username === username)?.displayName ?? username;
}

const assignReducer: TransactionReducer<'workOrder.assign'> = {
  getReferences: ({ woId }) => [{ type: 'workOrder', id: woId }, REFERENCE_DATA],
  getOverwrittenFields: ({ assignedTo, scheduledDate }) =>
    omitBy({ assignedTo, scheduledDate }, isUndefined),
  reduce({ woId, assignedTo, scheduledDate }, context) {
    const assignedToName = assignedTo && getPersonName(assignedTo, context.getRecord);
    return reduceWorkOrder(
      context,
      { kind: 'workOrder.assign', woId, memo: assignedToName },
      (workOrder) => ({
        assignedTo,
        assignedToName,
        scheduledDate: scheduledDate === undefined ? workOrder.scheduledDate : scheduledDate,
        changedByName: context.author.user.displayName,
        changedAt: context.createdAt,
      }),
    );
  },
};

export const assignmentReducers = { 'workOrder.assign': assignReducer };
