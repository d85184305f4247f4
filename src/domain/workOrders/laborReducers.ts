import type { WorkOrder } from '../../api/types';
import { insertChronologically } from '../records/insertChronologically';
import type { TransactionReducer } from '../transactions/types';
import { reduceWorkOrder, REFERENCE_DATA, removeCancelTransitions } from './reduceWorkOrder';

function omitLaborEntry({ labor }: WorkOrder, laborLocalId: string): WorkOrder['labor'] {
  return labor.filter(({ localId }) => localId !== laborLocalId);
}

const createLaborReducer: TransactionReducer<'labor.create'> = {
  getReferences: ({ woId }) => [{ type: 'workOrder', id: woId }, REFERENCE_DATA],
  reduce({ woId, hours, startAt, ...payload }, context) {
    const { localId, author, getRecord } = context;
    const laborCode = payload.laborCode ?? author.user.username;
    const people = [author.user, ...(getRecord('reference', 'reference')?.people ?? [])];
    const laborName =
      people.find(({ username }) => username === laborCode)?.displayName ?? laborCode;
    const entry = { localId, laborCode, laborName, hours, startAt };
    return reduceWorkOrder(context, { kind: 'labor.create', woId }, (workOrder) => ({
      labor: insertChronologically(workOrder.labor, entry, 'startAt'),
      transitions: removeCancelTransitions(workOrder),
    }));
  },
};

const updateLaborReducer: TransactionReducer<'labor.update'> = {
  getReferences: ({ woId }) => [{ type: 'workOrder', id: woId }],
  reduce({ woId, laborLocalId, hours, startAt }, context) {
    const { username: laborCode, displayName: laborName } = context.author.user;
    const entry = { localId: laborLocalId, laborCode, laborName, hours, startAt };
    return reduceWorkOrder(context, { kind: 'labor.update', woId }, (workOrder) => ({
      labor: insertChronologically(omitLaborEntry(workOrder, laborLocalId), entry, 'startAt'),
    }));
  },
};

const deleteLaborReducer: TransactionReducer<'labor.delete'> = {
  getReferences: ({ woId }) => [{ type: 'workOrder', id: woId }, REFERENCE_DATA],
  reduce({ woId, laborLocalId }, context) {
    const transitions = context.getRecord('reference', 'reference')?.defaultTransitions;
    return reduceWorkOrder(context, { kind: 'labor.delete', woId }, (workOrder) => {
      const labor = omitLaborEntry(workOrder, laborLocalId);
      const canCancel = labor.length === 0 && workOrder.materials.length === 0;
      return canCancel && transitions ? { labor, transitions } : { labor };
    });
  },
};

export const laborReducers = {
  'labor.create': createLaborReducer,
  'labor.update': updateLaborReducer,
  'labor.delete': deleteLaborReducer,
};
